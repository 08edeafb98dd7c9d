import type { Instant } from '@timekeeping/rules';
import type { Bit } from '../db/columns.ts';

export interface AuditorTables {
  /** An auditor is a person with no membership, so nothing that lists, plans or counts workers can find them. */
  auditors: {
    personId: string;
    companyId: string;
    /** Null for the whole company. */
    branchId: string | null;
    /** The first instant without access. */
    endsAt: Instant;
    seesCoordinates: Bit;
    seesPayrollDetails: Bit;
    acceptedAt: Instant | null;
    /** Of the invitation, while it is open. */
    tokenHash: string | null;
    linkExpiresAt: Instant | null;
  };
}
