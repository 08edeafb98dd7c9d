import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { BlobReader, type FileEntry, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { FILES } from '../format.ts';

const MAX_FILE_MIB = 256;

/** What macOS and Windows add when a folder is zipped again, the folders themselves too. */
const LITTER = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$|desktop\.ini$|$)/;

/** A person's folder is known by the id at its end, since each zip program spells the letters of a name its own way. */
export const keyOfPath = (path: string) => path.replace(/^people\/[^/]* ([^/ ]+)\//, 'people/$1/');

export interface Archive {
  paths: string[];
  read(path: string): Promise<Uint8Array>;
}

/** The signatures cover the files and not the zip, so one that was unpacked and zipped again, in a folder too, is as good. */
export async function openArchive(file: string): Promise<Archive> {
  const notAPack = (why: string, cause?: unknown) => new Error(`${file} is not an evidence pack: ${why}.`, { cause });
  if ((await stat(file)).isDirectory()) throw notAPack('it is a folder. Give the zip file, or zip the folder again');
  const all = await new ZipReader(new BlobReader(await openAsBlob(file)), { useWebWorkers: false })
    .getEntries()
    .catch((cause) => Promise.reject(notAPack('it is not a zip file, or it is cut off', cause)));
  const pathOf = ({ filename }: { filename: string }) => filename.replaceAll('\\', '/');
  const files = all.filter((entry): entry is FileEntry => !entry.directory && !LITTER.test(pathOf(entry)));
  const manifest = files.map(pathOf).find((path) => `/${path}`.endsWith(`/${FILES.manifest}`));
  if (!manifest) throw notAPack(`it has no ${FILES.manifest}`);

  const root = manifest.slice(0, -FILES.manifest.length);
  const inPack = (entry: FileEntry) => pathOf(entry).replace(root, '');
  const entries = new Map(files.map((entry) => [keyOfPath(inPack(entry)), entry]));
  // Another program could show the other one of the two.
  if (entries.size < files.length) throw notAPack('it has two files of one name');
  return {
    paths: files.map(inPack),
    async read(path) {
      const entry = entries.get(keyOfPath(path));
      if (!entry) throw new Error(`${path} is missing.`);
      if (entry.uncompressedSize > MAX_FILE_MIB * 2 ** 20) throw new Error(`${path} is over ${MAX_FILE_MIB} MiB.`);
      return entry
        .getData(new Uint8ArrayWriter())
        .catch((cause) => Promise.reject(new Error(`${path} cannot be unpacked: ${cause.message}.`, { cause })));
    },
  };
}
