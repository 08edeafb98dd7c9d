import type { LEAVE_STATUSES } from '@timekeeping/contract';
import type { Instant, LeaveDay, LeavePart, LocalDate } from '@timekeeping/rules';
import type { Bit } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface LeaveTables {
  leave_settings: { companyId: string; allowanceHalves: number | null; standardDayMin: number };
  /** The company's own types, and the built-in ones that it has changed. */
  leave_types: {
    companyId: string;
    id: string;
    name: string;
    payCode: string;
    paid: Bit;
    usesAllowance: Bit;
    retired: Bit;
  };
  /** Where a person's allowance differs from the company's. */
  leave_allowances: { companyId: string; personId: string; allowanceHalves: number };
  /** `requestedBy` and `decidedBy` are people's ids. */
  leave_requests: MemberKeys & {
    id: string;
    typeId: string;
    from: LocalDate;
    to: LocalDate;
    part: LeavePart;
    note: string | null;
    status: (typeof LEAVE_STATUSES)[number];
    requestedBy: string;
    requestedAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
    comment: string | null;
  };
  /**
   * Every date of approved leave, fixed at approval, so that no later change of the schedule, the holidays or the type
   * moves paid minutes or the allowance. Rows of a locked date are never added or removed.
   */
  leave_days: MemberKeys & LeaveDay & { requestId: string; typeId: string; usesAllowance: Bit };
}

export type LeaveRequest = LeaveTables['leave_requests'];
