import { type Instant, type Minutes, type Period, sameMinutes, totalsOf } from '@timekeeping/rules';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import { companyRules } from '../companies/rules.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { byMembership } from '../db/group.ts';
import { readSheets } from '../exports/sheets.ts';
import { type CountedLeave, leaveAsSigned } from '../leave/read.ts';
import type { Member } from '../members/member.ts';
import type { TaskContext } from '../tasks.ts';
import type { Whose } from './adjustments.ts';
import { openPointsIn } from './open-points.ts';
import { rowsFor } from './rows-for.ts';
import { silentDevicesIn } from './silent-devices.ts';

async function signaturesOn(db: Db, members: Member[], { from, to }: Period) {
  const signatures = db
    .selectFrom('timesheet_signatures as s')
    .innerJoin('people', 'people.id', 's.signedBy')
    .select(['s.membershipId', 's.side', 's.status', 's.comment', 's.totals', 's.signedAt as at', 'people.name as by'])
    .select('s.leave')
    .where((eb) => eb.and({ 's.from': from, 's.to': to }));
  const rows = await rowsFor(members, (ids) => signatures.where('s.personId', 'in', ids));
  const of = byMembership(rows);
  return (member: Member, side: 'worker' | 'manager', totals: Minutes, leave: CountedLeave[]) => {
    const signature = of(member).find((row) => row.side === side);
    if (!signature) return null;
    const same = sameMinutes(fromJson(signature.totals), totals) && signature.leave === leaveAsSigned(leave);
    return { ...signature, outdated: !same };
  };
}

/** Built on the same sheets as the payroll files, so that the totals cannot differ from theirs. */
export async function timesheetsOf(db: Db, whose: Whose, members: Member[], period: Period, now: Instant) {
  const rules = await companyRules(db, whose.companyId);
  const points = await openPointsIn(db, whose, period);
  const [blockingOf, lateUploadsOf] = [byMembership(points.blocking), byMembership(points.lateUploads)];
  const signatureOf = await signaturesOn(db, members, period);
  const silentOf = await silentDevicesIn(db, members, period, now);
  const branches = db.selectFrom('branches').select(['id', 'name']).where('companyId', '=', whose.companyId);
  const branchNames = new Map((await branches.execute()).map(({ id, name }) => [id, name]));

  const timesheets = [];
  for await (const { member, days, adjustments, leave } of readSheets(db, whose, members, period)) {
    const totals = totalsOf([...days, ...adjustments]);
    timesheets.push({
      ...member,
      branchName: branchNames.get(member.branchId) ?? '',
      hasRecords: days.length + adjustments.length + leave.length + blockingOf(member).length > 0,
      totals,
      leaveMin: leave.reduce((sum, { minutes }) => sum + minutes, 0),
      adjustments,
      unresolved: blockingOf(member),
      lateUploads: lateUploadsOf(member).map(({ date }) => date),
      silentDevices: silentOf(member, rules.get(member.branchId).timeZone),
      answer: signatureOf(member, 'worker', totals, leave),
      approval: signatureOf(member, 'manager', totals, leave),
    });
  }
  return timesheets;
}

/** Everyone in scope who is a member now, or has anything in the period. */
export async function readTimesheets({ db }: TaskContext, input: { standing: Standing; period: Period; now: Instant }) {
  const { standing, period, now } = input;
  const members = await membersInScope(db, standing).orderBy('people.searchKey').execute();
  const timesheets = await timesheetsOf(db, { companyId: standing.companyId }, members, period, now);
  return timesheets.filter(({ status, hasRecords }) => status === 'active' || hasRecords);
}
