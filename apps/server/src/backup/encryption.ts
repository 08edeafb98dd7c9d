import { Readable } from 'node:stream';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { Decrypter, Encrypter } from 'age-encryption';
import { readLarge } from './archive.ts';
import { BadBackup, damaged } from './manifest.ts';

// Unlike `Readable.toWeb`, this reads no further ahead than its consumer.
const webStreamOf = (file: string) => NodeReadableStream.from(readLarge(file)) as ReadableStream<Uint8Array>;

/** The file in age's format, which `age --decrypt` opens too. */
export async function encrypted(file: string, passphrase: string) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  const stream = await encrypter.encrypt(webStreamOf(file));
  return { body: Readable.from(stream, { objectMode: false }), sizeFor: stream.size };
}

export async function decrypted(file: string, passphrase: string | undefined): Promise<AsyncIterable<Uint8Array>> {
  if (!passphrase) throw new BadBackup('is encrypted. Put its passphrase in TIMEKEEPING_BACKUP_PASSPHRASE.');
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  return decrypter.decrypt(webStreamOf(file)).catch((error: Error) => {
    if (!error.message.startsWith('no identity matched')) throw damaged(error);
    throw new BadBackup('does not open with the passphrase in TIMEKEEPING_BACKUP_PASSPHRASE.');
  });
}
