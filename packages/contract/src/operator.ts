import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { InstantOut } from './values.ts';

export const operatorProblem = problems({
  BACKUPS_OFF: [409, 'Backups are switched off in this server’s settings.'],
});

export const BACKUP_TARGETS = ['folder', 'bucket'] as const;
export type BackupTarget = (typeof BACKUP_TARGETS)[number];

const Backups = v.object({
  target: v.picklist(BACKUP_TARGETS),
  /** The folder's path or the bucket's address. */
  place: v.string(),
  /** Being made, or about to be. */
  underWay: v.boolean(),
  nextAt: InstantOut,
  lastGood: v.nullable(v.object({ at: InstantOut, bytes: v.number(), name: v.string() })),
  /** Of the latest attempt. */
  failure: v.nullable(v.object({ at: InstantOut, message: v.string() })),
});

const ServerOverview = v.object({
  version: v.string(),
  database: v.picklist(['sqlite', 'postgres']),
  publicUrl: v.string(),
  /** One for each target that is switched on. */
  backups: v.array(Backups),
});

export const operator = {
  overview: route('GET', '/operator/server', 'The server’s set-up and its backups').output(ServerOverview),
  backUp: route('POST', '/operator/backups', 'Start a backup to each target').output(ServerOverview),
};
