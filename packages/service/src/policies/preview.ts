import type { Period } from '@timekeeping/rules';
import { addDays, type Day, derive, type Instant, instantOf, type Rulebook } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import { loadTimesheet } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { TaskContext } from '../tasks.ts';
import { layerPolicies, type PolicyChange, policyChangesOf } from './layers.ts';

interface PreviewRequest extends Omit<PolicyChange, 'effectiveFrom'> {
  companyId: string;
  month: Period;
  now: Instant;
}

/** The stored policy decides how far back a timesheet is loaded, and a new weekly rule may look two weeks further. */
const LEAD_IN_DAYS = 15;

/** The rules as if the fields had held for the whole month, also past any change that was made during it. */
async function rulebookWith(db: Db, { companyId, branchId, fields, month }: PreviewRequest): Promise<Rulebook> {
  const stored = await policyChangesOf(db, companyId);
  const changes = [
    ...stored.filter(({ effectiveFrom }) => effectiveFrom < month.from),
    { branchId, effectiveFrom: month.from, fields },
    ...stored
      .filter(({ effectiveFrom }) => effectiveFrom >= month.from)
      .map((change) =>
        change.branchId === branchId ? { ...change, fields: { ...change.fields, ...fields } } : change,
      ),
  ];
  const branches = [...(await companyRules(db, companyId))];
  return new Map(branches.map(([id, { timeZone }]) => [id, { timeZone, policies: layerPolicies(changes, id) }]));
}

function peopleOf(db: Db, { companyId, branchId }: PreviewRequest) {
  let members = db.selectFrom('memberships').select('personId').where('companyId', '=', companyId);
  if (branchId) members = members.where('branchId', '=', branchId);
  return db
    .selectFrom('people')
    .select(['id as personId', 'name'])
    .where('id', 'in', members)
    .orderBy('searchKey')
    .execute();
}

function figuresOf(days: readonly Day[]) {
  const sum = (of: (day: Day) => number) => days.reduce((total, day) => total + of(day), 0);
  return {
    regularMin: sum((day) => day.regularMin),
    overtimeMin: sum((day) => day.overtimeMin),
    doubleTimeMin: sum((day) => day.doubleTimeMin),
    lateDays: days.filter(({ flags }) => flags.includes('late')).length,
  };
}

/** Derives each person's month from their stored punches, under the stored policy and under the changed one. */
export async function previewPolicy({ db }: TaskContext, request: PreviewRequest) {
  const { companyId, month, now } = request;
  const rulebook = await rulebookWith(db, request);
  const since = instantOf(addDays(month.from, -LEAD_IN_DAYS), '00:00', 'UTC');
  const inMonth = ({ date }: Day) => date >= month.from && date <= month.to;

  const people = [];
  for (const { personId, name } of await peopleOf(db, request)) {
    const timesheet = await loadTimesheet(db, { companyId, personId }, since, now);
    const before = derive(timesheet, month.from).days.filter(inMonth);
    const after = derive({ ...timesheet, rulebook }, month.from).days.filter(inMonth);
    if (before.length + after.length > 0)
      people.push({ personId, name, before: figuresOf(before), after: figuresOf(after) });
  }
  return people;
}
