import type { AuditReport } from '@timekeeping/contract';
import { type Instant, MINUTE } from '@timekeeping/rules';
import { nearestManagers } from '../access/managers.ts';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import type { Db } from '../db/database.ts';
import { groupBy } from '../db/group.ts';
import type { Member } from '../members/member.ts';
import type { TaskContext } from '../tasks.ts';
import { type Dates, spanOf } from './span.ts';

const decidedIn = (db: Db, companyId: string, since: Instant, until: Instant) =>
  db
    .selectFrom('corrections')
    .select(['membershipId', 'personId', 'requestedBy', 'decidedBy', 'status', 'effectMin'])
    .where('companyId', '=', companyId)
    .where('decidedAt', '>=', since)
    .where('decidedAt', '<', until)
    .execute();
type Decided = Awaited<ReturnType<typeof decidedIn>>[number];

function wayOf({ personId, requestedBy, decidedBy }: Decided) {
  if (decidedBy === personId) return 'selfDeclared';
  return requestedBy === personId ? 'approved' : 'direct';
}

function tally(decided: Decided[]): AuditReport['totals'] {
  const none = () => ({ count: 0, addedMin: 0, removedMin: 0 });
  const ways = { direct: none(), approved: none(), selfDeclared: none() };
  const applied = decided.filter(({ status }) => status === 'approved');
  for (const correction of applied) {
    const [way, effectMin] = [ways[wayOf(correction)], correction.effectMin ?? 0];
    way.count += 1;
    way[effectMin < 0 ? 'removedMin' : 'addedMin'] += Math.abs(effectMin);
  }
  const people = new Set(applied.map(({ personId }) => personId)).size;
  return { ...ways, rejected: decided.length - applied.length, people };
}

async function waitingRequests(db: Db, companyId: string, until: Instant) {
  const waiting = (table: 'corrections' | 'leave_requests') =>
    db
      .selectFrom(table)
      .select(['id', 'membershipId', 'requestedAt'])
      .where('companyId', '=', companyId)
      .where('status', '=', 'pending')
      .where('requestedAt', '<', until);
  const corrections = await waiting('corrections').select(['date as from', 'date as to']).execute();
  const leave = await waiting('leave_requests').select(['from', 'to']).execute();
  return [
    ...corrections.map((request) => ({ ...request, kind: 'correction' as const })),
    ...leave.map((request) => ({ ...request, kind: 'leave' as const })),
  ].sort((a, b) => a.requestedAt - b.requestedAt);
}

const removedBy = ({ direct, approved }: AuditReport['totals']) => direct.removedMin + approved.removedMin;

/** A correction counts on the day that it was decided, whichever day it changed. */
export async function readAuditReport(
  { db }: TaskContext,
  { standing, now, ...dates }: Dates & { standing: Standing; now: Instant },
): Promise<AuditReport> {
  const { companyId } = standing;
  const { since, until } = await spanOf(db, dates);
  const members = new Map<string, Member>();
  for (const member of await membersInScope(db, standing).execute()) members.set(member.membershipId, member);
  const people = await db.selectFrom('people').select(['id', 'name']).where('companyId', '=', companyId).execute();
  const names = new Map(people.map(({ id, name }) => [id, name]));
  const named = (personId: string) => ({ personId, name: names.get(personId) ?? '' });

  const decided = (await decidedIn(db, companyId, since, until)).filter(
    ({ membershipId, status }) => members.has(membershipId) && status !== 'withdrawn',
  );
  const managers = [...groupBy(decided, ({ decidedBy }) => decidedBy ?? '')]
    .map(([personId, theirs]) => ({ ...named(personId), ...tally(theirs) }))
    .sort((a, b) => removedBy(b) - removedBy(a) || a.name.localeCompare(b.name));

  const unanswered: AuditReport['unanswered'] = [];
  for (const request of await waitingRequests(db, companyId, until)) {
    const member = members.get(request.membershipId);
    if (!member) continue;
    const waitingFor = (await nearestManagers(db, member)).map(named);
    const ageMin = Math.max(0, Math.floor((now - request.requestedAt) / MINUTE));
    unanswered.push({ ...request, ...named(member.personId), ageMin, waitingFor });
  }
  return { totals: tally(decided), managers, unanswered };
}
