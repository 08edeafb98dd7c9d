import { exportProblem, problem } from '@timekeeping/contract';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { exportableIds } from './coverage.ts';
import { create, present } from './create.ts';
import { isOwnPack, mayPackOthers } from './evidence-access.ts';
import { FORMATS } from './formats.ts';
import { saveSettings, settings } from './settings.ts';
import { isWithin } from './sight.ts';
import type { ExportRow } from './tables.ts';
import { timesheet } from './timesheet-file.ts';

/** A file is for admins, and for whoever asked for it while they may still export everyone and everything in it. */
async function onlyReadable(db: Db, standing: Standing, all: ExportRow[]) {
  const rows = all.filter(({ format }) => format !== 'evidence' || mayPackOthers(standing));
  if (standing.role === 'admin') return rows;
  const reached = new Set(await exportableIds(db, standing));
  return rows
    .filter((row) => isWithin(row, standing))
    .filter(
      ({ requestedBy, membershipIds }) =>
        requestedBy === standing.personId && membershipIds && fromJson(membershipIds).every((id) => reached.has(id)),
    );
}

async function reachExport(db: Db, viewer: Viewer, id: string): Promise<ExportRow> {
  const row = await db.selectFrom('exports').selectAll().where('id', '=', id).executeTakeFirst();
  if (row && isOwnPack(viewer, row)) return row;
  const [readable] = row ? await onlyReadable(db, standingIn(viewer, row.companyId, 'dept_manager'), [row]) : [];
  if (!readable) throw problem('NOT_FOUND');
  return readable;
}

export const exportFiles = {
  create,

  list: signedIn.exports.list.handler(async ({ input, context: { db, viewer } }) => {
    const standing = standingIn(viewer, input.companyId, 'dept_manager');
    const own = db.selectFrom('exports').selectAll().where('requestedBy', '=', standing.personId);
    const rows = await own.where('personId', 'is', null).orderBy('id', 'desc').limit(20).execute();
    return { exports: (await onlyReadable(db, standing, rows)).map(present) };
  }),

  get: signedIn.exports.get.handler(async ({ input, context: { db, viewer } }) =>
    present(await reachExport(db, viewer, input.id)),
  ),

  file: signedIn.exports.file.handler(async ({ input, context: { service, db, viewer } }) => {
    const { id, status, format, fileName } = present(await reachExport(db, viewer, input.id));
    const file = status === 'ready' && (await service.files.open(id, { name: fileName, type: FORMATS[format].type }));
    if (!file) throw exportProblem('EXPORT_NOT_READY');
    return file;
  }),

  timesheet,
  settings,
  saveSettings,
};
