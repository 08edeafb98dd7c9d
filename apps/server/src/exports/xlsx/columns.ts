import { ALL_KINDS, fill, type HourKind } from '@timekeeping/contract';
import { JOB_HOURS, type Words } from '@timekeeping/service';
import type { Style } from './cells.ts';

export type XlsxWords = Words['xlsx'];

const column = (heading: string, width: number, style?: Style) => ({
  heading,
  width: Math.max(width, heading.length + 2),
  style,
});

export function columnsIn(words: XlsxWords) {
  const hours = (kinds: readonly HourKind[]) => kinds.map((kind) => column(words.kinds[kind], 13, 'figureHeading'));
  const person = [column(words.name, 28), column(words.employeeNumber, 18)];
  const who = [...person, column(words.payrollId, 14)];
  const belowZero = column(words.belowZero, 44, 'indentedHeading');
  return {
    days: [
      ...who,
      column(words.branch, 20),
      column(words.date, 12),
      column(words.firstIn, 9, 'figureHeading'),
      column(words.lastOut, 9, 'figureHeading'),
      ...hours(ALL_KINDS),
      column(words.flags, 28, 'indentedHeading'),
      belowZero,
    ],
    people: (leaveCodes: string[]) => [
      ...who,
      column(words.email, 34),
      column(words.branches, 28),
      ...hours(ALL_KINDS),
      ...leaveCodes.map((code) => column(fill(words.leave, { code }), 16, 'figureHeading')),
      belowZero,
    ],
    jobs: [column(words.job, 32), column(words.jobCode, 14), ...person, ...hours(JOB_HOURS), belowZero],
  };
}
