import { datesIn, formatMinutes, type Instant, localTime, policyOn } from '@timekeeping/rules';
import { BYTE_ORDER_MARK, csvLines } from './csv.ts';
import { linesOf } from './sheets.ts';
import type { ExportSource } from './source.ts';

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
