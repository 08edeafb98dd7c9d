import type { Db, Files } from '@timekeeping/service';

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

/** Inside the caller's transaction. */
export async function insertFile(tx: Db, fileId: string, chunks: AsyncIterable<string | Uint8Array>) {
  await tx.deleteFrom('file_pieces').where('fileId', '=', fileId).execute();
  let position = 0;
  for await (const bytes of inPieces(chunks)) {
    await tx.insertInto('file_pieces').values({ fileId, position: position++, bytes }).execute();
  }
}

/** In the database, so that any server can hand out a file that another one wrote. */
export const filesInDatabase = (db: Db): Files => ({
  write: (id, chunks) => db.transaction().execute((tx) => insertFile(tx, id, chunks)),
  async open(id, { name, type }) {
    const pieces = await db
      .selectFrom('file_pieces')
      .select('bytes')
      .where('fileId', '=', id)
      .orderBy('position')
      .execute();
    return pieces.length > 0
      ? new File(
          pieces.map(({ bytes }) => bytes),
          name,
          { type },
        )
      : null;
  },
  remove: async (id) => void (await db.deleteFrom('file_pieces').where('fileId', '=', id).execute()),
});
