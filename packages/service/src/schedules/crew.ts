import { problem } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { covers, type LocalDate, policyOn, type Shift, scopeOf } from '@timekeeping/rules';
import { membersInScope } from '../access/reach.ts';
import type { Standing } from '../access/standing.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';
import { SHIFT_COUNTS } from '../imports/published.ts';
import type { Member } from '../members/member.ts';
import { layerPolicies, policyChangesOf } from '../policies/layers.ts';
import { selectPlacedShifts } from '../shifts/list.ts';

export interface CrewChoice {
  branchId?: string;
  teamId?: string;
  membershipIds?: string[];
}

/** The members whose schedules the caller edits, by name. Naming anyone else refuses the whole request. */
export async function crewOf(db: Db, standing: Standing, { branchId, teamId, membershipIds }: CrewChoice) {
  let query = membersInScope(db, standing).orderBy('people.searchKey').orderBy('memberships.id');
  if (branchId) query = query.where('memberships.branchId', '=', branchId);
  if (teamId) query = query.where('memberships.teamId', '=', teamId);
  // A manager may read their own membership in someone else's team, but not plan it.
  const scope = scopeOf(standing.seats);
  const crew = (await query.execute()).filter((member) => standing.auditor || covers(scope, member));
  if (!membershipIds) return crew;

  const named = new Set(membershipIds);
  const chosen = crew.filter(({ membershipId }) => named.has(membershipId));
  if (chosen.length < named.size) throw problem('NOT_FOUND');
  return chosen;
}

/** One branch's crew follows that branch's week, and a crew from several follows the company's. */
export async function weekStartOf(db: Db, companyId: string, crew: readonly Member[], date: LocalDate) {
  const branchIds = new Set(crew.map(({ branchId }) => branchId));
  const [onlyBranchId = null] = branchIds.size === 1 ? branchIds : [];
  const policies = layerPolicies(await policyChangesOf(db, companyId), onlyBranchId);
  return policyOn({ timeZone: 'UTC', policies }, date).weekStart;
}

/** Few enough that reading them and working on them holds up no punch. */
const PEOPLE_AT_ONCE = 100;

/** Each member's shifts, earliest first, with those of the same person at every branch. */
export async function* shiftsOfCrew(db: Db, crew: readonly Member[], range: Period) {
  for (const members of chunksOf(crew, PEOPLE_AT_ONCE)) {
    const byPerson = new Map<string, Shift[]>(members.map(({ personId }) => [personId, []]));
    const rows = await selectPlacedShifts(db, range)
      .where(SHIFT_COUNTS)
      .select('shifts.personId')
      .where('shifts.personId', 'in', [...byPerson.keys()])
      .orderBy('date')
      .orderBy('startLocal')
      .execute();
    for (const row of rows) byPerson.get(row.personId)?.push(row);
    for (const member of members) {
      const everywhere = byPerson.get(member.personId) ?? [];
      yield { member, everywhere, shifts: everywhere.filter(({ branchId }) => branchId === member.branchId) };
    }
    // SQLite answers without a turn of the event loop, so other requests are given one here.
    await new Promise((resume) => setTimeout(resume));
  }
}
