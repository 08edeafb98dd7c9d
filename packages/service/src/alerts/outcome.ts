import type { AlertOutcome } from '@timekeeping/contract';
import { sql } from 'kysely';

const statusIn = (table: 'corrections' | 'leave_requests') =>
  sql`(select status from ${sql.table(table)} where id = alerts."subjectId" and status in ('approved', 'rejected'))`;

/** A column for a query on `alerts`: which way the request went. Null for other kinds, and for leave cancelled since. */
export const alertOutcome = sql<AlertOutcome | null>`case alerts.kind
  when 'correction_decided' then ${statusIn('corrections')}
  when 'leave_decided' then ${statusIn('leave_requests')}
end`.as('outcome');
