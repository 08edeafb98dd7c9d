import { addDays, localDate } from '@timekeeping/rules';
import { companyRules } from '../companies/rules.ts';
import type { Db } from '../db/database.ts';
import { leaveTypesOf } from '../leave/setup.ts';
import type { Stored } from './page.ts';

const NAMED = ['people', 'branches', 'sites', 'departments', 'teams', 'work_jobs', 'kiosks', 'api_keys'] as const;

export const subjectOf = ({ action }: Pick<Stored, 'action'>) => action.slice(0, action.indexOf('.'));

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

/** Today's names for any ids of the company. Entries hold none of a person, so the erased stay erased. */
export async function namesOf(db: Db, companyId: string, ids: unknown[]): Promise<Map<unknown, string>> {
  const wanted = ['', ...new Set(ids.filter((id) => typeof id === 'string'))];
  const names = new Map<unknown, string>();
  for (const table of NAMED) {
    // The company is checked here: in the query, SQLite would walk all of its rows.
    const rows = await db.selectFrom(table).select(['id', 'name', 'companyId']).where('id', 'in', wanted).execute();
    for (const row of rows) if (row.companyId === companyId) names.set(row.id, row.name);
  }
  return names;
}

/** Each punch with the day that it is shown under, which for a night shift is not its own date. */
async function punchesOf(db: Db, ids: string[]) {
  const punches = await db
    .selectFrom('punches')
    .select(['id', 'personId', 'membershipId', 'type', 'deviceTime'])
    .where('id', 'in', ids)
    .execute();
  const near = punches.flatMap(({ deviceTime }) =>
    [-2, -1, 0, 1].map((by) => addDays(localDate(deviceTime, 'UTC'), by)),
  );
  const days = await db
    .selectFrom('days')
    .select(['date', 'record', 'liveRecord'])
    .where('personId', 'in', ['', ...new Set(punches.map(({ personId }) => personId))])
    .where('date', 'in', ['', ...new Set(near)])
    .execute();
  const dateOf = (id: string) => days.find((day) => (day.liveRecord ?? day.record).includes(id))?.date ?? null;
  return byId(punches.map((punch) => ({ ...punch, date: dateOf(punch.id) })));
}

/** The rows that a page's entries are about, which hold the reasons. After a purge some are gone. */
export async function relatedTo(db: Db, companyId: string, page: Stored[]) {
  const about = (subject: string) => [
    '',
    ...page.filter((row) => subjectOf(row) === subject).map((row) => row.subjectId),
  ];
  const people = ['', ...new Set(page.map(({ chainId }) => chainId))];
  const seats = db.selectFrom('memberships').select(['id', 'branchId']).where('personId', 'in', people);
  const findings = db.selectFrom('punches').select(['id', 'membershipId']).where('id', 'in', about('finding'));
  return {
    corrections: byId(await db.selectFrom('corrections').selectAll().where('id', 'in', about('correction')).execute()),
    leave: byId(await db.selectFrom('leave_requests').selectAll().where('id', 'in', about('leave')).execute()),
    locks: byId(await db.selectFrom('period_locks').selectAll().where('id', 'in', about('period')).execute()),
    punches: await punchesOf(db, about('punch')),
    findings: byId(await findings.execute()),
    seats: byId(await seats.execute()),
    leaveTypes: await leaveTypesOf(db, companyId),
    rules: await companyRules(db, companyId),
  };
}

export type Related = Awaited<ReturnType<typeof relatedTo>>;
