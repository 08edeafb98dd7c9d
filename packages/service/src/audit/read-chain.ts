import { overlaps, type Period } from '@timekeeping/rules';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { bodyOf, type EntryRow, linkOf } from './chain.ts';
import type { Notary } from './notary.ts';
import { onDateOf } from './records.ts';

/** A company's other entries are none of a worker's or an inspector's business, and a person's other years neither. */
const isShown = ({ from, to, personId, at }: EntryRow, window: Period) =>
  from && to ? overlaps({ from, to }, window) : personId !== null && overlaps(onDateOf(at), window);

/** The body, or the digest that stands for it. One damaged past reading has a digest that fits nothing. */
function contentOf(row: EntryRow, { digest }: Notary, window: Period) {
  try {
    const body = bodyOf(row, fromJson(row.data), fromJson(row.records));
    return isShown(row, window) ? { body } : { digest: digest(body) };
  } catch {
    return { digest: '' };
  }
}

/** A chain as it is stored, right or wrong, from the last entry up to which nothing bears on `window`. */
export async function readChain(db: Db, notary: Notary, chainId: string, window: Period) {
  const chain = db.selectFrom('audit_entries').where('chainId', '=', chainId);
  const before = chain.select('seq').where('reach', '<', window.from).orderBy('seq', 'desc').limit(1);
  const first = (await before.executeTakeFirst())?.seq ?? 0;
  const rows = await chain
    .selectAll()
    .where('seq', '>=', first - 1)
    .orderBy('seq')
    .execute();

  return rows.flatMap((row, index) => {
    if (row.seq < first) return [];
    const { body, digest } = contentOf(row, notary, window);
    const link = linkOf(row, rows[index - 1]?.hash ?? '', digest);
    return Object.assign(link, { hash: row.hash, sealed: notary.seal(row.hash) === row.seal, body });
  });
}
