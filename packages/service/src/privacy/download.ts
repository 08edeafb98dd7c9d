import type { Instant } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { PUNCH_COUNTS, SHIFT_COUNTS } from '../imports/published.ts';
import type { TaskContext } from '../tasks.ts';
import { belongsTo, entriesFor, loosely, type Subject } from './rows.ts';

const NAMES_AN_INSTANT = /^(at|time|firstIn|lastOut)$|(At|Time)$/;

/** An import's rows that are staged or undone would read as hours that were worked. */
const COUNTING: Record<string, typeof PUNCH_COUNTS> = { punches: PUNCH_COUNTS, shifts: SHIFT_COUNTS };

const withReadableTimes = (key: string, value: unknown) =>
  typeof value === 'number' && NAMES_AN_INSTANT.test(key) ? new Date(value).toISOString() : value;

/** A list for each table that has something to show, in the order of its first column. */
async function tablesOf(db: Db, subject: Subject) {
  const tables: Record<string, unknown[]> = {};
  // From the person to their details, which is the reverse of the order of erasure.
  for (const entry of entriesFor(subject).reverse()) {
    const { table, download, json = [] } = entry;
    if (!download[0]) continue;
    const query = loosely(db).selectFrom(table).select(download).where(belongsTo(entry, subject));
    const counts = COUNTING[table];
    const rows = await (counts ? query.where(counts) : query).orderBy(download[0]).execute();
    for (const row of rows) for (const column of json) row[column] = JSON.parse(String(row[column]));
    if (rows.length > 0) tables[table] = [...(tables[table] ?? []), ...rows];
  }
  return tables;
}

const placesOf = (db: Db, personId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .leftJoin('teams', 'teams.id', 'memberships.teamId')
    .select(['memberships.id as membershipId', 'branches.name as branch', 'branches.timeZone', 'teams.name as team'])
    .where('personId', '=', personId)
    .execute();

export async function readOwnData({ db }: TaskContext, { userId, now }: { userId: string; now: Instant }) {
  const people = await db
    .selectFrom('people')
    .innerJoin('companies', 'companies.id', 'people.companyId')
    .select(['people.id as personId', 'people.companyId', 'companies.name'])
    .where('people.userId', '=', userId)
    .orderBy('companies.name')
    .execute();
  const companies = [];
  for (const { name, ...person } of people) {
    companies.push({ name, places: await placesOf(db, person.personId), ...(await tablesOf(db, person)) });
  }
  return JSON.stringify({ madeAt: now, account: await tablesOf(db, { userId }), companies }, withReadableTimes, 2);
}
