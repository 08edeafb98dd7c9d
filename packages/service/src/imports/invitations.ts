import { linkTo } from '../accounts/links.ts';
import { storeInvite } from '../members/invites.ts';
import { findMember } from '../members/member.ts';
import type { Service } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import type { Tx } from '../write.ts';
import { reachImport } from './permission.ts';
import { peopleOf } from './step.ts';
import type { ImportRow } from './tables.ts';

const CARDS_AT_ONCE = 500;

/** Made with the server's key and not stored, so that cards can be printed again and carry the link that was mailed. */
const tokenFor = ({ credentials }: Service, job: ImportRow, membershipId: string) =>
  credentials.nextSecret(`invitation ${job.id} ${membershipId}`);

export async function inviteImported(
  service: Service,
  tx: Tx,
  job: ImportRow,
  membershipId: string,
  inviterId: string,
) {
  const member = await findMember(tx.db, membershipId);
  if (member?.status !== 'invited') return;
  await storeInvite(service, tx, member, { inviteToken: tokenFor(service, job, membershipId), inviterId });
}

export const invitations = signedIn.imports.invitations.handler(async ({ input, context: { service, db, viewer } }) => {
  const { job } = await reachImport(db, viewer, input.id);
  const invited = await peopleOf({ db }, job)
    .innerJoin('invites', 'invites.membershipId', 'imported.membershipId')
    .innerJoin('people', 'people.id', 'imported.personId')
    .select(['imported.personId', 'imported.membershipId', 'people.name', 'people.email', 'tokenHash', 'expiresAt'])
    .where('imported.personId', '>', input.after ?? '')
    .where('expiresAt', '>', service.now())
    .orderBy('imported.personId')
    .limit(CARDS_AT_ONCE)
    .execute();
  return {
    invitations: invited.flatMap(({ membershipId, name, email, tokenHash, expiresAt }) => {
      const token = tokenFor(service, job, membershipId);
      const isStillOurs = service.credentials.digest(token) === tokenHash;
      return isStillOurs && email ? { name, email, expiresAt, url: linkTo(service, 'invite', token) } : [];
    }),
    next: invited[CARDS_AT_ONCE - 1]?.personId ?? null,
  };
});
