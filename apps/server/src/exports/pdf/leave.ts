import { formatMinutes } from '@timekeeping/rules';
import { addLeave, type PayeeSheet } from '@timekeeping/service';
import { type Lines, oneLine } from './lines.ts';
import { type Pages, WIDTH } from './pages.ts';
import type { Words } from './words.ts';

export function addLeaveTable(pages: Pages, words: Words, lines: Lines, { leave }: PayeeSheet) {
  if (leave.length === 0) return;
  pages.skip(12);
  pages.makeRoom(70);
  pages.paragraph(words.leave, 'heading');
  pages.table(
    [
      { heading: words.date, width: 66 },
      { heading: words.leaveType, width: WIDTH - 266 },
      { heading: words.payCode, width: 140 },
      { heading: words.hours, width: 60, align: 'right' },
    ],
    [
      ...leave.map(({ date, typeName, payCode, minutes }) => ({
        cells: [lines.dayName(date), oneLine(typeName), payCode, formatMinutes(minutes)],
      })),
      ...[...addLeave(undefined, leave)].map(([payCode, minutes]) => ({
        look: 'strong' as const,
        cells: [words.total, '', payCode, formatMinutes(minutes)],
      })),
    ],
  );
}
