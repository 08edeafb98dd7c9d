import { API_KEY_PREFIX, KEY_SCOPES, keyProblem, problem } from '@timekeeping/contract';
import { DAY } from '@timekeeping/rules';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { fromJson, toJson } from '../db/columns.ts';
import { DONE, signedIn } from '../procedure.ts';

const MAX_KEYS = 50;
const REVOKED_SHOWN_FOR = 30 * DAY;

export const apiKeys = {
  create: signedIn.apiKeys.create.handler(({ input, context }) => {
    const { companyId, name, expiresInDays } = input;
    const { credentials } = context.service;
    const key = API_KEY_PREFIX + credentials.newSecret();
    const stored = { companyId, name, keyHash: credentials.digest(key), ending: key.slice(-4) };
    const scopes = KEY_SCOPES.filter((scope) => input.scopes.includes(scope));

    return writeAsAdmin(context, companyId, async (tx, by) => {
      const kept = tx.db
        .selectFrom('api_keys')
        .select('id')
        .where('companyId', '=', companyId)
        .where('revokedAt', 'is', null);
      if ((await kept.execute()).length >= MAX_KEYS) throw keyProblem('TOO_MANY_KEYS');
      const id = tx.newId();
      const expiresAt = expiresInDays ? tx.now + expiresInDays * DAY : null;
      await tx.db
        .insertInto('api_keys')
        .values({ id, ...stored, scopes: toJson(scopes), createdBy: by.personId, createdAt: tx.now, expiresAt })
        .execute();
      await audit(tx, { by, action: 'api_key.created', subjectId: id, data: { scopes, expiresAt } });
      return { id, key };
    });
  }),

  list: signedIn.apiKeys.list.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const rows = await db
      .selectFrom('api_keys as k')
      .innerJoin('people', 'people.id', 'k.createdBy')
      .selectAll('k')
      .select('people.name as madeBy')
      .where('k.companyId', '=', companyId)
      .where((eb) => eb('k.revokedAt', 'is', null).or('k.revokedAt', '>', service.now() - REVOKED_SHOWN_FOR))
      .orderBy('k.id', 'desc')
      .execute();
    return { keys: rows.map((row) => ({ ...row, scopes: fromJson(row.scopes) })) };
  }),

  revoke: signedIn.apiKeys.revoke.handler(({ input: { companyId, id }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const keys = tx.db.selectFrom('api_keys').select('revokedAt').where('companyId', '=', companyId);
      const key = await keys.where('id', '=', id).executeTakeFirst();
      if (!key) throw problem('NOT_FOUND');
      if (key.revokedAt !== null) return DONE;
      await tx.db.updateTable('api_keys').set({ revokedAt: tx.now }).where('id', '=', id).execute();
      await audit(tx, { by, action: 'api_key.revoked', subjectId: id });
      return DONE;
    }),
  ),
};
