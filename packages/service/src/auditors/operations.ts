import { auditorProblem, MAX_AUDIT_DAYS, problem } from '@timekeeping/contract';
import { addDays, instantOf, type LocalDate, localDate } from '@timekeeping/rules';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Sight } from '../access/withhold.ts';
import { linkTo } from '../accounts/links.ts';
import { audit } from '../audit/audit.ts';
import { partOfCompany, writeAsAdmin } from '../companies/parts.ts';
import { companyTimeZone } from '../companies/time-zone.ts';
import { bit } from '../db/columns.ts';
import { INVITE_LIFETIME, personInvitedAs } from '../members/invites.ts';
import { queueLetter } from '../notifications/letters.ts';
import { DONE, signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { refuseIfMember } from './apart.ts';
import { selectAuditors, sightOf } from './grants.ts';
import { NO_LINK } from './invitation.ts';
import { lastDateOf } from './workspaces.ts';

type Terms = Sight & { branchId: string | null; endsAt: number };

async function endOf(tx: Tx, companyId: string, lastDate: LocalDate) {
  const timeZone = await companyTimeZone(tx.db, companyId);
  const today = localDate(tx.now, timeZone);
  if (lastDate < today || lastDate > addDays(today, MAX_AUDIT_DAYS)) throw auditorProblem('BAD_LAST_DAY');
  return instantOf(addDays(lastDate, 1), '00:00', timeZone);
}

async function checkedColumns(tx: Tx, companyId: string, terms: Terms) {
  if (terms.branchId) await partOfCompany(tx.db, 'branches', { companyId, id: terms.branchId });
  return { ...terms, seesCoordinates: bit(terms.seesCoordinates), seesPayrollDetails: bit(terms.seesPayrollDetails) };
}

const findAuditor = ({ db }: Tx, { companyId }: Standing, personId: string) =>
  db
    .selectFrom('auditors')
    .selectAll()
    .where((eb) => eb.and({ companyId, personId }))
    .executeTakeFirst();

export const auditors = {
  list: signedIn.auditors.list.handler(async ({ input: { companyId }, context: { service, db, viewer } }) => {
    standingIn(viewer, companyId, 'admin');
    const timeZone = await companyTimeZone(db, companyId);
    const rows = selectAuditors(db).where('auditors.companyId', '=', companyId).orderBy('endsAt', 'desc');
    return {
      auditors: (await rows.execute()).map((row) => {
        const accepted = row.acceptedAt !== null;
        const status = row.endsAt <= service.now() ? 'ended' : accepted ? 'active' : 'invited';
        const lastDate = lastDateOf(row.endsAt, timeZone);
        return { ...row, ...sightOf(row), id: row.personId, accepted, status, lastDate } as const;
      }),
    };
  }),

  invite: signedIn.auditors.invite.handler(({ input: { companyId, email, name, lastDate, ...granted }, context }) => {
    const { service, viewer } = context;
    const inviteToken = service.credentials.newSecret();
    return writeAsAdmin(context, companyId, async (tx, by) => {
      const personId = await personInvitedAs(tx, companyId, { email, name });
      await refuseIfMember(tx, personId);
      const known = await findAuditor(tx, by, personId);
      if (known?.acceptedAt && known.endsAt > tx.now) throw auditorProblem('ALREADY_AUDITOR');

      const terms = { ...granted, endsAt: await endOf(tx, companyId, lastDate) };
      const linkExpiresAt = tx.now + INVITE_LIFETIME;
      const link = { tokenHash: service.credentials.digest(inviteToken), linkExpiresAt, acceptedAt: null };
      const columns = { ...(await checkedColumns(tx, companyId, terms)), ...link };
      await tx.db
        .insertInto('auditors')
        .values({ personId, companyId, ...columns })
        .onConflict((conflict) => conflict.column('personId').doUpdateSet(columns))
        .execute();
      await audit(tx, { by, action: 'auditor.invited', subjectId: personId, data: terms });
      return {
        id: personId,
        inviteToken,
        url: linkTo(service, 'invite', inviteToken),
        expiresAt: Math.min(linkExpiresAt, terms.endsAt),
        mailed: await queueLetter(service, tx, { kind: 'invitation', email, inviteToken, inviterId: viewer.userId }),
      };
    });
  }),

  change: signedIn.auditors.change.handler(({ input: { companyId, id, lastDate, ...granted }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const known = await findAuditor(tx, by, id);
      if (!known) throw problem('NOT_FOUND');
      await refuseIfMember(tx, id);
      const before = sightOf(known);
      const { branchId = known.branchId, seesCoordinates = before.seesCoordinates } = granted;
      const { seesPayrollDetails = before.seesPayrollDetails } = granted;
      const endsAt = lastDate ? await endOf(tx, companyId, lastDate) : known.endsAt;
      const terms = { branchId, seesCoordinates, seesPayrollDetails, endsAt };
      const columns = await checkedColumns(tx, companyId, terms);
      await tx.db.updateTable('auditors').set(columns).where('personId', '=', id).execute();
      await audit(tx, { by, action: 'auditor.changed', subjectId: id, data: terms });
      tx.emit({ type: 'roster', companyId });
      return DONE;
    }),
  ),

  end: signedIn.auditors.end.handler(({ input: { companyId, id }, context }) =>
    writeAsAdmin(context, companyId, async (tx, by) => {
      const known = await findAuditor(tx, by, id);
      if (!known) throw problem('NOT_FOUND');
      if (known.endsAt <= tx.now) return DONE;
      const ended = { endsAt: tx.now, ...NO_LINK };
      await tx.db.updateTable('auditors').set(ended).where('personId', '=', id).execute();
      await audit(tx, { by, action: 'auditor.ended', subjectId: id });
      // Open hubs check their reader at once.
      tx.emit({ type: 'roster', companyId });
      return DONE;
    }),
  ),
};
