import { companyRules } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import type { TaskContext } from '../tasks.ts';
import { membersOfExport } from './coverage.ts';
import { FORMATS } from './formats.ts';
import { readSheets } from './sheets.ts';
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
    .union(inRange('corrections').where('status', '=', 'pending'))
    .execute();
  const covered = new Set(members.map(({ membershipId }) => membershipId));
  return days.filter(({ membershipId }) => covered.has(membershipId)).length;
}

export async function writeExportFile({ db, files }: TaskContext, request: ExportRow) {
  const members = await membersOfExport(db, request);
  const rules = await companyRules(db, request.companyId);
  let dayCount = 0;
  async function* sheets() {
    for await (const sheet of readSheets(db, { companyId: request.companyId }, members, request)) {
      dayCount += sheet.days.length;
      yield sheet;
    }
  }
  await files.write(request.id, FORMATS[request.format].write({ request, rules, members, sheets: sheets() }));
  return { dayCount, unresolvedDayCount: await countUnresolvedDays(db, request, members) };
}
