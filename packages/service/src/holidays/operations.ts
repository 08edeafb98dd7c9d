import { holidayProblem, problem } from '@timekeeping/contract';
import { addDays, localDate, yearOf } from '@timekeeping/rules';
import { type Standing, standingIn } from '../access/standing.ts';
import type { Viewer } from '../access/viewer.ts';
import { audit } from '../audit/audit.ts';
import { holidayRecord } from '../audit/company-records.ts';
import { deleted } from '../audit/records.ts';
import { partOfCompany, writeAsAdmin } from '../companies/parts.ts';
import { branchRulesOf } from '../companies/rules.ts';
import { catchUpDays } from '../days/catch-up.ts';
import type { Db } from '../db/database.ts';
import { refuseIfLocked } from '../periods/locks.ts';
import { needed, type Service } from '../ports.ts';
import { DONE, signedIn } from '../procedure.ts';
import { wordsOfUser } from '../words/stored.ts';
import type { Tx } from '../write.ts';
import { type BranchKey, calendarHolidays, holidaysChanged, lastYearAt, replaceHolidays } from './change.ts';
import type { CalendarKey } from './port.ts';

const NO_CALENDAR = { country: null, region: null };

const branchOf = (db: Db, { companyId, branchId }: BranchKey) =>
  partOfCompany(db, 'branches', { companyId, id: branchId });

async function changeHolidays(
  context: { service: Service; viewer: Viewer },
  branch: BranchKey,
  body: (tx: Tx, by: Standing) => Promise<void>,
) {
  await writeAsAdmin(context, branch.companyId, async (tx, by) => {
    await branchOf(tx.db, branch);
    await body(tx, by);
  });
  await catchUpDays(context.service, branch.companyId);
  return DONE;
}

async function lookUp(service: Service, calendar: CalendarKey & BranchKey, fromYear: number, toYear: number) {
  const library = await needed(service.holidayCalendars)();
  const { country, region } = calendar;
  const regions = library.countriesIn('en').find(({ code }) => code === country)?.regions;
  if (!regions || (region && !regions.some(({ code }) => code === region))) throw holidayProblem('UNKNOWN_CALENDAR');
  return calendarHolidays(service, calendar, fromYear, toYear);
}

export const holidays = {
  list: signedIn.holidays.list.handler(async ({ input, context: { db, viewer } }) => {
    standingIn(viewer, input.companyId);
    const branch = await branchRulesOf(db, input);
    if (!branch) throw problem('NOT_FOUND');
    const calendar = db.selectFrom('holiday_calendars').selectAll().where('branchId', '=', input.branchId);
    const ofYear = [...branch.holidays].filter(([date]) => yearOf(date) === input.year);
    return {
      ...((await calendar.executeTakeFirst()) ?? NO_CALENDAR),
      holidays: ofYear.sort().map(([date, name]) => ({ date, name })),
    };
  }),

  places: signedIn.holidays.places.handler(async ({ input, context: { service, db, viewer } }) => {
    standingIn(viewer, input.companyId, 'admin');
    const { timeZone } = await branchOf(db, input);
    const library = await service.holidayCalendars?.();
    const { language } = await wordsOfUser(db, viewer.userId);
    return { countries: library?.countriesIn(language) ?? [], suggested: library?.suggest(timeZone) ?? NO_CALENDAR };
  }),

  follow: signedIn.holidays.follow.handler(async ({ input: { country, region, ...branch }, context }) => {
    const { service, db, viewer } = context;
    standingIn(viewer, branch.companyId, 'admin');
    // In January, December is still to be paid.
    const year = yearOf(addDays(localDate(service.now(), (await branchOf(db, branch)).timeZone), -31));
    const throughYear = lastYearAt(service.now());
    const found = country ? await lookUp(service, { ...branch, country, region }, year, throughYear) : [];

    return changeHolidays(context, branch, async (tx, by) => {
      await tx.db.deleteFrom('holiday_calendars').where('branchId', '=', branch.branchId).execute();
      const calendar = country && { ...branch, country, region, throughYear };
      if (calendar) await tx.db.insertInto('holiday_calendars').values(calendar).execute();
      await audit(tx, {
        by,
        action: 'holiday_calendar.changed',
        subjectId: branch.branchId,
        data: { country, region },
        records: await replaceHolidays(tx, branch, year, found),
      });
    });
  }),

  save: signedIn.holidays.save.handler(({ input: { date, name, ...branch }, context }) =>
    changeHolidays(context, branch, async (tx, by) => {
      const isNew = !(await branchRulesOf(tx.db, branch)).holidays.has(date);
      if (isNew) await refuseIfLocked(tx.db, branch.companyId, { from: date, to: date });
      await tx.db
        .insertInto('holidays')
        .values({ ...branch, date, name, source: 'admin' })
        .onConflict((conflict) => conflict.columns(['companyId', 'branchId', 'date']).doUpdateSet({ name }))
        .execute();
      const records = [holidayRecord({ ...branch, date })];
      await audit(tx, { by, action: 'holiday.saved', subjectId: branch.branchId, data: { date, name }, records });
      await holidaysChanged(tx, branch, isNew ? [date] : []);
    }),
  ),

  remove: signedIn.holidays.remove.handler(({ input: { date, ...branch }, context }) =>
    changeHolidays(context, branch, async (tx, by) => {
      await refuseIfLocked(tx.db, branch.companyId, { from: date, to: date });
      const removed = await tx.db
        .deleteFrom('holidays')
        .where((eb) => eb.and({ ...branch, date }))
        .returning('date')
        .executeTakeFirst();
      if (!removed) throw problem('NOT_FOUND');
      const records = [deleted(holidayRecord({ ...branch, date }))];
      await audit(tx, { by, action: 'holiday.removed', subjectId: branch.branchId, data: { date }, records });
      await holidaysChanged(tx, branch, [date]);
    }),
  ),
};
