import { importProblem, problem } from '@timekeeping/contract';
import { MAX_STINT_MS } from '@timekeeping/rules';
import type { Standing } from '../access/standing.ts';
import { audit } from '../audit/audit.ts';
import { importRecord } from '../audit/company-records.ts';
import { deleted } from '../audit/records.ts';
import type { Db } from '../db/database.ts';
import { selectMembers } from '../members/member.ts';
import type { Tx } from '../write.ts';
import { mayImportFor } from './permission.ts';
import { meetsLock, unsettle } from './publish.ts';
import { PUNCH_COUNTS } from './published.ts';
import { peopleOf } from './step.ts';
import type { ImportRow } from './tables.ts';

/** Undoing needs the scope that importing would need now. */
export async function refuseIfBeyondScope(db: Db, standing: Standing, job: ImportRow) {
  if (job.kind === 'members') return;
  const members = selectMembers(db).where('memberships.id', 'in', peopleOf({ db }, job).select('membershipId'));
  for (const member of await members.execute()) {
    if (!(await mayImportFor(db, standing, job.kind, member))) throw problem('NOT_PERMITTED');
  }
}

async function refuseIfWorkedOn(tx: Tx, job: ImportRow) {
  const anyone = peopleOf(tx, job).select('imported.personId').limit(1);
  const corrected = anyone
    .innerJoin('corrections', 'corrections.membershipId', 'imported.membershipId')
    .whereRef('corrections.date', '>=', 'imported.from')
    .whereRef('corrections.date', '<=', 'imported.to')
    .where('corrections.status', 'in', ['pending', 'approved'])
    .where('corrections.requestedAt', '>=', job.publishedAt);
  if (await corrected.executeTakeFirst()) throw importProblem('UNDO_CORRECTED');

  const continued = anyone
    .innerJoin('punches', 'punches.personId', 'imported.personId')
    .whereRef('punches.deviceTime', '>', 'imported.openAt')
    .where((eb) => eb('punches.deviceTime', '<=', eb('imported.openAt', '+', MAX_STINT_MS)))
    .where('punches.serverTime', '>=', job.publishedAt)
    .where(PUNCH_COUNTS);
  if (await continued.executeTakeFirst()) throw importProblem('UNDO_CONTINUED');
}

/** The people stay as removed members, since the audit trail names them. Their address and number are free again. */
async function withdrawMembers(tx: Tx, job: ImportRow) {
  const inUse = peopleOf(tx, job)
    .innerJoin('people', 'people.id', 'imported.personId')
    .select('people.id')
    .where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('people.userId', 'is not', null),
        exists(selectFrom('punches').select('id').whereRef('personId', '=', 'people.id').where(PUNCH_COUNTS)),
        exists(selectFrom('shifts').select('id').whereRef('personId', '=', 'people.id')),
        exists(selectFrom('leave_days').select('date').whereRef('personId', '=', 'people.id')),
        exists(selectFrom('contract_hours').select('personId').whereRef('personId', '=', 'people.id')),
        exists(
          selectFrom('memberships')
            .select('id')
            .whereRef('personId', '=', 'people.id')
            .whereRef('id', '!=', 'imported.membershipId'),
        ),
      ]),
    );
  if (await inUse.limit(1).executeTakeFirst()) throw importProblem('UNDO_IN_USE');

  const membershipIds = peopleOf(tx, job).select('membershipId');
  await tx.db.deleteFrom('invites').where('membershipId', 'in', membershipIds).execute();
  await tx.db.updateTable('memberships').set({ status: 'removed' }).where('id', 'in', membershipIds).execute();
  await tx.db
    .updateTable('people')
    // The search key is the name, a tab and the address.
    .set((eb) => ({
      email: null,
      employeeNumber: null,
      searchKey: eb.fn<string>('replace', ['searchKey', eb.fn.coalesce('email', eb.val('')), eb.val('')]),
    }))
    .where('id', 'in', peopleOf(tx, job).select('personId'))
    .execute();
}

/** Takes all of an import back at once, in the transaction that unpublishes it. Call it with the company locked. */
export async function withdraw(tx: Tx, by: Standing, job: ImportRow) {
  await tx.lock('people of company', job.companyId);
  if (await meetsLock(tx, job, job.publishedAt ?? 0)) throw importProblem('UNDO_LOCKED');
  if (job.kind === 'punches') await refuseIfWorkedOn(tx, job);
  if (job.kind === 'members') await withdrawMembers(tx, job);
  await unsettle(tx, job);
  await audit(tx, {
    by,
    action: 'import.undone',
    subjectId: job.id,
    data: { kind: job.kind, count: job.newCount },
    records: [deleted(importRecord(job))],
  });
}
