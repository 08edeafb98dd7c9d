import { fill, privacyProblem } from '@timekeeping/contract';
import { sql } from 'kysely';
import type { Standing } from '../access/standing.ts';
import type { PersonKey } from '../days/timesheet.ts';
import { removeExport } from '../exports/jobs.ts';
import { selectMembers } from '../members/member.ts';
import { setIdentity } from '../members/people.ts';
import { refuseIfNoAdminLeft, unseat } from '../members/seats.ts';
import type { Service } from '../ports.ts';
import { wordsOfCompany } from '../words/stored.ts';
import type { Tx } from '../write.ts';
import { sweepAccount, sweepPerson } from './sweep.ts';

/** The end of an id is random, so it says nothing of the person, and still tells two erased people apart. */
const pseudonymOf = async ({ db }: Tx, companyId: string, id: string) =>
  fill((await wordsOfCompany(db, companyId)).names.formerMember, { id: id.slice(-6).toUpperCase() });

/** Their keys are words, among which is the address that was tried. */
const forgetFailedAttempts = (tx: Tx, email: string) =>
  tx.db
    .deleteFrom('failed_attempts')
    .where(sql<boolean>`replace(' ' || "key" || ' ', ${` ${email} `}, '') != ' ' || "key" || ' '`)
    .execute();

/** The operator keeps the account that runs the server, and anyone keeps one that another company knows them by. */
async function eraseAccountUnlessNeeded(tx: Tx, userId: string): Promise<void> {
  // The update locks the row, so that of two companies that erase at once, the second sees what the first did.
  const user = await tx.db
    .updateTable('users')
    .set((eb) => ({ isOperator: eb.ref('isOperator') }))
    .where('id', '=', userId)
    .returning(['email', 'isOperator'])
    .executeTakeFirstOrThrow();
  const elsewhere = await tx.db.selectFrom('people').select('id').where('userId', '=', userId).executeTakeFirst();
  if (user.isOperator || elsewhere) return;

  await sweepAccount(tx, userId);
  await forgetFailedAttempts(tx, user.email);
  // The row stays, as a company may name it as its founder. With a space in it, this is an address that nobody can give.
  const nobody = { email: `erased ${userId}`, displayName: '', passwordHash: null };
  await tx.db.updateTable('users').set(nobody).where('id', '=', userId).execute();
}

/** What takes effect with the decision: memberships, name and account. The caller has locked the company. */
export async function beginErasure(tx: Tx, by: Standing, personId: string): Promise<void> {
  await tx.lock('person', personId);
  const seats = await selectMembers(tx.db)
    .leftJoin('statuses', 'statuses.membershipId', 'memberships.id')
    .select('statuses.state')
    .where('memberships.personId', '=', personId)
    .execute();
  // With no account they could not clock out, and the shift would go unpaid.
  if (seats.some(({ status, state }) => status === 'active' && state && state !== 'off')) {
    throw privacyProblem('STILL_ON_SHIFT');
  }
  for (const seat of seats) if (seat.status !== 'removed') await unseat(tx, by, seat);
  await refuseIfNoAdminLeft(tx, by.companyId);

  const { userId, email } = seats[0] ?? {};
  await setIdentity(tx, personId, { name: await pseudonymOf(tx, by.companyId, personId), email: null });
  await tx.db.updateTable('people').set({ userId: null }).where('id', '=', personId).execute();
  if (userId) await eraseAccountUnlessNeeded(tx, userId);
  // An address that has an account keeps its count, or an erasure would buy more guesses at that account's password.
  if (email && !(await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())) {
    await forgetFailedAttempts(tx, email);
  }
  tx.emit({ type: 'roster', companyId: by.companyId });
  tx.emit({ type: 'work', job: 'erasures' });
}

/**
 * Any file can name the person, as a worker or as whoever corrected a day, so all of the company's go. False while
 * one is being written, perhaps from the data as it was.
 */
async function removeExports(service: Service, companyId: string): Promise<boolean> {
  const begun = await service.store.db
    .selectFrom('exports')
    .select(['id', 'status'])
    .where('companyId', '=', companyId)
    .where('tries', '>', 0)
    .execute();
  for (const { id } of begun.filter(({ status }) => status !== 'queued')) await removeExport(service, id);
  return begun.every(({ status }) => status !== 'queued');
}

/** The rest of an erasure. False if it has to be called again. */
export async function finishErasure(service: Service, person: PersonKey): Promise<boolean> {
  await sweepPerson(service, person, 'erase');
  return (await removeExports(service, person.companyId)) && service.store.scrub();
}
