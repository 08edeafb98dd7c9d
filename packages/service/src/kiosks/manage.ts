import { problem } from '@timekeeping/contract';
import { DAY, MINUTE } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { partOfCompany, writeAsAdmin } from '../companies/parts.ts';
import { DONE, signedIn } from '../procedure.ts';
import { LEGIBLE, randomCode } from './codes.ts';

const CODE_LIFETIME = 15 * MINUTE;
const REVOKED_SHOWN_FOR = 30 * DAY;

export const create = signedIn.kiosks.create.handler(({ input: { companyId, branchId, name }, context }) => {
  const { credentials } = context.service;
  const code = randomCode(credentials, LEGIBLE, 8);
  const codeHash = credentials.digest(code);
  return writeAsAdmin(context, companyId, async (tx, by) => {
    await partOfCompany(tx.db, 'branches', { companyId, id: branchId });
    await tx.db.deleteFrom('kiosks').where('companyId', '=', companyId).where('codeExpiresAt', '<=', tx.now).execute();
    const id = tx.newId();
    const codeExpiresAt = tx.now + CODE_LIFETIME;
    await tx.db.insertInto('kiosks').values({ id, companyId, branchId, name, codeHash, codeExpiresAt }).execute();
    await audit(tx, { by, action: 'kiosk.created', subjectId: id, data: { branchId } });
    return { id, code: `${code.slice(0, 4)}-${code.slice(4)}`, expiresAt: codeExpiresAt };
  });
});

export const list = signedIn.kiosks.list.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
  standingIn(viewer, companyId, 'admin');
  const now = service.now();
  const kiosks = await db
    .selectFrom('kiosks')
    .select(['id', 'name', 'branchId', 'codeExpiresAt', 'lastSeenAt', 'revokedAt'])
    .where('companyId', '=', companyId)
    .where((eb) => eb('codeExpiresAt', 'is', null).or('codeExpiresAt', '>', now))
    .where((eb) => eb('revokedAt', 'is', null).or('revokedAt', '>', now - REVOKED_SHOWN_FOR))
    .orderBy('id', 'desc')
    .execute();
  return { kiosks };
});

export const revoke = signedIn.kiosks.revoke.handler(({ input, context }) =>
  writeAsAdmin(context, input.companyId, async (tx, by) => {
    const { companyId, id } = input;
    const kiosks = tx.db.selectFrom('kiosks').select('revokedAt');
    const kiosk = await kiosks.where((eb) => eb.and({ companyId, id })).executeTakeFirst();
    if (!kiosk) throw problem('NOT_FOUND');
    if (kiosk.revokedAt !== null) return DONE;
    await tx.db.updateTable('kiosks').set({ revokedAt: tx.now, codeHash: null }).where('id', '=', id).execute();
    await audit(tx, { by, action: 'kiosk.revoked', subjectId: id });
    return DONE;
  }),
);
