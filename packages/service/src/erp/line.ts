import type { Instant } from '@timekeeping/rules';
import { sql } from 'kysely';
import type { PersonKey } from '../days/timesheet.ts';
import { columnsOf, prepared } from '../db/prepared.ts';
import type { Tx } from '../write.ts';
import { connectionOf } from './connection.ts';
import type { Attempt } from './port.ts';
import { recordFor } from './record.ts';
import { resendSome } from './resend.ts';
import { retryAt, stateAfter } from './retry.ts';
import type { QueuedRecord } from './tables.ts';

/** Twice a request's longest time. After it, the line of a server that died is taken up again. */
const CLAIM_MS = 30_000;
/** Enough that senders who reach for the same line each find another. */
const CANDIDATES = 16;

const selectDue = prepared((db, p: { companyId: string; now: Instant }) =>
  db
    .selectFrom('erp_lines')
    .select(['companyId', 'personId'])
    .where('companyId', '=', p.companyId)
    .where('dueAt', '<=', p.now)
    .orderBy('dueAt')
    .limit(CANDIDATES),
);

const takeLine = prepared((db, p: { personId: string; claimId: string; now: Instant; dueAt: Instant }) =>
  db
    .updateTable('erp_lines')
    .set(columnsOf(p, 'claimId', 'dueAt'))
    .where('personId', '=', p.personId)
    .where('dueAt', '<=', p.now)
    .returning('resendFrom'),
);

const releaseLine = prepared((db, p: { personId: string; claimId: string; dueAt: Instant | null }) =>
  db
    .updateTable('erp_lines')
    .set({ claimId: null, dueAt: p.dueAt })
    .where('personId', '=', p.personId)
    .where('claimId', '=', p.claimId)
    .returning('resendFrom'),
);

const closeLine = prepared((db, p: PersonKey) =>
  db.updateTable('erp_lines').set({ dueAt: null }).where('personId', '=', p.personId),
);

// This query and the next spell out their states, or their partial indexes would go unused.
const selectFirst = prepared((db, p: PersonKey) =>
  db
    .selectFrom('erp_records')
    .selectAll()
    .where('personId', '=', p.personId)
    .where(sql<boolean>`state in ('pending', 'retrying')`)
    .orderBy('version')
    .limit(1),
);

const supersedeErrors = prepared((db, p: QueuedRecord) =>
  db
    .updateTable('erp_records')
    .set({ state: 'superseded', sentAt: p.sentAt })
    .where('externalId', '=', p.externalId)
    .where(sql<boolean>`state = 'error'`)
    .where('version', '<', p.version),
);

const updateRecord = prepared((db, row: QueuedRecord) =>
  db
    .updateTable('erp_records')
    .set(columnsOf(row, 'state', 'attempts', 'httpStatus', 'failure', 'sentAt'))
    .where('companyId', '=', row.companyId)
    .where('id', '=', row.id),
);

export interface Claim {
  claimId: string;
  queued: QueuedRecord;
}

/** Takes the line that has waited longest, and gives what to send. It is null when no line is due. */
export async function claimNext(tx: Tx, companyId: string) {
  const { db, now } = tx;
  const connection = await connectionOf(db, companyId);
  if (!connection) return null;
  const claimId = tx.newId();
  const due = await selectDue(db, { companyId, now });
  for (const person of due) {
    const [line] = await takeLine(db, { ...person, claimId, now, dueAt: now + CLAIM_MS });
    if (!line) continue;
    let { resendFrom } = line;
    let [queued] = await selectFirst(db, person);
    while (!queued && resendFrom) {
      resendFrom = await resendSome(tx, person, resendFrom);
      [queued] = await selectFirst(db, person);
    }
    if (queued) return { claimId, queued, connection, record: await recordFor(db, queued) };
    await releaseLine(db, { ...person, claimId, dueAt: null });
  }
  return due.length > 0 ? 'look again' : null;
}

/** Gives a line back untried. */
export const abandon = (tx: Tx, { claimId, queued }: Claim) =>
  releaseLine(tx.db, { ...queued, claimId, dueAt: tx.now });

/** Notes how an attempt ended, unless the claim ran out and another sender has the line. */
export async function settle(tx: Tx, { claimId, queued }: Claim, attempt: Attempt): Promise<void> {
  const { db, now } = tx;
  const state = stateAfter(attempt);
  const attempts = queued.attempts + 1;
  const dueAt = state === 'retrying' ? retryAt(now, attempts, attempt) : now;
  // This comes first: it waits for a punch that is joining the line, so that the line is not closed on it.
  const [line] = await releaseLine(db, { ...queued, claimId, dueAt });
  if (!line) return;

  const settled = { ...queued, ...attempt, state, attempts, sentAt: state === 'sent' ? now : null };
  await updateRecord(db, settled);
  if (state === 'sent') await supersedeErrors(db, settled);
  if (!line.resendFrom && (await selectFirst(db, queued)).length === 0) await closeLine(db, queued);
}
