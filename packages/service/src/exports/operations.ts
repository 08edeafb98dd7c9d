import { exportProblem, MAX_EXPORT_DAYS, problem } from '@timekeeping/contract';
import { covers, scopeOf } from '@timekeeping/rules';
import { type Standing, seesBranch, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { audit } from '../audit/audit.ts';
import { partOfCompany } from '../companies/parts.ts';
import { checkRange } from '../days/range.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { signedIn } from '../procedure.ts';
import { write } from '../write.ts';
import { exportableIds } from './coverage.ts';
import { FORMATS } from './formats.ts';
import { payrollSettingsOf, saveSettings, settings } from './settings.ts';
import { fileSightOf, isWithin } from './sight.ts';
import type { ExportRow } from './tables.ts';
import { timesheet } from './timesheet-file.ts';

const present = (row: ExportRow) => ({
  ...row,
  notices: fromJson(row.notices),
  fileName: FORMATS[row.format].fileName(row, fromJson(row.settings)),
});

/** A file is for admins, and for whoever asked for it while they may still export everyone and everything in it. */
async function onlyReadable(db: Db, standing: Standing, rows: ExportRow[]) {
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
  const [readable] = row ? await onlyReadable(db, standingIn(viewer, row.companyId, 'dept_manager'), [row]) : [];
  if (!readable) throw problem('NOT_FOUND');
  return readable;
}

export const exportFiles = {
  create: signedIn.exports.create.handler(async ({ input, context: { service, db, viewer } }) => {
    const { companyId, from, to, format, language, branchId = null, teamId = null } = input;
    const by = standingIn(viewer, companyId, 'dept_manager');
    checkRange(input, MAX_EXPORT_DAYS);
    if (branchId) await partOfCompany(db, 'branches', { companyId, id: branchId });
    const team = teamId && (await partOfCompany(db, 'teams', { companyId, id: teamId }));
    const reachesTeam =
      !team ||
      (by.auditor ? seesBranch(by, team.branchId) : covers(scopeOf(by.seats, 'dept_manager'), { ...team, teamId }));
    if (!reachesTeam || (branchId && !seesBranch(by, branchId))) throw problem('NOT_PERMITTED');
    const request = { format, from, to, branchId, teamId };
    const layout = { ...fileSightOf(by, format), language, settings: toJson(await payrollSettingsOf(db, companyId)) };
    const membershipIds = by.role === 'admin' ? null : toJson(await exportableIds(db, by, request));

    return write(service, async (tx) => {
      const queued = {
        status: 'queued',
        percentDone: 0,
        notices: toJson<never[]>([]),
        tries: 0,
        dueAt: tx.now,
        createdAt: tx.now,
      } as const;
      const row = await tx.db
        .insertInto('exports')
        .values({
          id: tx.newId(),
          companyId,
          requestedBy: by.personId,
          membershipIds,
          ...request,
          ...layout,
          ...queued,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await audit(tx, { by, action: 'export.requested', subjectId: row.id, data: request });
      tx.emit({ type: 'work', job: 'exports' });
      return present(row);
    });
  }),

  list: signedIn.exports.list.handler(async ({ input, context: { db, viewer } }) => {
    const standing = standingIn(viewer, input.companyId, 'dept_manager');
    const own = db.selectFrom('exports').selectAll().where('requestedBy', '=', standing.personId);
    const rows = await own.orderBy('id', 'desc').limit(20).execute();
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
