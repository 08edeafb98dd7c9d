import { DAY, type Instant } from '@timekeeping/rules';
import { sql } from 'kysely';
import { chunksOf } from '../db/chunks.ts';
import type { Service } from '../ports.ts';
import type { TaskContext } from '../tasks.ts';
import { write } from '../write.ts';
import { NO_PLACE } from './inventory.ts';
import { ROWS_AT_ONCE } from './sweep.ts';

/** Bounds the memory of a first run over years of punches. */
const FOUND_AT_ONCE = 50_000;

/** By the server's clock, since a phone's can be years off. One pass serves all the companies that are due. */
export async function findOldCoordinates({ db }: TaskContext, { now }: { now: Instant }): Promise<string[]> {
  const rows = await db
    .selectFrom('punch_details as details')
    .innerJoin('privacy_settings as s', 's.companyId', 'details.companyId')
    .innerJoin('punches', 'punches.id', 'details.punchId')
    .select('details.punchId')
    .where('details.lat', 'is not', null)
    .where('s.coordinatesDueAt', '<=', now)
    .where(sql`"serverTime" + cast("coordinateDays" as bigint) * ${sql.lit(DAY)}`, '<=', now)
    .limit(FOUND_AT_ONCE)
    .execute();
  return rows.map(({ punchId }) => punchId);
}

/** Flags and hours rest on what `punches` says of the fix, which stays. */
export async function eraseOldCoordinates(service: Service): Promise<void> {
  const now = service.now();
  const due = service.store.db.selectFrom('privacy_settings').select('companyId').where('coordinatesDueAt', '<=', now);
  if (!(await due.executeTakeFirst())) return;

  const ids = await service.runTask('findOldCoordinates', { now });
  for (const chunk of chunksOf(ids, ROWS_AT_ONCE)) {
    await write(service, ({ db }) =>
      db.updateTable('punch_details').set(NO_PLACE).where('punchId', 'in', chunk).execute(),
    );
  }
  if (ids.length === FOUND_AT_ONCE) return service.events.publish({ type: 'work', job: 'oldCoordinates' });
  if (!(await service.store.scrub())) return;
  await write(service, ({ db }) =>
    db
      .updateTable('privacy_settings')
      .set({ coordinatesDueAt: now + DAY })
      .where('coordinatesDueAt', '<=', now)
      .execute(),
  );
}
