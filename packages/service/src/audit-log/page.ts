import type { AuditAction } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { type SqlBool, sql } from 'kysely';
import type { Db } from '../db/database.ts';

/** The condition of the trail's partial indexes. */
export const INDEXED = sql<SqlBool>`action <> 'punch.recorded' and action <> 'job.switched'`;

export const selectEntries = (db: Db) =>
  db.selectFrom('audit_entries').select(['chainId', 'seq', 'at', 'action', 'actorId', 'personId', 'subjectId', 'data']);

export type Stored = Awaited<ReturnType<ReturnType<typeof selectEntries>['execute']>>[number];
export type Key = Pick<Stored, 'at' | 'chainId' | 'seq'>;

/** A line is the entries of one owner and one action, which an index holds in order of time. */
export interface Lines {
  column: 'companyId' | 'actorId' | 'chainId';
  owners: readonly string[];
  actions: readonly AuditAction[];
}

export interface Window {
  since: Instant;
  before: Key;
  actorId?: string;
  size: number;
}

export const newestFirst = (a: Key, b: Key) =>
  b.at - a.at || (a.chainId === b.chainId ? b.seq - a.seq : a.chainId < b.chainId ? 1 : -1);

function within({ since, before, actorId }: Window) {
  const actor = actorId ? sql`and "actorId" = ${actorId}` : sql``;
  return sql<SqlBool>`${INDEXED} and at >= ${since} ${actor}
    and (at, "chainId", seq) < (${before.at}, ${before.chainId}, ${before.seq})`;
}

const rowsOf = (values: readonly string[]) => sql`(values ${sql.join(values.map((value) => sql`(${value})`))})`;

/** The lines that can reach into the page, each with the time of its newest entry, at one look into the index each. */
async function headsOf(db: Db, { column, owners, actions }: Lines, window: Window) {
  if (owners.length === 0 || actions.length === 0) return [];
  // One owner's lines can tie, so the limit leaves room for all of them.
  const { rows } = await sql<{ owner: string; action: AuditAction; at: Instant | null }>`
    select owners.column1 as owner, actions.column1 as action, (
      select at from audit_entries
      where ${sql.ref(column)} = owners.column1 and action = actions.column1 and ${within(window)}
      order by at desc limit 1
    ) as at
    from ${rowsOf(owners)} as owners cross join ${rowsOf(actions)} as actions
    order by 3 desc nulls last, 1 desc limit ${window.size + actions.length}`.execute(db);
  return rows.flatMap(({ at, ...line }) => (at === null ? [] : [{ ...line, column, at }]));
}

/**
 * Merges the newest entries of some lines. It never passes over an entry that it does not want, so the cost depends on
 * the number of lines and not on their length.
 */
export async function mergeLines(db: Db, lines: Lines[], window: Window): Promise<Stored[]> {
  const heads = (await Promise.all(lines.map((some) => headsOf(db, some, window)))).flat();
  let page: Stored[] = [];
  for (const { column, owner, action, at } of heads.sort((a, b) => b.at - a.at)) {
    const since = page[window.size - 1]?.at ?? window.since;
    if (at < since) break;
    const rows = await selectEntries(db)
      .where(column, '=', owner)
      .where('action', '=', action)
      .where(within({ ...window, since }))
      .orderBy('at', 'desc')
      .orderBy('chainId', 'desc')
      .orderBy('seq', 'desc')
      .limit(window.size)
      .execute();
    page = [...page, ...rows].sort(newestFirst).slice(0, window.size);
  }
  return page;
}

/** Punches are in no index but their chain's, so they are read backwards along that. */
export function walkChain(db: Db, chainId: string, actions: readonly AuditAction[], window: Window, until: Instant) {
  const { since, before, actorId, size } = window;
  return selectEntries(db)
    .where((eb) => eb.and({ chainId, actorId }))
    .where('action', 'in', actions)
    .where('at', '>=', since)
    .where('at', '<', until)
    .$if(before.chainId === chainId, (query) => query.where('seq', '<', before.seq))
    .orderBy('seq', 'desc')
    .limit(size)
    .execute();
}
