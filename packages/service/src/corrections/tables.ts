import type { CORRECTION_STATUSES } from '@timekeeping/contract';
import type { Instant, LocalDate, PunchType } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface Change {
  voids: { id: string; type: PunchType; time: Instant }[];
  adds: { type: PunchType; time: Instant; restart: boolean }[];
}

export interface CorrectionTables {
  /** `requestedBy` and `decidedBy` are people's ids. */
  corrections: MemberKeys & {
    id: string;
    date: LocalDate;
    change: Json<Change>;
    reason: string;
    status: (typeof CORRECTION_STATUSES)[number];
    requestedBy: string;
    requestedAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
    comment: string | null;
    reasonSalt: string | null;
    commentSalt: string | null;
    /** What it did to the person's worked time at the moment it applied. */
    effectMin: number | null;
  };
}
