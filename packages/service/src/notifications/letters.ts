import { DAY, HOUR } from '@timekeeping/rules';
import { countRequest } from '../accounts/attempts.ts';
import { linkTo } from '../accounts/links.ts';
import { invitedAuditor } from '../auditors/invitation.ts';
import type { Db } from '../db/database.ts';
import { needed, type Service } from '../ports.ts';
import { DONE, open } from '../procedure.ts';
import { type Tx, write } from '../write.ts';
import { isWorthRetrying, LEASE, type Message, reportFailures, retryDelay } from './couriers.ts';
import { invitationMail, resetMail } from './messages.ts';
import { sealValue, unsealValue } from './sealed.ts';

type Invitation = { kind: 'invitation'; email: string; inviteToken: string; inviterId: string };
type Reset = { kind: 'reset'; email: string };
type Letter = Invitation | Reset;

const TRIED_FOR = { invitation: 3 * DAY, reset: HOUR };
const RESET_LIFETIME = HOUR;

/** Queues a letter where the server sends mail, and says whether it does. */
export async function queueLetter(service: Service, tx: Tx, letter: Letter): Promise<boolean> {
  if (!service.couriers?.email) return false;
  const id = tx.newId();
  const times = { dueAt: tx.now, expiresAt: tx.now + TRIED_FOR[letter.kind] };
  await tx.db
    .insertInto('letters')
    .values({ id, sealed: sealValue(service, letter, id), tries: 0, ...times })
    .execute();
  return true;
}

/** It never looks for the account, so neither its answer nor its timing can tell of one. */
export const mailReset = open.notifications.mailReset.handler(async ({ input: { email }, context }) => {
  const { service, address } = context;
  needed(service.couriers?.email);
  const limits = { [`reset for ${service.credentials.digest(email)}`]: 3, [`reset from ${address}`]: 50 };
  await write(service, async (tx) => {
    await countRequest(tx, limits);
    await queueLetter(service, tx, { kind: 'reset', email });
  });
  return DONE;
});

const selectUser = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('user_languages', 'user_languages.userId', 'users.id')
    .select(['users.id', 'users.displayName', 'user_languages.language']);

/** Nothing for an invitation that has since been accepted, replaced or withdrawn. */
async function writeInvitation(service: Service, { inviteToken, inviterId }: Invitation) {
  const { db } = service.store;
  const tokenHash = service.credentials.digest(inviteToken);
  const company = await db
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .select('companies.name')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const inviter = await selectUser(db).where('users.id', '=', inviterId).executeTakeFirst();
  const name = company?.name ?? (await invitedAuditor(db, tokenHash, service.now()))?.companyName;
  if (!name || !inviter) return undefined;
  return invitationMail(
    inviter,
    company ? 'invitation' : 'auditorInvitation',
    name,
    linkTo(service, 'invite', inviteToken),
  );
}

/** Anyone can ask for one, so it leaves the account's other links alone, and gives no password where there was none. */
async function writeReset(service: Service, { email }: Reset) {
  const user = await selectUser(service.store.db)
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!user) return undefined;
  const secret = service.credentials.newSecret();
  const link = { kind: 'reset', userId: user.id, tokenHash: service.credentials.digest(secret) } as const;
  await write(service, ({ db, now }) =>
    db
      .insertInto('account_links')
      .values({ ...link, expiresAt: now + RESET_LIFETIME })
      .execute(),
  );
  return resetMail(user.language, linkTo(service, 'reset', secret));
}

async function messageOf(service: Service, letter: Letter | null): Promise<Message | undefined> {
  if (!letter) return undefined;
  const words = await (letter.kind === 'reset' ? writeReset(service, letter) : writeInvitation(service, letter));
  return words && { to: { address: letter.email }, ...words };
}

export async function mailLetters(service: Service): Promise<void> {
  const courier = needed(service.couriers?.email);
  const due = (db: Db) =>
    db.selectFrom('letters').select('id').where('dueAt', '<=', service.now()).where('expiresAt', '>', service.now());
  if (!(await due(service.store.db).limit(1).executeTakeFirst())) return;
  const claimed = await write(service, ({ db, now }) =>
    db
      .updateTable('letters')
      .set((eb) => ({ dueAt: now + LEASE, tries: eb('tries', '+', 1) }))
      // A reset, which somebody is waiting for, expires first and so passes a long line of invitations.
      .where('id', 'in', due(db).orderBy('expiresAt').limit(courier.batch))
      .where('dueAt', '<=', now)
      .returningAll()
      .execute(),
  );
  const outcomes = await Promise.all(
    claimed.map(async ({ id, sealed, tries }) => {
      const message = await messageOf(service, unsealValue<Letter>(service, sealed, id));
      const sent = message ? await courier.send([message]) : [];
      await write(service, async ({ db, now }) => {
        const retry = db.updateTable('letters').set({ dueAt: now + retryDelay(tries) });
        if (isWorthRetrying(sent[0])) await retry.where('id', '=', id).execute();
        else await db.deleteFrom('letters').where('id', '=', id).execute();
      });
      return sent;
    }),
  );
  reportFailures(outcomes.flat());
}
