import { addDays, overlaps, type Period, periodHolding, postingDate } from '@timekeeping/rules';
import { presentCorrection, selectCorrections } from '../corrections/list.ts';
import type { Db } from '../db/database.ts';
import { isAttendance, readDays } from '../history/read-days.ts';
import { locksOf } from '../periods/locks.ts';
import type { Payee } from './coverage.ts';
import type { Sheet } from './sheets.ts';
import type { ExportSource } from './source.ts';

type Locks = Awaited<ReturnType<typeof locksOf>>;

/** A correction to a day that was already locked goes with its adjustment, so that a locked timesheet never changes. */
async function correctionsPaidIn(db: Db, { membershipId }: Payee, { from, to }: Period, locks: Locks) {
  const lockBefore = periodHolding(locks, addDays(from, -1));
  const rows = await selectCorrections(db)
    .where('corrections.membershipId', '=', membershipId)
    .where('corrections.status', '=', 'approved')
    .where('corrections.date', '<=', to)
    .where((eb) => {
      const inRange = eb('corrections.date', '>=', from);
      return lockBefore ? inRange.or('corrections.decidedAt', '>', lockBefore.lockedAt) : inRange;
    })
    .orderBy('corrections.date')
    .orderBy('corrections.id')
    .execute();
  return rows.map(presentCorrection).filter(({ date, decidedAt }) => {
    const paidOn = postingDate(
      locks.filter(({ lockedAt }) => lockedAt < (decidedAt ?? 0)),
      date,
    );
    return from <= paidOn && paidOn <= to;
  });
}

/** What a timesheet to sign shows beyond the figures. */
export async function signableDetails({ db, request, rules }: ExportSource) {
  const { companyId, from, to } = request;
  const company = await db.selectFrom('companies').select('name').where('id', '=', companyId).executeTakeFirstOrThrow();
  const locks = await locksOf(db, companyId);
  const lockTimes = locks.filter((lock) => overlaps(lock, { from, to })).map(({ lockedAt }) => lockedAt);
  return {
    companyName: company.name,
    /** Null while any day of the range is open. */
    lockedAt: postingDate(locks, from) > to ? Math.max(...lockTimes) : null,
    detailsOf: async ({ member, adjustments }: Sheet<Payee>) => ({
      member,
      adjustments,
      timeZone: rules.get(member.branchId).timeZone,
      days: (await readDays(db, member, request)).filter(isAttendance),
      corrections: await correctionsPaidIn(db, member, request, locks),
    }),
  };
}

export type SignableSheet = Awaited<ReturnType<Awaited<ReturnType<typeof signableDetails>>['detailsOf']>>;
