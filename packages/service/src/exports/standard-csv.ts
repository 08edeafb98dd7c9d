import { datesIn, formatMinutes, type Instant, localTime, policyOn } from '@timekeeping/rules';
import { BYTE_ORDER_MARK, csvLines } from './csv.ts';
import type { ExportSource } from './formats.ts';

const HEADER = ['employee email', 'name', 'date', 'first in', 'last out', 'worked', 'regular', 'overtime', 'flags'];

function hasDoubleTime({ request, rules, members }: ExportSource): boolean {
  const dates = datesIn(request.from, request.to);
  return [...new Set(members.map(({ branchId }) => branchId))].some((branchId) =>
    dates.some((date) => {
      const policy = policyOn(rules.get(branchId), date);
      return policy.doubleTimeAfterMin !== null || policy.seventhDay;
    }),
  );
}

export async function* standardCsv(source: ExportSource): AsyncGenerator<string> {
  const doubleTime = hasDoubleTime(source);
  yield BYTE_ORDER_MARK + csvLines([doubleTime ? [...HEADER, 'double time'] : HEADER]);

  for await (const { member, days, adjustments } of source.sheets) {
    const { timeZone } = source.rules.get(member.branchId);
    const clock = (instant: Instant | null) => (instant === null ? '' : localTime(instant, timeZone));
    const adjusted = adjustments.map((minutes) => ({ ...minutes, firstIn: null, lastOut: null, flags: 'adjustment' }));
    yield csvLines(
      [...adjusted, ...days].map((day) => [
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
