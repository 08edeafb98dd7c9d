import { companyProblem, problem } from '@timekeeping/contract';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import type { Database, Db } from '../db/database.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';

type Part = 'branches' | 'sites' | 'departments' | 'teams' | 'work_jobs';

/** Another company's branch, site, department, team or job is as good as missing. */
export async function partOfCompany<Table extends Part>(db: Db, table: Table, key: { companyId: string; id: string }) {
  const row = await db
    .selectFrom(table as Part)
    .selectAll()
    .where('id', '=', key.id)
    .where('companyId', '=', key.companyId)
    .executeTakeFirst();
  if (!row) throw problem('NOT_FOUND');
  return row as Database[Table];
}

export async function partsOfCompany<Table extends Part>(db: Db, table: Table, companyId: string) {
  const rows = db
    .selectFrom(table as Part)
    .selectAll()
    .where('companyId', '=', companyId);
  return (await rows.orderBy('name').execute()) as Database[Table][];
}

export async function refuseIfAny(users: { limit(count: number): { executeTakeFirst(): Promise<unknown> } }) {
  if (await users.limit(1).executeTakeFirst()) throw companyProblem('STILL_IN_USE');
}

/** An admin's change to a company's set-up. These take turns, so each sees what the one before it left. */
export function writeAsAdmin<Result>(
  { service, viewer }: { service: Service; viewer: Viewer },
  companyId: string,
  body: (tx: Tx, by: Standing) => Promise<Result>,
): Promise<Result> {
  const standing = standingIn(viewer, companyId, 'admin');
  return write(service, async (tx) => {
    await tx.lock('company', companyId);
    return body(tx, standing);
  });
}
