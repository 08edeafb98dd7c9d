import { problem, workJobProblem } from '@timekeeping/contract';
import { derive, type Instant, type JobSwitch, MAX_STINT_MS, type Timesheet } from '@timekeeping/rules';
import { reachMember } from '../access/reach.ts';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { switchRecord } from '../audit/person-records.ts';
import { partOfCompany } from '../companies/parts.ts';
import { mayCorrect, mayReview } from '../corrections/permission.ts';
import { rederive } from '../days/rederive.ts';
import { loadTimesheet, type PersonKey } from '../days/timesheet.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import { DONE, signedIn } from '../procedure.ts';
import { membershipFor } from '../punches/upload.ts';
import { type Tx, write } from '../write.ts';

/** False where the id is already taken. */
async function storeSwitch(tx: Tx, by: AuditEntry['by'] & PersonKey, { personId }: PersonKey, row: JobSwitch) {
  const stored = await tx.db
    .insertInto('job_switches')
    .values({ ...row, companyId: by.companyId, personId, madeBy: by.personId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!stored) return false;
  const { id, at, jobId } = row;
  const records = [switchRecord(stored)];
  await audit(tx, { by, action: 'job.switched', subjectId: id, personId, data: { at, jobId }, records });
  return true;
}

/** The part of a stint that holds an instant, and the date that it is shown under. */
function partAt(timesheet: Timesheet, branchId: string, at: Instant) {
  const stints = derive(timesheet).days.flatMap((day) => day.stints.map((stint) => ({ day, ...stint })));
  const index = stints.sort((a, b) => a.start - b.start).findLastIndex(({ start }) => start <= at);
  const stint = stints[index];
  if (stint?.day.branchId === branchId && at <= timesheet.now) {
    const part = stint.day.jobParts?.findLast(({ inId, start }) => inId === stint.inId && start <= at);
    const next = stints[index + 1]?.start ?? Number.POSITIVE_INFINITY;
    const end = part?.end ?? stint.end ?? Math.min(next, stint.start + MAX_STINT_MS);
    if (at < end) return { date: stint.day.date, start: part?.start ?? stint.start, end, jobId: part?.jobId ?? null };
  }
  throw workJobProblem('NOT_IN_A_STINT');
}

export const switches = {
  switch: signedIn.workJobs.switch.handler(async ({ input, context: { service, viewer } }) => {
    const { id, membershipId, from: at } = input;
    const member = membershipFor(viewer, { membershipId, deviceTime: at });
    if (!member) throw problem('NOT_FOUND');

    const kept = await write(service, async (tx) => {
      await tx.lock('person', member.personId);
      // Capped, so that a choice from a clock set far ahead does not outrank a manager's.
      const chosenAt = Math.min(input.chosenAt ?? at, tx.now);
      const job = await tx.db
        .selectFrom('work_jobs')
        .select('id')
        .where((eb) => eb.and({ companyId: member.companyId, id: input.jobId ?? '' }))
        .where((eb) => eb('branchId', 'is', null).or('branchId', '=', member.branchId))
        .where((eb) => eb('archivedAt', 'is', null).or('archivedAt', '>', chosenAt))
        .executeTakeFirst();
      // A job that cannot be had still ends the one before it, which the person has left.
      const row = { id, at, jobId: job?.id ?? null, chosenAt };
      if (await storeSwitch(tx, member, member, row)) await rederive(tx, member, at);
      return tx.db
        .selectFrom('job_switches')
        .select('jobId')
        .where((eb) => eb.and({ id, personId: member.personId }))
        .executeTakeFirst();
    });
    if (!kept) throw problem('NOT_PERMITTED');
    if (kept.jobId === null && input.jobId !== null) throw workJobProblem('JOB_CLOSED');
    return DONE;
  }),

  assign: signedIn.workJobs.assign.handler(async ({ input, context: { service, db, viewer } }) => {
    const { from, jobId } = input;
    const reach = await reachMember(db, viewer, input.membershipId);
    if (!(await (reach.own ? mayReview : mayCorrect)(db, reach))) throw problem('NOT_PERMITTED');
    const { member, standing } = reach;

    return write(service, async (tx) => {
      await tx.lock('person', member.personId);
      if (jobId !== null) await partOfCompany(tx.db, 'work_jobs', { companyId: member.companyId, id: jobId });
      const timesheet = await loadTimesheet(tx.db, member, from, tx.now);
      const part = partAt(timesheet, member.branchId, from);
      await refuseIfLocked(tx.db, member.companyId, { from: part.date, to: part.date });

      // Nothing is ever taken away, so each switch within the part is outranked by a newer one at its instant.
      const earlier = (timesheet.jobSwitches ?? []).filter(({ at }) => part.start <= at && at < part.end);
      const chosenAt = earlier.reduce((latest, row) => Math.max(latest, row.chosenAt + 1), tx.now);
      const jobAt = new Map([[part.start, part.jobId]]).set(from, jobId);
      for (const { at } of earlier) if (at > from) jobAt.set(at, jobId);
      for (const [at, job] of jobAt) {
        await storeSwitch(tx, standing, member, { id: tx.newId(), at, jobId: job, chosenAt });
      }
      await rederive(tx, member, part.start);
      return DONE;
    });
  }),
};
