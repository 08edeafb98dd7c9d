import { ERP_LOG_KEPT_DAYS, type Inputs, MAX_ERP_COUNT } from '@timekeeping/contract';
import { DAY } from '@timekeeping/rules';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import type { QueuedRecord } from './tables.ts';

const PAGE_SIZE = 25;
/** Few enough that punches get their turn in between. */
export const RECORDS_PER_WRITE = 500;

export const recordsOf = (db: Db, companyId: string) => db.selectFrom('erp_records').where('companyId', '=', companyId);

async function countOf(db: Db, companyId: string, state: QueuedRecord['state']) {
  const some = recordsOf(db, companyId).select('id').where('state', '=', state).limit(MAX_ERP_COUNT);
  const counted = db.selectFrom(some.as('counted')).select((eb) => eb.fn.countAll().as('count'));
  return Number((await counted.executeTakeFirstOrThrow()).count);
}

export async function progressOf(db: Db, companyId: string) {
  const sent = recordsOf(db, companyId).select('sentAt').where('sentAt', 'is not', null).orderBy('sentAt', 'desc');
  const resending = db
    .selectFrom('erp_lines')
    .select('personId')
    .where('companyId', '=', companyId)
    .where('resendFrom', 'is not', null);
  return {
    counts: {
      pending: await countOf(db, companyId, 'pending'),
      retrying: await countOf(db, companyId, 'retrying'),
      error: await countOf(db, companyId, 'error'),
    },
    lastSentAt: (await sent.limit(1).executeTakeFirst())?.sentAt ?? null,
    resending: (await resending.limit(1).execute()).length > 0,
  };
}

export async function readLog(db: Db, { companyId, state, after }: Inputs['erp']['log']) {
  let page = db
    .selectFrom('erp_records as r')
    .innerJoin('people', 'people.id', 'r.personId')
    .innerJoin('erp_lines as line', 'line.personId', 'r.personId')
    .selectAll('r')
    .select(['people.name', 'line.dueAt', 'line.claimId'])
    .where('r.companyId', '=', companyId)
    .orderBy('r.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (state) page = page.where('r.state', '=', state);
  if (after) page = page.where('r.id', '<', after);
  const rows = await page.execute();
  const entries = rows.slice(0, PAGE_SIZE).map((row) => {
    const facts = fromJson(row.facts);
    const punch = facts.type === 'punch' ? facts : null;
    const retryAt = row.state === 'retrying' && !row.claimId ? row.dueAt : null;
    return { ...row, date: facts.date, punchType: punch?.kind ?? null, voided: punch?.state === 'voided', retryAt };
  });
  return { entries, next: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
}

/** Deletes some of a company's records, in short transactions. */
export async function forgetRecords(service: Service, companyId: string, which: ReturnType<typeof recordsOf>) {
  for (;;) {
    const ids = (await which.select('id').limit(RECORDS_PER_WRITE).execute()).map(({ id }) => id);
    if (ids.length === 0) return;
    await write(service, (tx) =>
      tx.db.deleteFrom('erp_records').where('companyId', '=', companyId).where('id', 'in', ids).execute(),
    );
  }
}

/** What has not got through is kept however old it is. */
export async function forgetSentRecords(service: Service): Promise<void> {
  const { db } = service.store;
  const before = service.now() - ERP_LOG_KEPT_DAYS * DAY;
  for (const { companyId } of await db.selectFrom('erp_connections').select('companyId').execute()) {
    await forgetRecords(service, companyId, recordsOf(db, companyId).where('sentAt', '<', before));
  }
}
