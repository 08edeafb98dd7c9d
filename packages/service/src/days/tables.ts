import type { Day, FindingKind, Instant, JobMinutes, LocalDate, Minutes, WorkState } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

/** Only `rederive` writes these, but for `acceptances`. They are caches, except that a locked day's row is its snapshot. */
export interface DayTables {
  days: MemberKeys &
    Minutes & {
      date: LocalDate;
      firstIn: Instant | null;
      lastOut: Instant | null;
      /** Null on a day with no shift to keep. */
      scheduledMin: number | null;
      /** Joined by `;`. */
      flags: string;
      resumeAt: Instant | null;
      jobs: Json<JobMinutes[]> | null;
      /** The whole day. The columns repeat the parts that long reads need, so that those parse nothing. */
      record: Json<Day>;
      /** On a locked date that has changed since the lock: the day as it derives now. The rest is the snapshot. */
      liveRecord: Json<Day | null> | null;
    };
  /** The findings that no manager has accepted. */
  open_findings: { companyId: string; membershipId: string; date: LocalDate; kind: FindingKind; punchId: string };
  acceptances: { companyId: string; punchId: string; kind: FindingKind; acceptedBy: string; acceptedAt: Instant };
  statuses: {
    membershipId: string;
    companyId: string;
    state: WorkState;
    lastPunchAt: Instant | null;
    /** The day under which the last punch is shown. */
    lastPunchDate: LocalDate | null;
    /** Of the running stint. */
    deadline: Instant | null;
    absentUntil: Instant | null;
    onLeave: 0 | 1;
  };
  /** From `dueAt` on, the person's cached days may be wrong. It is in the past after a change of rules. */
  day_checks: { personId: string; companyId: string; dueAt: Instant };
}
