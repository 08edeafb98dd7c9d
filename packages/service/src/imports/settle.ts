import { audit } from '../audit/audit.ts';
import { fewAtOnce } from '../days/catch-up.ts';
import { rederive } from '../days/rederive.ts';
import type { Service } from '../ports.ts';
import { inviteImported } from './invitations.ts';
import { deleteRowsOf } from './stage.ts';
import { actorOf, peopleOf, step } from './step.ts';
import type { ImportRow } from './tables.ts';

const MOST_AT_ONCE = 50;

/** The second half: what follows for each person from publishing or undoing. It goes on wherever it was cut off. */
export async function settle(service: Service, job: ImportRow) {
  const { db } = service.store;
  const { kind, companyId } = job;
  const undoing = job.status === 'undoing';
  const inviter = await db
    .selectFrom('people')
    .select('userId')
    .where('id', '=', job.requestedBy)
    .executeTakeFirstOrThrow();
  const unsettled = peopleOf({ db }, job).where('settled', '=', 0);
  const { left } = await unsettled.select((eb) => eb.fn.countAll().as('left')).executeTakeFirstOrThrow();
  const next = unsettled.select(['personId', 'membershipId', 'count', 'since']).orderBy('personId').limit(MOST_AT_ONCE);
  // The entry of the undoing itself names who did it.
  const by = undoing ? { companyId, personId: null } : actorOf(job);

  for (let done = 0, after = ''; ; ) {
    const waiting = await next.where('personId', '>', after).execute();
    if (waiting.length === 0) break;
    const [people = []] = kind === 'members' ? [waiting] : fewAtOnce(waiting, service.now());
    const ids = people.map(({ personId }) => personId);
    after = ids.at(-1) as string;
    done += ids.length;
    // Punches are only ever added, so an undone import's stay in their table, and no longer count.
    if (undoing && kind === 'shifts') for (const personId of ids) await deleteRowsOf(service, job, personId);
    await step(service, job, { percentDone: 50 + Math.floor((49 * done) / Number(left)) }, async (tx) => {
      for (const { personId, membershipId, count } of people) {
        if (kind !== 'members') {
          await tx.lock('person', personId);
          await rederive(tx, { companyId, personId }, tx.now);
        } else if (!undoing) {
          await inviteImported(service, tx, job, membershipId, inviter.userId ?? '');
        }
        const action = undoing ? 'import.withdrawn' : 'import.added';
        await audit(tx, { by, action, subjectId: job.id, personId, data: { kind, membershipId, count } });
      }
      await tx.db
        .updateTable('import_people')
        .set({ settled: 1 })
        .where('importId', '=', job.id)
        .where('personId', 'in', ids)
        .execute();
    });
  }
  await step(service, job, { status: undoing ? 'undone' : 'done', percentDone: 100, dueAt: null });
}
