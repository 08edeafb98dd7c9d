import type { Instant, LocalDate, LocalTime } from '@timekeeping/rules';
import type { MemberKeys } from '../members/tables.ts';

export interface ShiftTables {
  shifts: MemberKeys & {
    id: string;
    date: LocalDate;
    startLocal: LocalTime;
    endLocal: LocalTime;
    breakMin: number;
    /** It counts only while that import is published: see `SHIFT_COUNTS`. An edit clears it. */
    importId?: string | null;
    updatedBy: string;
    updatedAt: Instant;
  };
}
