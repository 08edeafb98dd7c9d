import { operatorProblem, problem } from '@timekeeping/contract';
import type { Viewer } from '../access/viewer.ts';
import { fromJson } from '../db/columns.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { backupJobName } from './backup-job.ts';
import type { Host } from './host.ts';

function hostOperatedBy(viewer: Viewer, { host }: Service): Host {
  if (!viewer.isOperator) throw problem('NOT_PERMITTED');
  if (!host) throw problem('NOT_FOUND');
  return host;
}

async function overviewOf(service: Service, { version, database, backupPlaces }: Host) {
  const rows = await service.store.db.selectFrom('backup_targets').selectAll().execute();
  const now = service.now();
  const backups = backupPlaces.map(({ target, place }) => {
    const { dueAt = now, lastGood, failure } = rows.find((row) => row.target === target) ?? {};
    return {
      target,
      place,
      underWay: dueAt <= now,
      nextAt: dueAt,
      lastGood: lastGood ? fromJson(lastGood) : null,
      failure: failure ? fromJson(failure) : null,
    };
  });
  return { version, database, publicUrl: service.settings.publicUrl, backups };
}

export const operator = {
  overview: signedIn.operator.overview.handler(({ context: { service, viewer } }) =>
    overviewOf(service, hostOperatedBy(viewer, service)),
  ),

  backUp: signedIn.operator.backUp.handler(async ({ context: { service, viewer } }) => {
    const host = hostOperatedBy(viewer, service);
    if (host.backupPlaces.length === 0) throw operatorProblem('BACKUPS_OFF');
    await write(service, async (tx) => {
      await tx.db.updateTable('backup_targets').set({ dueAt: tx.now }).execute();
      for (const { target } of host.backupPlaces) tx.emit({ type: 'work', job: backupJobName(target) });
    });
    return overviewOf(service, host);
  }),
};
