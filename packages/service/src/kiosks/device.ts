import { kioskProblem } from '@timekeeping/contract';
import { limitedAttempt } from '../accounts/attempts.ts';
import { audit } from '../audit/audit.ts';
import type { Service } from '../ports.ts';
import { open } from '../procedure.ts';
import { write } from '../write.ts';

/** Every operation of a paired device starts here. It finds a revoked kiosk too. */
export async function kioskOf({ store, credentials }: Service, secret: string) {
  const kiosk = await store.db
    .selectFrom('kiosks')
    .innerJoin('branches', 'branches.id', 'kiosks.branchId')
    .selectAll('kiosks')
    .select(['branches.name as branchName', 'branches.timeZone'])
    .where('secretHash', '=', credentials.digest(secret))
    .executeTakeFirst();
  if (!kiosk) throw kioskProblem('KIOSK_REFUSED');
  return kiosk;
}

export const pair = open.kiosks.pair.handler(async ({ input, context: { service, address } }) => {
  const { credentials, store } = service;
  const codeHash = credentials.digest(input.code);
  const waiting = store.db.selectFrom('kiosks').select('id').where('codeHash', '=', codeHash);
  const known = await limitedAttempt(service, { [`pairing from ${address}`]: 10 }, async () =>
    Boolean(await waiting.where('codeExpiresAt', '>', service.now()).executeTakeFirst()),
  );
  if (!known) throw kioskProblem('WRONG_PAIRING_CODE');

  const secret = credentials.newSecret();
  const secretHash = credentials.digest(secret);
  await write(service, async (tx) => {
    // Of two devices that send one code together, only one finds it here.
    const kiosk = await tx.db
      .updateTable('kiosks')
      .set({ secretHash, codeHash: null, codeExpiresAt: null, lastSeenAt: tx.now })
      .where('codeHash', '=', codeHash)
      .returning(['id', 'companyId'])
      .executeTakeFirst();
    if (!kiosk) throw kioskProblem('WRONG_PAIRING_CODE');
    const by = { companyId: kiosk.companyId, personId: null };
    await audit(tx, { by, action: 'kiosk.paired', subjectId: kiosk.id });
  });
  return { ...(await kioskOf(service, secret)), secret };
});
