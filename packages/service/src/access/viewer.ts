import { problem } from '@timekeeping/contract';
import type { Instant, Seat } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface OwnMembership extends MemberKeys, Seat {
  branchId: string;
  active: boolean;
  removedAt: Instant | null;
}

/** The caller of a request. */
export interface Viewer {
  userId: string;
  sessionId: string;
  isOperator: boolean;
  /** In every company, active or not. */
  memberships: OwnMembership[];
}

const selectViewer = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('people', 'people.userId', 'users.id')
    .leftJoin('memberships as m', 'm.personId', 'people.id')
    .leftJoin('teams', 'teams.id', 'm.teamId')
    .select(['sessions.userId', 'users.isOperator', 'm.id as membershipId', 'm.companyId', 'm.personId', 'm.branchId'])
    .select(['m.teamId', 'teams.departmentId', 'm.role', 'm.status', 'm.removedAt'])
    .where('sessions.id', '=', sessionId),
);

export async function loadViewer(db: Db, sessionId: string | null): Promise<Viewer> {
  const rows = sessionId ? await selectViewer(db, { sessionId }) : [];
  const [first] = rows;
  if (!sessionId || !first) throw problem('NOT_SIGNED_IN');
  const memberships = rows
    .filter((row) => row.membershipId !== null)
    .map(({ userId, isOperator, status, ...row }) => ({ ...row, active: status === 'active' }) as OwnMembership);
  return { userId: first.userId, sessionId, isOperator: first.isOperator === 1, memberships };
}
