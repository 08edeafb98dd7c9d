import { type Instant, WARNING_KINDS } from '@timekeeping/rules';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import type { TaskContext } from '../tasks.ts';
import { membersOfExport } from './coverage.ts';
import { FORMATS } from './formats.ts';
import { ExportRefused } from './notices.ts';
import { openSource } from './source.ts';
import type { ExportRow } from './tables.ts';

/** The days that have a finding which nobody has accepted, or a request which nobody has decided. */
async function countUnresolvedDays(db: Db, { companyId, from, to }: ExportRow, members: Member[]) {
  const inRange = (table: 'open_findings' | 'corrections') =>
    db
      .selectFrom(table)
      .select(['membershipId', 'date'])
      .where('companyId', '=', companyId)
      .where('date', '>=', from)
      .where('date', '<=', to);
  const days = await inRange('open_findings')
    .where('kind', 'not in', WARNING_KINDS)
    .union(inRange('corrections').where('status', '=', 'pending'))
    .execute();
  const covered = new Set(members.map(({ membershipId }) => membershipId));
  return days.filter(({ membershipId }) => covered.has(membershipId)).length;
}

/** Null where a change of rules or an import has outdated some days since they were brought up to date at `caughtUpAt`. */
export async function writeExportFile(task: TaskContext, { caughtUpAt, ...row }: ExportRow & { caughtUpAt: Instant }) {
  const { db, files, report } = task;
  const outdated = db.selectFrom('day_checks').select('personId').where('companyId', '=', row.companyId);
  if (await outdated.where('dueAt', '<=', caughtUpAt).limit(1).executeTakeFirst()) return null;
  const members = await membersOfExport(db, row);
  const source = await openSource(task, { ...row, settings: fromJson(row.settings) }, members);
  let [sheetCount, dayCount] = [0, 0];
  async function* counted() {
    for await (const sheet of source.sheets) {
      dayCount += sheet.days.length;
      report?.(sheetCount++ / members.length);
      yield sheet;
    }
  }

  try {
    await files.write(row.id, FORMATS[row.format].write({ ...source, sheets: counted() }));
  } catch (error) {
    if (error instanceof ExportRefused) return { status: 'failed' as const, notices: toJson(source.notices.found) };
    throw error;
  }
  const unresolvedDayCount = await countUnresolvedDays(db, row, members);
  return {
    status: 'ready' as const,
    percentDone: 100,
    dayCount: row.format === 'evidence' ? null : dayCount,
    unresolvedDayCount,
    notices: toJson(source.notices.found),
  };
}
