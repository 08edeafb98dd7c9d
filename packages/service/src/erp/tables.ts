import type { ERP_FAILURES, ERP_STATES } from '@timekeeping/contract';
import type { Day, Instant, LocalDate, Minutes, PunchState, PunchType } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export type Figures = Minutes & Pick<Day, 'firstIn' | 'lastOut' | 'flags'>;

/** What a record says at one version. Names, addresses and coordinates are joined in when it is sent. */
export type Facts =
  | { type: 'punch'; date: LocalDate; kind: PunchType; state: PunchState }
  | ({ type: 'day'; date: LocalDate; sinceLock: Minutes | null } & Figures);

export interface ErpTables {
  erp_connections: { companyId: string; url: string; sealedSecret: string };
  /** One person's records wait in a line, of which only the first is tried. Whoever changes the line updates this row. */
  erp_lines: {
    personId: string;
    companyId: string;
    /** The last one given out. */
    version: number;
    /** When the first record is tried, or its claim runs out. Null while nothing waits. */
    dueAt: Instant | null;
    claimId: string | null;
    /** The date from which existing records have yet to be queued. */
    resendFrom: LocalDate | null;
  };
  /** The queue and its log. It keeps none of the ERP's words, which could repeat a name or a place. */
  erp_records: MemberKeys & {
    id: string;
    externalId: string;
    version: number;
    facts: Json<Facts>;
    state: (typeof ERP_STATES)[number];
    attempts: number;
    httpStatus: number | null;
    failure: (typeof ERP_FAILURES)[number] | null;
    queuedAt: Instant;
    /** When it got through, or the version that superseded it did. */
    sentAt: Instant | null;
  };
}

export type Connection = ErpTables['erp_connections'];
export type QueuedRecord = ErpTables['erp_records'];
