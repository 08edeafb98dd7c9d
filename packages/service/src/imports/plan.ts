import type { ImportPreview } from '@timekeeping/contract';
import type { Instant } from '@timekeeping/rules';
import { membersInScope } from '../access/reach.ts';
import { type Standing, standingIn } from '../access/standing.ts';
import { ownMemberships, selectAccounts } from '../access/viewer.ts';
import { companyRules } from '../companies/rules.ts';
import { fromJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import { needed } from '../ports.ts';
import type { TaskContext } from '../tasks.ts';
import { type Draft, newDraft } from './draft.ts';
import { lowestRoleFor, mayImportFor } from './permission.ts';
import { planMembers } from './plan-members.ts';
import { planPunches } from './plan-punches.ts';
import { planShifts } from './plan-shifts.ts';
import type { AtLine, Reading } from './reader.ts';
import type { ImportRow } from './tables.ts';

const PROBLEMS_TOLD = 200;
const HEADINGS_TOLD = 200;

/** As the person stands now, which may be later than their request. */
async function standingOf(db: Db, { companyId, requestedBy, kind }: ImportRow): Promise<Standing> {
  const memberships = ownMemberships(await selectAccounts(db).where('people.id', '=', requestedBy).execute());
  return standingIn({ userId: '', sessionId: '', isOperator: false, memberships }, companyId, lowestRoleFor(kind));
}

/** Each member's rows. Whoever is out of scope is told of as whoever is unknown. */
async function* byMember<Row extends AtLine<{ member: string }>>(
  { db, standing, job, draft }: { db: Db; standing: Standing; job: ImportRow; draft: Draft },
  rows: Row[],
) {
  const members = new Map<string | null, Member>();
  const inBranch = membersInScope(db, standing).where('memberships.branchId', '=', job.branchId);
  for (const member of await inBranch.select('people.employeeNumber').execute()) {
    members.set(member.employeeNumber, member).set(member.email, member);
  }
  const groups = new Map<Member, Row[]>();
  for (const row of rows) {
    const member = members.get(row.member);
    if (!member) draft.refuse([row], `“${row.member}” is not among the members whom you manage at this branch.`);
    else if (!groups.get(member)?.push(row)) groups.set(member, [row]);
  }
  for (const [member, own] of groups) {
    if (await mayImportFor(db, standing, job.kind, member)) yield [member, own] as const;
    else if (member.personId !== standing.personId) draft.refuse(own, `${member.name} has a higher role than yours.`);
    else if (job.kind === 'shifts') draft.refuse(own, 'You do not plan your own shifts at this branch.');
    else draft.refuse(own, 'Nobody imports their own punches. Ask another manager to import these.');
  }
}

/** Reads the uploaded file, and compares it with what is stored. */
export async function planImport(
  { db, files, readImportFile }: TaskContext,
  { job, now }: { job: ImportRow; now: Instant },
) {
  const standing = await standingOf(db, job);
  const rules = await companyRules(db, job.companyId);
  const file = await files.open(job.id, { name: job.fileName, type: '' });
  if (!file) throw new Error(`The file of import ${job.id} is gone`);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const choices = { ...fromJson(job.choices), timeZone: rules.get(job.branchId).timeZone };
  const read = needed(readImportFile);

  async function planned<Row>(reading: Reading<Row>, plan: (draft: Draft, rows: AtLine<Row>[]) => Promise<void>) {
    const draft = newDraft(reading.problems);
    await plan(draft, reading.rows);
    const { problems, newCount, batches, ...more } = draft.finish();
    const preview: ImportPreview = {
      ...more,
      problems: problems.slice(0, PROBLEMS_TOLD),
      problemCount: problems.length,
      layout: {
        ...reading.layout,
        headings: reading.layout.headings.slice(0, HEADINGS_TOLD).map((text) => text.slice(0, 80)),
      },
    };
    return { preview, newCount, batches: job.status === 'importing' ? batches : [] };
  }

  if (job.kind === 'members') {
    return planned(await read('members', bytes, choices), (draft, rows) => planMembers(db, draft, job, rows));
  }
  if (job.kind === 'shifts') {
    return planned(await read('shifts', bytes, choices), async (draft, rows) => {
      for await (const [member, own] of byMember({ db, standing, job, draft }, rows)) {
        await planShifts({ db, draft, rules }, member, own);
      }
    });
  }
  return planned(await read('punches', bytes, choices), async (draft, rows) => {
    for await (const [member, own] of byMember({ db, standing, job, draft }, rows)) {
      await planPunches({ db, draft, rules, now }, member, own);
    }
  });
}
