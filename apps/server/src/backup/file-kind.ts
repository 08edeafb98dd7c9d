import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export async function kindOfFile(file: string): Promise<'empty' | 'gzip' | 'age' | 'other'> {
  const start = (await buffer(createReadStream(file, { end: 31 }))).toString('latin1');
  if (start === '') return 'empty';
  if (start.startsWith('\x1f\x8b')) return 'gzip';
  return start.startsWith('age-encryption.org/') ? 'age' : 'other';
}
