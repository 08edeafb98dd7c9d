import type { ExportSource } from '@timekeeping/service';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import { openNotary } from '../notary.ts';
import { packFiles } from './files.ts';

/** With zip.js, since a large company's pack passes the 65,535 files that a zip without zip64 can hold. */
export async function* evidencePack(source: ExportSource, secretKey: string): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const sink = new WritableStream<Uint8Array>({ write: (bytes) => void ready.push(bytes) });
  const archive = new ZipWriter(sink, { useWebWorkers: false, lastModDate: new Date(source.request.createdAt) });
  for await (const [path, text] of packFiles(source, await openNotary(source.db, secretKey))) {
    await archive.add(path, new Uint8ArrayReader(new TextEncoder().encode(text)));
    yield Buffer.concat(ready.splice(0));
  }
  await archive.close();
  yield Buffer.concat(ready);
}
