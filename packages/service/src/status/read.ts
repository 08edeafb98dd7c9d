import type { Instant } from '@timekeeping/rules';
import { type InferResult, sql } from 'kysely';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import type { Db } from '../db/database.ts';
import { selectMembers } from '../members/member.ts';

/** Every column costs time on each of ten thousand rows, so it has only those that a hub shows. */
export const withStatus = (members: ReturnType<typeof selectMembers>) =>
  members
    .leftJoin('statuses', 'statuses.membershipId', 'memberships.id')
    .clearSelect()
    .select(['memberships.id as membershipId', 'people.name', 'people.email'])
    .select(['memberships.branchId', 'memberships.teamId'])
    .select([
      'statuses.state',
      'statuses.lastPunchAt',
      'statuses.deadline',
      'statuses.absentUntil',
      'statuses.onLeave',
    ]);

export const activeStatuses = (db: Db, standing: Standing) =>
  withStatus(membersInScope(db, standing)).where('memberships.status', '=', 'active');

/** Scope is a subquery here: beside the ids, it would make SQLite walk the whole company to find them. */
export function activeStatusesAmong(db: Db, standing: Standing, ids: string[]) {
  const inScope = membersInScope(db, standing)
    .where('memberships.id', '=', sql.ref<string>('statuses.membershipId'))
    .clearSelect()
    .select('memberships.status');
  return withStatus(selectMembers(db)).where('memberships.id', 'in', ids).where(inScope, '=', 'active');
}

export type StatusRow = InferResult<ReturnType<typeof withStatus>>[number];

/** An absence lapses and a clock-out becomes overdue with no write, so both are judged when they are read. */
export function statusAt(row: StatusRow, now: Instant) {
  const { membershipId, name, email, branchId, teamId, state, lastPunchAt, deadline, absentUntil } = row;
  const idle = (absentUntil ?? 0) > now ? ('absent' as const) : ('off' as const);
  const status = state === null || state === 'off' ? idle : state;
  const forgotClockOut = deadline !== null && deadline <= now;
  return {
    membershipId,
    name,
    email,
    branchId,
    teamId,
    status,
    lastPunchAt,
    forgotClockOut,
    onLeave: row.onLeave === 1,
  };
}

export type MemberStatus = ReturnType<typeof statusAt>;

/** When `statusAt` next gives another answer for the same row. */
export const nextTurnOf = ({ deadline, absentUntil }: StatusRow, now: Instant): Instant =>
  Math.min(...[deadline, absentUntil].filter((at): at is Instant => at !== null && at > now));
