import { accountProblem } from '@timekeeping/contract';
import { DAY, type Instant } from '@timekeeping/rules';
import type { Db } from '../db/database.ts';
import { unlessStorageFull } from '../db/outages.ts';
import type { Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import type { AccountTables } from './tables.ts';

type Link = AccountTables['account_links'];

const LIFETIMES = { setup: 7 * DAY, reset: DAY };

/** The secret is in the fragment, which browsers send to no server, proxy or referrer. */
export const linkTo = (service: Service, page: Link['kind'] | 'invite' | 'deletion', secret: string) =>
  `${service.settings.publicUrl}/${page}#token=${secret}`;

export async function issueLink(service: Service, tx: Tx, link: Omit<Link, 'tokenHash' | 'expiresAt'>) {
  const secret = service.credentials.newSecret();
  const expiresAt = tx.now + LIFETIMES[link.kind];
  if (link.userId) await tx.db.deleteFrom('account_links').where('userId', '=', link.userId).execute();
  await tx.db
    .insertInto('account_links')
    .values({ ...link, tokenHash: service.credentials.digest(secret), expiresAt })
    .execute();
  return { secret, url: linkTo(service, link.kind, secret), expiresAt };
}

export async function liveLink(db: Db, kind: Link['kind'], tokenHash: string, now: Instant): Promise<Link> {
  const link = await db
    .selectFrom('account_links')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('kind', '=', kind)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) throw accountProblem('LINK_EXPIRED');
  return link;
}

/** Uses up a link along with all others for the same purpose. Of two callers at once, one fails. */
export async function useUpLink(tx: Tx, { kind, userId, tokenHash }: Link): Promise<void> {
  const used = await tx.db
    .deleteFrom('account_links')
    .where('kind', '=', kind)
    .where('userId', userId ? '=' : 'is', userId)
    .returning('tokenHash')
    .execute();
  if (!used.some((link) => link.tokenHash === tokenHash)) throw accountProblem('LINK_EXPIRED');
}

export async function isFirstRun(db: Db): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('isOperator', '=', 1).limit(1).executeTakeFirst());
}

/** The link that makes the operator's account, or none once there is one. A full disk must not stop the start. */
export async function firstRunLink(service: Service) {
  // Even an empty write would fail on a full disk, if it shared its commit with the first punches to arrive.
  if (!(await isFirstRun(service.store.db))) return null;
  return write(service, async (tx) =>
    (await isFirstRun(tx.db)) ? issueLink(service, tx, { kind: 'setup', userId: null, issuedInCompanyId: null }) : null,
  ).catch(unlessStorageFull);
}
