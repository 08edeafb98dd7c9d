import type { Instant } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';

export interface AuditTables {
  /** Only ever added to. */
  audit_entries: {
    id: string;
    companyId: string;
    at: Instant;
    /** `subject.verb`, such as `punch.recorded`. */
    action: `${string}.${string}`;
    /** The person who acted; null for the server itself. */
    actorId: string | null;
    /** The person whom it concerns; null for the company as a whole. */
    personId: string | null;
    subjectId: string;
    data: Json<object>;
  };
}
