import type { AuditAction } from '@timekeeping/contract';
import type { Instant, LocalDate } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { RecordChange } from './records.ts';

export interface AuditTables {
  /** Only ever added to. docs/evidence.md has the format. */
  audit_entries: {
    /** The person whom it concerns, or else the company. */
    chainId: string;
    seq: number;
    companyId: string;
    at: Instant;
    action: AuditAction;
    /** The person who acted; null for the server itself. */
    actorId: string | null;
    /** The person whom it concerns; null for the company as a whole. */
    personId: string | null;
    subjectId: string;
    data: Json<object>;
    records: Json<RecordChange[]>;
    /** The dates that its records bear on, where it has any. */
    from: LocalDate | null;
    to: LocalDate | null;
    /** The latest date of the chain so far, so that a pack can leave out the part that lies before its range. */
    reach: LocalDate;
    /** These three are empty on a device that keeps its own records. */
    salt: string;
    hash: string;
    seal: string;
  };
  /** `sealed` holds the private key of the current one. For the others it shows that the server itself made the row. */
  signing_keys: { publicKey: string; position: number; sealed: string };
}
