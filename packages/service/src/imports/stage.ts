import { audit } from '../audit/audit.ts';
import { punchChange, punchRecord, shiftRecord } from '../audit/person-records.ts';
import { deleted, type RecordChange } from '../audit/records.ts';
import { companyRules } from '../companies/rules.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Database } from '../db/database.ts';
import { findMember, type Member } from '../members/member.ts';
import { identityColumns } from '../members/people.ts';
import type { Service } from '../ports.ts';
import { fitShifts } from '../shifts/fit.ts';
import type { Tx } from '../write.ts';
import { BATCH_ROWS, type NewMember, type NewPunch, type NewShift, type Part } from './draft.ts';
import { actorOf, peopleOf, step } from './step.ts';
import type { ImportRow } from './tables.ts';

/** Staged people are `settled` until they are published, since nothing has changed for them. */
const keysOf = ({ id, companyId }: ImportRow) => ({ importId: id, companyId });

async function stageMembers(tx: Tx, job: ImportRow, members: NewMember[]) {
  const rows = members.map((member) => ({
    ...keysOf(job),
    ...identityColumns(member),
    employeeNumber: member.employeeNumber,
    personId: tx.newId(),
    membershipId: tx.newId(),
    count: 1,
    settled: 1 as const,
  }));
  await tx.db.insertInto('import_people').values(rows).execute();
}

async function notePeople(tx: Tx, job: ImportRow, parts: Part<unknown>[]) {
  // Each one's chain gets an entry. Whoever holds several people takes them in this order, so no two wait for each other.
  for (const personId of parts.map((part) => part.personId).sort()) await tx.lock('person', personId);
  const rows = parts.flatMap(({ summary }) => (summary ? { ...keysOf(job), ...summary, settled: 1 as const } : []));
  if (rows.length > 0) await tx.db.insertInto('import_people').values(rows).execute();
}

/** The rows go on the chain as they are written, since a lock can take them in as soon as they are published. */
const auditRows = (tx: Tx, job: ImportRow, personId: string, action: 'staged' | 'cleared', records: RecordChange[]) =>
  audit(tx, {
    by: actorOf(job),
    action: `import.${action}`,
    subjectId: job.id,
    personId,
    data: { kind: job.kind, count: records.length },
    records,
  });

/** `fitShifts` sees staged shifts, so from here on nobody can plan another shift in their time. */
async function stageShifts(tx: Tx, job: ImportRow, parts: Part<NewShift>[]) {
  await tx.lock('company', job.companyId);
  await notePeople(tx, job, parts);
  const rules = await companyRules(tx.db, job.companyId);
  for (const { personId, membershipId, rows } of parts) {
    const shifts = rows.map(({ date, startLocal, endLocal, breakMin }) => ({
      id: tx.newId(),
      date,
      startLocal,
      endLocal,
      breakMin,
    }));
    const member = (await findMember(tx.db, membershipId)) as Member;
    const { misfits } = await fitShifts(tx.db, rules, member, shifts);
    if (misfits.length > 0) throw new Error(`The schedule changed during import ${job.id}`);
    const keys = { ...keysOf(job), personId, membershipId, updatedBy: job.requestedBy, updatedAt: tx.now };
    await tx.db
      .insertInto('shifts')
      .values(shifts.map((shift) => ({ ...shift, ...keys })))
      .execute();
    const records = shifts.map((shift) => shiftRecord({ ...shift, branchId: member.branchId, importId: job.id }));
    await auditRows(tx, job, personId, 'staged', records);
  }
}

const PLAIN = { source: 'import', restart: 0, hasFix: 0, mocked: 0, geofenceResult: 'none', afterRemoval: 0 } as const;

async function stagePunches(tx: Tx, job: ImportRow, parts: Part<NewPunch>[]) {
  await notePeople(tx, job, parts);
  const origin = { ...keysOf(job), ...PLAIN, madeBy: job.requestedBy, serverTime: tx.now };
  for (const { personId, membershipId, rows } of parts) {
    const keys = { personId, membershipId, ...origin };
    const punches = rows.map(({ type, time }) => ({ id: tx.newId(), type, deviceTime: time, ...keys }));
    await tx.db.insertInto('punches').values(punches).execute();
    const { branchId } = (await findMember(tx.db, membershipId)) as Member;
    const records = punches.map((punch) => punchRecord({ ...punch, branchId }));
    await auditRows(tx, job, personId, 'staged', records);
  }
}

const STAGE = { members: stageMembers, shifts: stageShifts, punches: stagePunches };

/** Writes the rows where no read finds them. It is the first half of the progress. */
export async function stage(service: Service, job: ImportRow, batches: string[]) {
  for (const [index, batch] of batches.entries()) {
    const percentDone = Math.floor((50 * index) / batches.length);
    await step(service, job, { percentDone }, (tx) => STAGE[job.kind](tx, job, JSON.parse(batch)));
  }
}

/** Deletes a person's punches or shifts of an import that is not published. */
export async function deleteRowsOf(service: Service, job: ImportRow, personId: string) {
  if (job.kind === 'members') return;
  const table = job.kind;
  const staged = service.store.db
    .selectFrom(table)
    .select('id')
    .where('personId', '=', personId)
    .where('importId', '=', job.id);
  for (const ids of chunksOf(
    (await staged.execute()).map(({ id }) => id),
    BATCH_ROWS,
  )) {
    await step(service, job, {}, async (tx) => {
      await tx.lock('person', personId);
      // A shift that has been edited meanwhile is no longer the import's.
      const removal = tx.db.deleteFrom(table).where('id', 'in', ids).where('importId', '=', job.id);
      const rows = (await removal.returningAll().execute()) as (Database['punches'] | Database['shifts'])[];
      const records = rows.map((row) =>
        'deviceTime' in row ? punchChange(row, {}) : shiftRecord({ ...row, branchId: '' }),
      );
      await auditRows(tx, job, personId, 'cleared', records.map(deleted));
    });
  }
}

/** Clears away what a run staged before it failed or was cut off. */
export async function unstage(service: Service, job: ImportRow) {
  const people = await peopleOf(service.store, job).select('personId').execute();
  for (const ids of chunksOf(
    people.map(({ personId }) => personId),
    BATCH_ROWS,
  )) {
    for (const personId of ids) await deleteRowsOf(service, job, personId);
    await step(service, job, {}, (tx) =>
      tx.db.deleteFrom('import_people').where('importId', '=', job.id).where('personId', 'in', ids).execute(),
    );
  }
}
