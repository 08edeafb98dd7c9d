import { membersInScope } from '../access/reach.ts';
import { allStandings, type Standing } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import type { Db } from '../db/database.ts';

/** The alerts sent to the caller in one company, about members whom they may still see. */
export const receivedAlerts = (db: Db, standing: Standing) =>
  membersInScope(db, standing)
    .innerJoin('alerts', 'alerts.membershipId', 'memberships.id')
    .where('alerts.recipientId', '=', standing.personId)
    .clearSelect()
    .select('alerts.id');

/** It walks the recipient's index from its end, so a page costs the same however many alerts lie behind it. */
export const newestAlerts = (db: Db, standing: Standing, limit: number) =>
  receivedAlerts(db, standing).where('alerts.resolvedAt', 'is', null).orderBy('alerts.id', 'desc').limit(limit);

/** Runs a query in each of the caller's companies, and merges the rows, newest first. */
export async function inEveryCompany<Row extends { id: string }>(
  viewer: Viewer,
  read: (standing: Standing) => Promise<Row[]>,
): Promise<Row[]> {
  const lists = await Promise.all(allStandings(viewer).map(read));
  return lists.flat().sort((a, b) => (a.id < b.id ? 1 : -1));
}
