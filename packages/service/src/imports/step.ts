import { MINUTE } from '@timekeeping/rules';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import type { ImportRow } from './tables.ts';

/** After this long with no progress, an import whose server died is taken up again. */
export const CLAIM = 3 * MINUTE;

/** Another run or a request has the import now. */
export class Overtaken extends Error {}

/** One short transaction of a running import. It renews the claim, and writes nothing once that is lost. */
export function step(
  service: Service,
  job: ImportRow,
  fields: Partial<ImportRow>,
  body?: (tx: Tx) => Promise<unknown>,
) {
  return write(service, async (tx) => {
    const held = await tx.db
      .updateTable('imports')
      .set({ dueAt: tx.now + CLAIM, ...fields })
      .where('id', '=', job.id)
      .where('turn', '=', job.turn)
      .returning('id')
      .executeTakeFirst();
    if (!held) throw new Overtaken();
    await body?.(tx);
  });
}

export const actorOf = ({ companyId, requestedBy }: ImportRow) => ({ companyId, personId: requestedBy });

/** The import's people, as the start of a query. */
export const peopleOf = ({ db }: Pick<Tx, 'db'>, { id }: ImportRow) =>
  db.selectFrom('import_people as imported').where('imported.importId', '=', id);
