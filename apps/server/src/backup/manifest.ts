import { MIGRATIONS } from '@timekeeping/service';
import * as v from 'valibot';

export const FORMAT = { format: 'timekeeping-backup', formatVersion: 1 } as const;

/** A fault of the backup itself. Its message continues a sentence that starts with the file's name. */
export class BadBackup extends Error {}

export const foreign = () => new BadBackup('is not a Timekeeping backup, or is damaged past recognition.');
export const damaged = (cause?: unknown) => new BadBackup('is damaged or incomplete. Use another backup.', { cause });

/** What every format version has. */
const Label = v.object({ format: v.literal(FORMAT.format), formatVersion: v.number(), version: v.string() });

const Manifest = v.object({
  ...Label.entries,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The latest one that the data has had. */
  migration: v.string(),
  database: v.picklist(['sqlite', 'postgres']),
  /** The major version of the pg_dump that wrote it. */
  postgresVersion: v.optional(v.number()),
  databaseSha256: v.string(),
  secretKeyDigest: v.string(),
});
export type Manifest = v.InferOutput<typeof Manifest>;

const newer = (version: string) =>
  new BadBackup(`was made by a newer version of Timekeeping (${version}). Upgrade to restore it.`);

export function parseManifest(text: string): Manifest {
  const json: unknown = JSON.parse(text);
  if (!v.is(Label, json)) throw foreign();
  if (json.formatVersion > FORMAT.formatVersion) throw newer(json.version);
  return v.parse(Manifest, json);
}

export function checkNotNewer({ migration, version }: Manifest): void {
  if (!Object.hasOwn(MIGRATIONS, migration)) throw newer(version);
}
