import { STATEMENTS } from '@timekeeping/contract';
import * as v from 'valibot';
import { sha256 } from '../digest.ts';
import { FILES, FORMAT, Label, Manifest } from '../format.ts';
import { type Archive, keyOfPath } from './archive.ts';
import { openStatement } from './statement.ts';

export const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const jsonAs = <Schema extends v.GenericSchema>(schema: Schema) => v.pipe(v.string(), v.parseJson(), schema);

/** The manifest, the key that signed it, and what is wrong with that signature. */
export async function readManifest(archive: Archive) {
  const bytes = await archive.read(FILES.manifest);
  const label = v.safeParse(jsonAs(Label), textOf(bytes));
  if (label.success && label.output.formatVersion > FORMAT.formatVersion) {
    throw new Error('This pack was made by a newer version of Timekeeping. Upgrade to check it.');
  }
  const parsed = v.safeParse(jsonAs(Manifest), textOf(bytes));
  if (!parsed.success) throw new Error(`${FILES.manifest} is not the manifest of an evidence pack, or it is damaged.`);
  const manifest = parsed.output;

  const { kid, payload } = openStatement(STATEMENTS.manifest, textOf(await archive.read(FILES.signature)).trim()) ?? {};
  const isSigned =
    manifest.keys.some((key) => key.kid === kid) && v.is(v.object({ sha256: v.literal(sha256(bytes)) }), payload);
  const listed = new Set([FILES.manifest, FILES.signature, ...Object.keys(manifest.files).map(keyOfPath)]);
  const faults = [
    ...(isSigned ? [] : [`${FILES.manifest} does not match the signature in ${FILES.signature}.`]),
    ...archive.paths
      .filter((path) => !listed.has(keyOfPath(path)))
      .map((path) => `${path} was added after the pack was signed.`),
  ];
  return { manifest, kid, faults };
}
