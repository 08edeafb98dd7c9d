import { MAX_OWN_PUNCHES } from '@timekeeping/contract';
import { REPEAT_MS } from '@timekeeping/rules';
import type { InferResult } from 'kysely';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { PUNCH_COUNTS } from '../imports/published.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import { entriesOfPunches, receiptFor } from './receipts.ts';

/** The rows that hours are derived from, so what is hidden from the hours is hidden here too. */
const selectPunches = (db: Db) =>
  db
    .selectFrom('punches')
    .leftJoin('punch_voids as void', 'void.punchId', 'punches.id')
    .leftJoin('corrections', (join) =>
      join.onRef('corrections.id', '=', 'void.correctionId').onRef('corrections.personId', '=', 'punches.personId'),
    )
    .leftJoin('people as decider', 'decider.id', 'corrections.decidedBy')
    .select(['punches.id', 'punches.companyId', 'punches.personId', 'punches.type', 'punches.deviceTime'])
    .select(['punches.correctionId', 'punches.importId', 'void.correctionId as voidedBy'])
    .select(['corrections.status', 'corrections.change', 'corrections.decidedAt', 'decider.name as decidedByName'])
    .where(PUNCH_COUNTS);

type Row = InferResult<ReturnType<typeof selectPunches>>[number];

function voidOf({ id, type, deviceTime, voidedBy, status, change, decidedAt, decidedByName }: Row) {
  if (voidedBy === null) return null;
  // A repeated swipe is voided with the punch that it repeats, and is not named itself.
  const named = (change === null ? [] : fromJson(change).voids).some(
    (punch) =>
      punch.id === id || (punch.type === type && deviceTime >= punch.time && deviceTime - punch.time <= REPEAT_MS),
  );
  return { correctionId: voidedBy, approved: named && status === 'approved', decidedAt, decidedByName };
}

/** Each says what the chain recorded, so a row that was changed since gets no signature for its new values. */
async function receiptsFor(service: Service, db: Db, rows: Row[]) {
  const receipts = new Map<string, string | undefined>();
  for (const [personId, companyId] of new Map(rows.map((row) => [row.personId, row.companyId]))) {
    const ids = rows.filter((row) => row.personId === personId).map(({ id }) => id);
    for (const [id, entry] of await entriesOfPunches(db, personId, ids)) {
      const { type, deviceTime } = fromJson(entry.data) as Pick<Row, 'type' | 'deviceTime'>;
      receipts.set(id, receiptFor(service, { companyId, personId }, { id, type, at: deviceTime }, entry));
    }
  }
  return receipts;
}

export const ownPunches = signedIn.evidence.ownPunches.handler(async ({ input, context: { service, db, viewer } }) => {
  const { from = Number.MIN_SAFE_INTEGER, to = Number.MAX_SAFE_INTEGER, held } = input;
  const personIds = ['', ...new Set(viewer.memberships.map(({ personId }) => personId))];
  const inRange = await selectPunches(db)
    .where('punches.personId', 'in', personIds)
    .where('punches.deviceTime', '>=', from)
    .where('punches.deviceTime', '<', to)
    .orderBy('punches.deviceTime', 'desc')
    .limit(MAX_OWN_PUNCHES + 1)
    .execute();
  const firstLeftOut = inRange[MAX_OWN_PUNCHES];
  const listed = inRange.slice(0, MAX_OWN_PUNCHES);

  const listedIds = new Set(listed.map(({ id }) => id));
  const byId = await selectPunches(db)
    .where('punches.id', 'in', ['', ...held.filter((id) => !listedIds.has(id))])
    .execute();
  const elsewhere = byId.filter(({ personId }) => personIds.includes(personId));

  const heldIds = new Set(held);
  const wanted = listed.filter((row) => !heldIds.has(row.id) && row.correctionId === null && !row.importId);
  const receipts = await receiptsFor(service, db, wanted);
  const employers = await db
    .selectFrom('people')
    .innerJoin('companies', 'companies.id', 'people.companyId')
    .select(['people.companyId', 'companies.name as companyName', 'people.id as personId'])
    .where('people.id', 'in', personIds)
    .orderBy('companies.name')
    .execute();

  return {
    punches: [...listed, ...elsewhere].map((row) => ({ ...row, voided: voidOf(row), receipt: receipts.get(row.id) })),
    wholeFrom: firstLeftOut ? firstLeftOut.deviceTime + 1 : null,
    employers,
    dataEpoch: service.dataEpoch,
  };
});
