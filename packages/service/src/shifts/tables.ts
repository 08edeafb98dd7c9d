import type { Instant, LocalDate, LocalTime } from '@timekeeping/rules';
import type { MemberKeys } from '../members/tables.ts';

export interface ShiftTables {
  shifts: MemberKeys & {
    id: string;
    date: LocalDate;
    startLocal: LocalTime;
    endLocal: LocalTime;
    breakMin: number;
    updatedBy: string;
    updatedAt: Instant;
  };
}
