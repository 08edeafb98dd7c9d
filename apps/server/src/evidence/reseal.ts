import type { Store } from '@timekeeping/service';
import { createVault } from '../platform/vault.ts';
import { sealerFor } from './notary.ts';
import { retireKeys } from './signing-keys.ts';

const ENTRIES_AT_ONCE = 2000;

/** When the secret is replaced the old seals cannot be checked, so the operator vouches for the trail as it stands. */
export async function resealTrail(store: Store, secretKey: string): Promise<void> {
  const seal = sealerFor(secretKey);
  const all = store.db.selectFrom('audit_entries').select(['chainId', 'seq', 'hash']).orderBy('chainId').orderBy('seq');
  for (let last = { chainId: '', seq: 0 }; ; ) {
    const entries = await all
      .where((eb) => eb(eb.refTuple('chainId', 'seq'), '>', eb.tuple(last.chainId, last.seq)))
      .limit(ENTRIES_AT_ONCE)
      .execute();
    if (entries.length === 0) break;
    await store.transact(async (db) => {
      for (const { hash, ...key } of entries) {
        await db
          .updateTable('audit_entries')
          .set({ seal: seal(hash) })
          .where((eb) => eb.and(key))
          .execute();
        last = key;
      }
    });
  }
  await store.transact(async (db) =>
    retireKeys(db, createVault(secretKey), await db.selectFrom('signing_keys').select('publicKey').execute()),
  );
}
