import { type ColumnDefinitionBuilder, sql } from 'kysely';
import { companyTable, index, key, refersTo, required, type Schema } from '../builders.ts';

const goesWith = (table: string) => (column: ColumnDefinitionBuilder) => refersTo(table)(column).onDelete('cascade');

export async function createNotificationTables(schema: Schema) {
  await schema.alterTable('alerts').addColumn('announcedAt', 'bigint').execute();
  await index(schema, 'alerts', 'createdAt').where(sql.ref('announcedAt'), 'is', null).execute();

  await schema
    .createTable('notification_choices')
    .addColumn('userId', 'text', goesWith('users'))
    .addColumn('kind', 'text', required)
    .addColumn('channels', 'text', required)
    .addPrimaryKeyConstraint('one_choice_per_kind', ['userId', 'kind'])
    .execute();

  await schema
    .createTable('user_languages')
    .addColumn('userId', 'text', (column) => goesWith('users')(column).primaryKey())
    .addColumn('language', 'text', required)
    .execute();

  await schema
    .createTable('push_devices')
    .addColumn('id', 'text', key)
    .addColumn('sessionId', 'text', (column) => goesWith('sessions')(column).unique())
    .addColumn('channel', 'text', required)
    .addColumn('addressDigest', 'text', (column) => column.notNull().unique())
    .addColumn('sealed', 'text', required)
    .execute();

  await companyTable(schema, 'notifications')
    .addColumn('alertId', 'text', goesWith('alerts'))
    .addColumn('channel', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('sent', 'integer', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('each_notification_once', ['alertId', 'targetId'])
    .execute();
  await index(schema, 'notifications', 'channel', 'targetId').execute();

  await schema
    .createTable('push_receipts')
    .addColumn('id', 'text', key)
    .addColumn('deviceId', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .execute();
  await index(schema, 'push_receipts', 'dueAt').execute();

  await schema
    .createTable('letters')
    .addColumn('id', 'text', key)
    .addColumn('sealed', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'letters', 'dueAt').execute();
}
