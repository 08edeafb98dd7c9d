import { STATEMENTS } from '@timekeeping/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Tx } from '../write.ts';
import { type AuditEntry, audit } from './audit.ts';
import { lockChange, lockRecord } from './company-records.ts';
import type { Notary } from './notary.ts';

type Lock = Pick<Database['period_locks'], 'id' | 'companyId' | 'from' | 'to' | 'lockedBy' | 'lockedAt'>;

/** Every worker's pack holds the lock, so it does not name the people. */
export const headNameOf = (digest: Notary['digest'], lockId: string, personId: string) =>
  digest([lockId, personId]).slice(0, 16);

async function headsOfPeople({ db }: Tx, { digest }: Notary, lock: Lock) {
  const heads = await db
    .selectFrom('people')
    .select((eb) => [
      'id',
      eb
        .selectFrom('audit_entries')
        .select(sql<string>`seq || ' ' || hash`.as('head'))
        .whereRef('chainId', '=', 'people.id')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('head'),
    ])
    .where('companyId', '=', lock.companyId)
    .execute();
  return Object.fromEntries(heads.flatMap(({ id, head }) => (head ? [[headNameOf(digest, lock.id, id), head]] : [])));
}

/**
 * Puts a lock on the company's chain with the head of each person's, and returns the signature of the result. The
 * caller holds everyone's punches, so those heads are exactly what the locked figures were derived from.
 */
export async function auditLock(tx: Tx, by: AuditEntry['by'], lock: Lock): Promise<string | null> {
  const { id, companyId, from, to } = lock;
  const heads = tx.notary && (await headsOfPeople(tx, tx.notary, lock));
  const records = [lockRecord(lock), lockChange(lock, { heads })];
  const head = await audit(tx, { by, action: 'period.locked', subjectId: id, data: { from, to }, records });
  return tx.notary?.sign(STATEMENTS.lock, { companyId, lockId: id, from, to, head }) ?? null;
}
