import { problem } from '@timekeeping/contract';
import { addDays, type Day, derive, type Instant, localDate, policyOn, type Status } from '@timekeeping/rules';
import { loadTimesheet } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import { withoutLeave } from '../leave/shifts-left.ts';
import { signedIn } from '../procedure.ts';
import { shiftsOf } from '../shifts/list.ts';
import { recentWork } from './recent-work.ts';

/** When the scheduled work that began at `start` ends, counting back-to-back shifts as one. */
function scheduledEnd(day: Day | undefined, start: Instant): Instant | null {
  let end: Instant | null = null;
  for (const shift of day?.shifts ?? []) {
    if (end === null ? shift.end > start : shift.start <= end) end = shift.end;
  }
  return end;
}

async function describeOpen(db: Db, { branchId, date, stint }: NonNullable<Status['open']>, days: Day[]) {
  const details = await db
    .selectFrom('punch_details')
    .select('note')
    .where('punchId', '=', stint.inId)
    .executeTakeFirst();
  const day = days.find((candidate) => candidate.date === date && candidate.branchId === branchId);
  const job = day?.jobParts?.findLast(({ inId }) => inId === stint.inId);
  return { date, stint, job, note: details?.note ?? null, shiftEnd: scheduledEnd(day, stint.start) };
}

export const clock = signedIn.punches.clock.handler(async ({ input, context: { service, db, viewer } }) => {
  const member = viewer.memberships.find(({ membershipId, active }) => active && membershipId === input.membershipId);
  if (!member) throw problem('NOT_FOUND');
  const now = service.now();

  // Derived here, not read from the caches, so that the state and the list of punches in it are of one moment.
  const timesheet = await loadTimesheet(db, member, now, now);
  const { days, status } = derive(timesheet);
  const counted = days.flatMap((day) => day.punches).filter(({ state }) => state === 'counted');
  const branch = timesheet.rulebook.get(member.branchId);
  const today = localDate(now, branch.timeZone);
  const policy = policyOn(branch, today);

  return {
    serverTime: now,
    state: status.state,
    open: status.open && {
      membershipId: timesheet.membershipAt(status.open.branchId),
      ...(await describeOpen(db, status.open, days)),
    },
    lastPunchAt: counted.reduce<Instant | null>((last, { at }) => Math.max(last ?? at, at), null),
    recentPunchIds: timesheet.punches.map(({ id }) => id),
    shifts: await withoutLeave(
      db,
      member,
      await shiftsOf(db, member, { from: addDays(today, -1), to: addDays(today, 7) }),
    ),
    missingPunchHour: policy.missingPunchHour,
    hasJobs: timesheet.rulebook.hasJobs,
    recentWork: recentWork(days, policy),
  };
});
