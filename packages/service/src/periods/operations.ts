import { MAX_PERIOD_DAYS } from '@timekeeping/contract';
import { addDays, localDate, type PaySchedule, payPeriodOf, postingDate, totalsOf } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { companyTimeZone } from '../companies/time-zone.ts';
import { checkRange } from '../days/range.ts';
import { DONE, signedIn } from '../procedure.ts';
import { lock, reopen } from './locking.ts';
import { locksOf } from './locks.ts';
import { answer, approve } from './signing.ts';
import { timesheetsOf } from './timesheets.ts';

const MONTHLY: PaySchedule = { frequency: 'monthly', anchor: '2024-01-01' };

export const periods = {
  list: signedIn.periods.list.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
    standingIn(viewer, companyId);
    const chosen = await db
      .selectFrom('pay_schedules')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    const schedule = chosen ?? MONTHLY;
    const locks = await locksOf(db, companyId);

    const today = localDate(service.now(), await companyTimeZone(db, companyId));
    const periods = [];
    for (let date = today; date >= addDays(today, -366); ) {
      const period = payPeriodOf(date, schedule);
      periods.push({ ...period, locked: postingDate(locks, period.from) > period.to });
      date = addDays(period.from, -1);
    }
    return { schedule, periods, locks };
  }),

  setSchedule: signedIn.periods.setSchedule.handler(({ input: { companyId, ...schedule }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await tx.db
        .insertInto('pay_schedules')
        .values({ companyId, ...schedule })
        .onConflict((conflict) => conflict.column('companyId').doUpdateSet(schedule))
        .execute();
      await audit(tx, { by, action: 'pay_schedule.changed', subjectId: companyId, data: schedule });
      return DONE;
    }),
  ),

  timesheets: signedIn.periods.timesheets.handler(
    async ({ input: { companyId, ...period }, context: { service, viewer } }) => {
      const standing = standingIn(viewer, companyId, 'team_lead');
      checkRange(period, MAX_PERIOD_DAYS);
      const timesheets = await service.runTask('readTimesheets', { standing, period, now: service.now() });
      return { timesheets, totals: totalsOf(timesheets.map(({ totals }) => totals)) };
    },
  ),

  timesheet: signedIn.periods.timesheet.handler(
    async ({ input: { membershipId, ...period }, context: { service, db, viewer } }) => {
      const { member } = await reachMember(db, viewer, membershipId);
      checkRange(period, MAX_PERIOD_DAYS);
      const [timesheet] = await timesheetsOf(db, member, [member], period, service.now());
      return timesheet as NonNullable<typeof timesheet>;
    },
  ),

  answer,
  approve,
  lock,
  reopen,
};
