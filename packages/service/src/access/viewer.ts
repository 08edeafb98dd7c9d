import { problem } from '@timekeeping/contract';
import type { Instant, Seat } from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import { type Grant, grantsOf } from '../auditors/grants.ts';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface OwnMembership extends MemberKeys, Seat {
  branchId: string;
  active: boolean;
  removedAt: Instant | null;
  /** A manager's seat that counts as an employee's, until they have the two-step sign-in that the company requires. */
  heldBack: boolean;
}

/** The caller of a request. */
export interface Viewer {
  userId: string;
  /** Empty for an API key. */
  sessionId: string;
  apiKeyId?: string;
  isOperator: boolean;
  /** In every company, active or not. */
  memberships: OwnMembership[];
  /** Only for someone who is or was an auditor. They open nothing, except through `enterAsAuditor`. */
  grants?: Grant[];
  /** Set by `auditorGate`. It throws where the grant does not open this operation now. */
  enterAsAuditor?(companyId: string): Grant | undefined;
}

/** A row for each membership of an account, or one row of nulls. */
export const selectAccounts = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('authenticators', 'authenticators.userId', 'users.id')
    .leftJoin('people', 'people.userId', 'users.id')
    .leftJoin('memberships as m', 'm.personId', 'people.id')
    .leftJoin('teams', 'teams.id', 'm.teamId')
    .leftJoin('two_step_rules as rule', 'rule.companyId', 'm.companyId')
    .select([
      'users.id as userId',
      'users.isOperator',
      'm.id as membershipId',
      'm.companyId',
      'm.personId',
      'm.branchId',
    ])
    .select(['m.teamId', 'teams.departmentId', 'm.role', 'm.status', 'm.removedAt'])
    .select(['authenticators.confirmedAt as twoStepSince', 'rule.companyId as twoStepRule']);

export const ownMemberships = (rows: InferResult<ReturnType<typeof selectAccounts>>): OwnMembership[] =>
  rows
    .filter((row) => row.membershipId !== null)
    .map((row) => {
      const { membershipId, companyId, personId, branchId, teamId, departmentId, removedAt } = row;
      const active = row.status === 'active';
      const heldBack = active && row.role !== 'employee' && row.twoStepRule !== null && row.twoStepSince === null;
      const role = heldBack ? 'employee' : row.role;
      return {
        membershipId,
        companyId,
        personId,
        branchId,
        teamId,
        departmentId,
        removedAt,
        active,
        role,
        heldBack,
      } as OwnMembership;
    });

const selectViewer = prepared((db, { sessionId }: { sessionId: string }) =>
  selectAccounts(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .leftJoin('auditors', 'auditors.personId', 'people.id')
    .select('auditors.acceptedAt as auditorSince')
    .where('sessions.id', '=', sessionId),
);

export async function loadViewer(db: Db, sessionId: string | null): Promise<Viewer> {
  const rows = sessionId ? await selectViewer(db, { sessionId }) : [];
  const [first] = rows;
  if (!sessionId || !first) throw problem('NOT_SIGNED_IN');
  const { userId } = first;
  const grants = rows.some(({ auditorSince }) => auditorSince !== null) ? await grantsOf(db, userId) : undefined;
  return { userId, sessionId, isOperator: first.isOperator === 1, memberships: ownMemberships(rows), grants };
}
