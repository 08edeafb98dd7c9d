import { datesIn, formatMinutes, type Instant, localTime, overlaps, policyOn, postingDate } from '@timekeeping/rules';
import { byMembership } from '../db/group.ts';
import { adjustmentsIn } from '../periods/adjustments.ts';
import { locksOf } from '../periods/locks.ts';
import { BYTE_ORDER_MARK, csvLines } from './csv.ts';
import { linesOf } from './sheets.ts';
import type { ExportSource } from './source.ts';

const HEADER = ['employee email', 'name', 'date', 'first in', 'last out', 'worked', 'regular', 'overtime', 'flags'];

/** Ids sort by age. Someone who came after the lock has no hours in it, and must not change its columns. */
async function membersAtLock({ db, request: { companyId, from, to }, members }: ExportSource) {
  const locks = (await locksOf(db, companyId)).filter((lock) => overlaps(lock, { from, to }));
  if (postingDate(locks, from) <= to) return members;
  return members.filter(({ membershipId }) => locks.some(({ id }) => membershipId < id));
}

async function hasDoubleTime(source: ExportSource): Promise<boolean> {
  const { db, request, rules } = source;
  const members = await membersAtLock(source);
  const dates = datesIn(request.from, request.to);
  const inPolicy = [...new Set(members.map(({ branchId }) => branchId))].some((branchId) =>
    dates.some((date) => {
      const policy = policyOn(rules.get(branchId), date);
      return policy.doubleTimeAfterMin !== null || policy.seventhDay;
    }),
  );
  if (inPolicy) return true;
  // An adjustment was counted under the policy of its own date.
  const adjustmentsOf = byMembership(await adjustmentsIn(db, request, request));
  return members.flatMap(adjustmentsOf).some(({ doubleTimeMin }) => doubleTimeMin !== 0);
}

export async function* standardCsv(source: ExportSource): AsyncGenerator<string> {
  const doubleTime = await hasDoubleTime(source);
  yield BYTE_ORDER_MARK + csvLines([doubleTime ? [...HEADER, 'double time'] : HEADER]);

  for await (const sheet of source.sheets) {
    const { member } = sheet;
    const { timeZone } = source.rules.get(member.branchId);
    const clock = (instant: Instant | null) => (instant === null ? '' : localTime(instant, timeZone));
    yield csvLines(
      linesOf(sheet).map((day) => [
        member.email ?? '',
        member.name,
        day.date,
        clock(day.firstIn),
        clock(day.lastOut),
        formatMinutes(day.workedMin),
        formatMinutes(day.regularMin),
        formatMinutes(day.overtimeMin),
        day.flags,
        ...(doubleTime ? [formatMinutes(day.doubleTimeMin)] : []),
      ]),
    );
  }
}
