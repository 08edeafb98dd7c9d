import { erpProblem } from '@timekeeping/contract';
import { standingIn } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { writeAsAdmin } from '../companies/parts.ts';
import { rulesChanged } from '../companies/rules.ts';
import { needed } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { connectionOf, post, requireConnection, secretOwner } from './connection.ts';
import { forgetRecords, progressOf, readLog, recordsOf } from './log.ts';
import { hurryWaitingLines, replayFailed } from './replay.ts';
import { startResending } from './resend.ts';
import { stateAfter } from './retry.ts';

const REFUSALS = { not_https: 'ERP_NOT_HTTPS', private_address: 'ERP_PRIVATE_ADDRESS' } as const;

export const erp = {
  get: signedIn.erp.get.handler(async ({ input: { companyId }, context: { db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const connection = await connectionOf(db, companyId);
    if (!connection) return { connection: null };
    return { connection: { kind: 'webhook' as const, url: connection.url, ...(await progressOf(db, companyId)) } };
  }),

  connect: signedIn.erp.connect.handler(async ({ input: { companyId, url, keepSecret }, context }) => {
    const { service, viewer } = context;
    standingIn(viewer, companyId, 'admin');
    const webhooks = needed(service.webhooks);
    const refusal = await webhooks.refusalOf(url);
    if (refusal) throw erpProblem(REFUSALS[refusal]);
    const secret = webhooks.newSecret();
    const sealed = needed(service.vault).seal(secret, secretOwner(companyId));

    return writeAsAdmin(context, companyId, async (tx, by) => {
      const kept = keepSecret ? (await connectionOf(tx.db, companyId))?.sealedSecret : undefined;
      const fields = { url, sealedSecret: kept ?? sealed };
      await tx.db
        .insertInto('erp_connections')
        .values({ companyId, ...fields })
        .onConflict((conflict) => conflict.column('companyId').doUpdateSet(fields))
        .execute();
      // With a new secret they keep waiting, since the ERP would refuse them until it has been given that secret.
      if (kept) await hurryWaitingLines(tx, companyId);
      // The path may hold a token.
      const data = { origin: new URL(url).origin, newSecret: !kept };
      await audit(tx, { by, action: 'erp.connected', subjectId: companyId, data });
      await rulesChanged(tx, companyId);
      return { secret: kept ? null : secret };
    });
  }),

  disconnect: signedIn.erp.disconnect.handler(async ({ input: { companyId }, context }) => {
    const lastId = await writeAsAdmin(context, companyId, async (tx, by) => {
      await tx.lock('people of company', companyId);
      await tx.db.deleteFrom('erp_connections').where('companyId', '=', companyId).execute();
      // The lines stay, so that versions go on rising if the ERP comes back.
      const idle = { dueAt: null, claimId: null, resendFrom: null };
      await tx.db.updateTable('erp_lines').set(idle).where('companyId', '=', companyId).execute();
      await audit(tx, { by, action: 'erp.disconnected', subjectId: companyId });
      await rulesChanged(tx, companyId);
      return tx.newId();
    });
    await forgetRecords(context.service, companyId, recordsOf(context.db, companyId).where('id', '<', lastId));
    return DONE;
  }),

  log: signedIn.erp.log.handler(({ input, context: { db, viewer } }) => {
    standingIn(viewer, input.companyId, 'admin');
    return readLog(db, input);
  }),

  replay: signedIn.erp.replay.handler(async ({ input: { companyId, id }, context }) => {
    await writeAsAdmin(context, companyId, async (tx, by) => {
      await requireConnection(tx.db, companyId);
      await audit(tx, { by, action: 'erp.replayed', subjectId: id ?? companyId });
    });
    return { count: await replayFailed(context.service, companyId, id) };
  }),

  test: signedIn.erp.test.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const id = service.newId();
    const record = { type: 'test', externalId: id, version: service.now() };
    const attempt = await post(service, await requireConnection(db, companyId), id, record);
    return { ...attempt, accepted: stateAfter(attempt) === 'sent' };
  }),

  resend: signedIn.erp.resend.handler(({ input: { companyId, from }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      await requireConnection(tx.db, companyId);
      await startResending(tx, companyId, from);
      await audit(tx, { by, action: 'erp.resent', subjectId: companyId, data: { from } });
      return DONE;
    }),
  ),
};
