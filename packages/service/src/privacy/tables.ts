import type { DELETION_STATUSES } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import type { MemberKeys } from '../members/tables.ts';

export interface PrivacyTables {
  privacy_settings: {
    companyId: string;
    retentionYears: number;
    coordinateDays: number | null;
    /** When old coordinates are next looked for. */
    coordinatesDueAt: Instant | null;
  };
  /** An admin's erasure of a former member is a request that is decided as it is made. */
  deletion_requests: MemberKeys & {
    id: string;
    /** The account that may read the outcome. It outlives the person's link to that account, until the outcome expires. */
    userId: string | null;
    status: (typeof DELETION_STATUSES)[number];
    reason: string | null;
    /** Of the status link. Null once the outcome has expired. */
    tokenHash: string | null;
    createdAt: Instant;
    decidedBy: string | null;
    decidedAt: Instant | null;
    /** When the database file was rewritten after the erasure. */
    compactedAt: Instant | null;
    purgedAt: Instant | null;
  };
}
