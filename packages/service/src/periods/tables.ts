import type { Instant, LocalDate, Minutes, PaySchedule, Period } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface PeriodTables {
  pay_schedules: PaySchedule & { companyId: string };
  /** A reopened lock stays, as the record of who reopened it and why. */
  period_locks: Period & {
    id: string;
    companyId: string;
    lockedBy: string;
    lockedAt: Instant;
    reopenedBy: string | null;
    reopenedAt: Instant | null;
    reason: string | null;
    /** A JWS of the company's chain as the lock left it. */
    signature: string | null;
  };
  /** The adjustments that a locked period has paid. Those still owed are worked out from `days`. */
  paid_adjustments: MemberKeys & { lockId: string; date: LocalDate; postedOn: LocalDate; minutes: Json<Minutes> };
  /** The latest word of a worker, and of a manager, on one timesheet. */
  timesheet_signatures: MemberKeys &
    Period & {
      side: 'worker' | 'manager';
      status: 'confirmed' | 'disputed';
      comment: string | null;
      commentSalt: string | null;
      totals: Json<Minutes>;
      /** The period's leave when it was signed. */
      leave: string;
      signedBy: string;
      signedAt: Instant;
    };
}
