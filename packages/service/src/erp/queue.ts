import { type Day, NO_MINUTES, totalsOf } from '@timekeeping/rules';
import type { DayChange } from '../days/store-days.ts';
import type { PersonKey } from '../days/timesheet.ts';
import { toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import { readDay } from '../history/read-days.ts';
import type { Tx } from '../write.ts';
import type { Facts, Figures, QueuedRecord } from './tables.ts';

interface Entry {
  membershipId: string;
  externalId: string;
  facts: Facts;
}

const figuresOf = (day: Day | null): Figures => ({
  firstIn: day?.firstIn ?? null,
  lastOut: day?.lastOut ?? null,
  ...totalsOf([day ?? NO_MINUTES]),
  flags: day?.flags ?? [],
});

const punchesIn = (changes: DayChange[], side: 'before' | 'after') =>
  changes.flatMap(
    ({ membershipId, date, [side]: day }) => day?.punches.map((punch) => ({ membershipId, date, ...punch })) ?? [],
  );

/**
 * The punches that are new or count differently now, as when one is voided or a late arrival frees a held one. A
 * repeated swipe is left out, since an ERP would take it for a second punch.
 */
function changedPunches(changes: DayChange[]): Entry[] {
  const [before, after] = [punchesIn(changes, 'before'), punchesIn(changes, 'after')];
  const known = new Map(before.map(({ id, state }) => [id, state]));
  const kept = new Set(after.map(({ id }) => id));
  // Those of an undone import are on no day any more.
  const withdrawn = before.filter(({ id, state }) => !kept.has(id) && state !== 'ignored');
  return [...withdrawn.map((punch) => ({ ...punch, state: 'voided' as const })), ...after]
    .filter(({ id, state }) => known.get(id) !== state && (known.has(id) || state !== 'ignored'))
    .sort((a, b) => Number(b.state === 'voided') - Number(a.state === 'voided') || a.at - b.at)
    .map(({ membershipId, id, date, type, state }) => ({
      membershipId,
      externalId: id,
      facts: { type: 'punch', date, kind: type, state },
    }));
}

async function changedDays(db: Db, changes: DayChange[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const change of [...changes].sort((a, b) => a.date.localeCompare(b.date))) {
    const { membershipId, date } = change;
    const figures = figuresOf(change.after);
    if (toJson(figures) === toJson(figuresOf(change.before))) continue;
    const asLocked = change.locked ? (await readDay(db, change, date)).shown : null;
    const sinceLock = asLocked && totalsOf([figures], [asLocked]);
    const externalId = `day:${membershipId}:${date}`;
    entries.push({ membershipId, externalId, facts: { type: 'day', date, ...figures, sinceLock } });
  }
  return entries;
}

const openLine = prepared((db, p: PersonKey & { now: number }) =>
  db
    .insertInto('erp_lines')
    .values({ ...columnsOf(p, 'personId', 'companyId'), version: 0, dueAt: p.now })
    .onConflict((conflict) =>
      conflict.column('personId').doUpdateSet((eb) => ({ dueAt: eb.fn.coalesce('erp_lines.dueAt', 'excluded.dueAt') })),
    )
    .returning('version'),
);

const setVersion = prepared((db, p: { personId: string; version: number }) =>
  db.updateTable('erp_lines').set({ version: p.version }).where('personId', '=', p.personId),
);

const insertRecord = prepared(
  (db, row: Omit<QueuedRecord, 'state' | 'attempts' | 'httpStatus' | 'failure' | 'sentAt'>) =>
    db.insertInto('erp_records').values({
      ...columnsOf(row, 'id', 'companyId', 'personId', 'membershipId', 'externalId', 'version', 'facts', 'queuedAt'),
      state: 'pending',
      attempts: 0,
    }),
);

/** Queues what the ERP must hear of one person's changed days: voided punches, other punches, then the days. */
export async function queueForErp(tx: Tx, { companyId, personId }: PersonKey, changes: DayChange[]): Promise<void> {
  const entries = [...changedPunches(changes), ...(await changedDays(tx.db, changes))];
  if (entries.length === 0) return;
  const person = { companyId, personId };
  const [line] = await openLine(tx.db, { ...person, now: tx.now });
  // Versions keep up with the clock, so that they still rise after the data has gone back to a backup.
  let version = Math.max(line?.version ?? 0, tx.now);
  for (const { facts, ...entry } of entries) {
    version += 1;
    await insertRecord(tx.db, { id: tx.newId(), ...person, ...entry, version, facts: toJson(facts), queuedAt: tx.now });
  }
  await setVersion(tx.db, { personId, version });
}
