import type { InferResult } from 'kysely';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';

export const selectMembers = (db: Db) =>
  db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .leftJoin('teams', 'teams.id', 'memberships.teamId')
    .select(['memberships.id as membershipId', 'memberships.companyId', 'memberships.personId'])
    .select(['memberships.branchId', 'memberships.teamId', 'teams.departmentId'])
    .select(['memberships.role', 'memberships.status', 'people.name', 'people.email', 'people.userId']);

/** A membership with its person. */
export type Member = InferResult<ReturnType<typeof selectMembers>>[number];

const selectMember = prepared((db, { id }: { id: string }) => selectMembers(db).where('memberships.id', '=', id));

export const findMember = async (db: Db, id: string): Promise<Member | undefined> =>
  (await selectMember(db, { id }))[0];
