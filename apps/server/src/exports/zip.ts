import { Zip, ZipDeflate } from 'fflate';

export type ZipEntry = [name: string, text: AsyncIterable<string> | Iterable<string>];

const BATCH_LENGTH = 256 * 1024;
/** Fixed, so that the same contents give the same bytes. */
const MODIFIED = new Date(2000, 0, 1);

/** Compresses only as fast as it is read, so memory does not grow with the archive. */
export async function* zip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const [name, text] of entries) {
    const file = Object.assign(new ZipDeflate(name, { level: 1 }), { mtime: MODIFIED });
    archive.add(file);
    let batch = '';
    for await (const piece of text) {
      batch += piece;
      if (batch.length < BATCH_LENGTH) continue;
      file.push(Buffer.from(batch));
      batch = '';
      yield* ready.splice(0);
    }
    file.push(Buffer.from(batch), true);
  }
  archive.end();
  yield* ready;
}
