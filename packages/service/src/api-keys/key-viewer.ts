import { keyProblem } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { ownMemberships, selectAccounts, type Viewer } from '../access/viewer.ts';
import { fromJson } from '../db/columns.ts';
import { unlessStorageFull } from '../db/outages.ts';
import { prepared } from '../db/prepared.ts';
import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { scopesOpening } from './scopes.ts';

/** A write for each read would cost more than the read. */
const USE_NOTED_EVERY = MINUTE;

const selectKey = prepared((db, { keyHash }: { keyHash: string }) =>
  selectAccounts(db)
    .innerJoin('api_keys as k', 'k.createdBy', 'people.id')
    .select(['k.id as apiKeyId', 'k.scopes', 'k.expiresAt', 'k.lastUsedAt'])
    .where('k.keyHash', '=', keyHash)
    .where('k.revokedAt', 'is', null),
);

/** A key calls as its maker, but only in its own company, and only the operations that its scopes open. */
export async function loadKeyViewer(service: Service, secret: string, operation: string): Promise<Viewer> {
  const rows = await selectKey(service.store.db, { keyHash: service.credentials.digest(secret) });
  const [key] = rows;
  const now = service.now();
  const memberships = ownMemberships(rows);
  const madeByAdmin = memberships.some(({ active, role }) => active && role === 'admin');
  if (!key || !madeByAdmin || (key.expiresAt !== null && key.expiresAt <= now)) throw keyProblem('KEY_REFUSED');

  const { apiKeyId, userId } = key;
  if ((key.lastUsedAt ?? 0) + USE_NOTED_EVERY <= now) {
    await write(service, (tx) =>
      tx.db.updateTable('api_keys').set({ lastUsedAt: now }).where('id', '=', apiKeyId).execute(),
    ).catch(unlessStorageFull);
  }
  const held = fromJson(key.scopes);
  if (!scopesOpening(operation).some((scope) => held.includes(scope))) throw keyProblem('OUTSIDE_KEY_SCOPE');
  return { userId, sessionId: '', isOperator: false, memberships, apiKeyId };
}
