import { sql } from 'kysely';
import { required, type Schema } from '../builders.ts';

export async function createFileTables(schema: Schema) {
  await schema
    .createTable('file_pieces')
    .addColumn('fileId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('bytes', sql`bytea`, required)
    .addPrimaryKeyConstraint('file_pieces_key', ['fileId', 'position'])
    .execute();
}
