import { MAX_PERIOD_DAYS, periodProblem, problem } from '@timekeeping/contract';
import { instantOf, type Period } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { reopeningRecord } from '../audit/company-records.ts';
import { auditLock } from '../audit/lock-entry.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { rulesChanged } from '../companies/rules.ts';
import { catchUpDays, markDaysOutdated } from '../days/catch-up.ts';
import { checkRange } from '../days/range.ts';
import { rederive } from '../days/rederive.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { adjustmentsIn } from './adjustments.ts';
import { refuseIfLocked } from './locks.ts';
import { openPointsIn } from './open-points.ts';
import { payAdjustments, reopenAdjustments } from './paid-adjustments.ts';

const MAX_POINTS_TOLD = 20;

/** Holds everyone's punches until the commit, and derives what fell due in the moment since the last catch-up. */
async function holdStill(tx: Tx, companyId: string) {
  await tx.lock('people of company', companyId);
  const due = tx.db
    .selectFrom('day_checks')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('dueAt', '<=', tx.now);
  for (const person of await due.execute()) await rederive(tx, person, tx.now);
}

async function refuseIfUnresolved(tx: Tx, companyId: string, period: Period) {
  const { blocking } = await openPointsIn(tx.db, { companyId }, period);
  if (blocking.length === 0) return;
  throw periodProblem('PERIOD_UNRESOLVED', {
    data: { count: blocking.length, first: blocking.slice(0, MAX_POINTS_TOLD) },
  });
}

/** Copies no days: from here on `storeDays` leaves the rows of these dates as they are. */
export const lock = signedIn.periods.lock.handler(async ({ input: { companyId, ...period }, context }) => {
  standingIn(context.viewer, companyId, 'admin');
  checkRange(period, MAX_PERIOD_DAYS);
  await catchUpDays(context.service, companyId);

  return writeAsAdmin(context, companyId, async (tx, by) => {
    await refuseIfLocked(tx.db, companyId, period);
    await holdStill(tx, companyId);
    await refuseIfUnresolved(tx, companyId, period);
    const adjustments = await adjustmentsIn(tx.db, { companyId }, period);

    const id = tx.newId();
    const row = { id, companyId, ...period, lockedBy: by.personId, lockedAt: tx.now };
    await tx.db
      .insertInto('period_locks')
      .values({ ...row, signature: await auditLock(tx, by, row) })
      .execute();
    await payAdjustments(tx, by, id, adjustments);
    await rulesChanged(tx, companyId);
    return { id };
  });
});

export const reopen = signedIn.periods.reopen.handler(async ({ input: { companyId, id, reason }, context }) => {
  await writeAsAdmin(context, companyId, async (tx, by) => {
    const period = await tx.db
      .updateTable('period_locks')
      .set({ reopenedBy: by.personId, reopenedAt: tx.now, reason })
      .where((eb) => eb.and({ id, companyId, reopenedAt: null }))
      .returning(['from', 'to'])
      .executeTakeFirst();
    if (!period) throw problem('NOT_FOUND');
    const within = (table: 'paid_adjustments' | 'days') =>
      tx.db
        .selectFrom(table)
        .select('personId')
        .where('companyId', '=', companyId)
        .where('date', '>=', period.from)
        .where('date', '<=', period.to);

    // The reopened days would take those minutes back in, and they would be paid twice.
    if (await within('paid_adjustments').limit(1).executeTakeFirst()) throw periodProblem('ADJUSTED_LATER');
    await tx.lock('people of company', companyId);
    await reopenAdjustments(tx, by, id);
    const records = [reopeningRecord({ id, ...period, reopenedBy: by.personId, reopenedAt: tx.now })];
    await audit(tx, { by, action: 'period.reopened', subjectId: id, data: period, records });
    await rulesChanged(tx, companyId);
    const among = within('days').where('liveRecord', 'is not', null).$asScalar();
    await markDaysOutdated(tx, { companyId, branchId: null, among }, instantOf(period.from, '00:00', 'UTC'));
  });
  await catchUpDays(context.service, companyId);
  return DONE;
});
