import { randomUUID } from 'node:crypto';
import { ReadableStream } from 'node:stream/web';
import type { Db, Files } from '@timekeeping/service';
import { sql } from 'kysely';

const PIECE_BYTES = 1024 * 1024;

async function* inPieces(chunks: AsyncIterable<string | Uint8Array>) {
  let held: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    const bytes = typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
    held.push(bytes);
    size += bytes.length;
    if (size < PIECE_BYTES) continue;
    yield Buffer.concat(held);
    [held, size] = [[], 0];
  }
  yield Buffer.concat(held);
}

/** Inside the caller's transaction. Its name is taken last, so a writer that stalls keeps no other from that name. */
export async function insertFile(tx: Db, fileId: string, chunks: AsyncIterable<string | Uint8Array>) {
  const draft = randomUUID();
  let position = 0;
  for await (const bytes of inPieces(chunks)) {
    await tx.insertInto('file_pieces').values({ fileId: draft, position: position++, bytes }).execute();
  }
  await tx.deleteFrom('file_pieces').where('fileId', '=', fileId).execute();
  await tx.updateTable('file_pieces').set({ fileId }).where('fileId', '=', draft).execute();
}

/** A file that holds one piece in memory at a time. Node can make such a one only of a file on disk. */
function lazyFile(pieces: () => AsyncIterable<Uint8Array>, size: number, name: string, type: string): File {
  const stream = () => ReadableStream.from(pieces());
  const whole = () => new Response(stream() as BodyInit);
  return Object.defineProperties(new File([], name, { type }), {
    size: { value: size },
    stream: { value: stream },
    arrayBuffer: { value: () => whole().arrayBuffer() },
    bytes: { value: () => whole().bytes() },
    text: { value: () => whole().text() },
  });
}

/** In the database, so that any server can hand out a file that another one wrote. */
export const filesInDatabase = (db: Db): Files => ({
  write: (id, chunks) => db.transaction().execute((tx) => insertFile(tx, id, chunks)),
  async open(id, { name, type }) {
    const ofFile = db.selectFrom('file_pieces').where('fileId', '=', id);
    const parts = await ofFile
      .select(['position', sql<number>`octet_length(bytes)`.as('size'), sql<string>`xmin::text`.as('writer')])
      .orderBy('position')
      .execute();
    if (parts.length === 0) return null;

    // A file that is removed or written again meanwhile fails its download, and is never a mix of two.
    async function* pieces() {
      for (const { position, writer } of parts) {
        const piece = ofFile.select('bytes').where('position', '=', position).where(sql`xmin::text`, '=', writer);
        yield (await piece.executeTakeFirstOrThrow()).bytes;
      }
    }
    const size = parts.reduce((sum, part) => sum + part.size, 0);
    return lazyFile(pieces, size, name, type);
  },
  remove: async (id) => void (await db.deleteFrom('file_pieces').where('fileId', '=', id).execute()),
});
