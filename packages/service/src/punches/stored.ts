import type { Day } from '@timekeeping/rules';
import { chunksOf } from '../db/chunks.ts';
import type { Db } from '../db/database.ts';

/** Everything stored about some of the punches that a day shows, in the order given. */
export async function storedPunches(db: Db, shown: Day['punches']) {
  const rows = [];
  for (const chunk of chunksOf(shown)) {
    const query = db
      .selectFrom('punches')
      .innerJoin('people as maker', 'maker.id', 'punches.madeBy')
      .leftJoin('punch_details as details', 'details.punchId', 'punches.id')
      .leftJoin('punch_voids as void', 'void.punchId', 'punches.id')
      .leftJoin('kiosks', 'kiosks.id', 'punches.kioskId')
      .selectAll('punches')
      .select(['details.lat', 'details.lng', 'details.accuracyM', 'details.note'])
      .select(['maker.name as makerName', 'kiosks.name as kioskName', 'void.correctionId as voidedBy'])
      .where(
        'punches.id',
        'in',
        chunk.map(({ id }) => id),
      );
    rows.push(...(await query.execute()));
  }
  const byId = new Map(rows.map((row) => [row.id, row]));
  return shown.flatMap(({ id, state }) => {
    const row = byId.get(id);
    if (!row) return [];
    const madeBy = row.madeBy === row.personId ? null : row.makerName;
    const locationErased = row.hasFix === 1 && row.lat === null;
    return {
      ...row,
      state,
      madeBy,
      locationErased,
      voided: state === 'voided',
      restart: row.restart === 1,
      mocked: row.mocked === 1,
    };
  });
}
