import type { ImportKind } from '@timekeeping/contract';
import { BYTE_ORDER_MARK, csvLines } from '../exports/csv.ts';

const TEMPLATES: Record<ImportKind, string[][]> = {
  members: [
    ['name', 'email', 'employee number'],
    ['Ana Example', 'ana@example.com', '1001'],
    ['Ben Example', '', '1002'],
  ],
  shifts: [
    ['email', 'employee number', 'date', 'start', 'end', 'break minutes'],
    ['ana@example.com', '', '2026-03-02', '09:00', '17:30', '30'],
    ['', '1002', '2026-03-02', '22:00', '06:00', '0'],
  ],
  punches: [
    ['email', 'employee number', 'date', 'start', 'end', 'break start', 'break end'],
    ['ana@example.com', '', '2026-03-02', '08:58', '17:32', '13:00', '13:30'],
    ['', '1002', '2026-03-02', '22:00', '06:00', '', ''],
  ],
};

export const templateOf = (kind: ImportKind) =>
  new File([BYTE_ORDER_MARK, csvLines(TEMPLATES[kind])], `${kind}.csv`, { type: 'text/csv; charset=utf-8' });
