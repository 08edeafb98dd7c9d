import {
  DAY,
  earliestStartOf,
  type Instant,
  type LocalDate,
  localDate,
  periodHolding,
  wholeYear,
  yearOf,
} from '@timekeeping/rules';
import { audit } from '../audit/audit.ts';
import { holidayRecord } from '../audit/company-records.ts';
import { deleted } from '../audit/records.ts';
import { companyRules, rulesChanged } from '../companies/rules.ts';
import { markDaysOutdated } from '../days/catch-up.ts';
import { needed, type Service } from '../ports.ts';
import { wordsOfCompany } from '../words/stored.ts';
import { type Tx, write } from '../write.ts';
import type { CalendarKey } from './port.ts';

export interface BranchKey {
  companyId: string;
  branchId: string;
}

/** Leave can be asked for this far ahead, and must find the holidays there. */
const YEARS_AHEAD = 2;
export const lastYearAt = (now: Instant) => yearOf(localDate(now, 'UTC')) + YEARS_AHEAD;

/** Call it with the dates that became or stopped being holidays. */
export async function holidaysChanged(tx: Tx, branch: BranchKey, dates: LocalDate[]): Promise<void> {
  await rulesChanged(tx, branch.companyId);
  const [first] = [...dates].sort();
  // A punch from a clock that is up to a day ahead counts already.
  if (first && earliestStartOf(first) <= tx.now + DAY) await markDaysOutdated(tx, branch, earliestStartOf(first));
}

export async function calendarHolidays(
  service: Service,
  calendar: CalendarKey & BranchKey,
  fromYear: number,
  toYear: number,
) {
  const library = await needed(service.holidayCalendars)();
  const { language } = await wordsOfCompany(service.store.db, calendar.companyId);
  const years = Array.from({ length: toYear - fromYear + 1 }, (_, index) => fromYear + index);
  return years.flatMap((year) => library.holidaysIn(calendar, year, language));
}

/** Replaces a branch's holidays from a year on, but for locked dates and those that an admin added. Returns the changes, to audit. */
export async function replaceHolidays(
  tx: Tx,
  { companyId, branchId }: BranchKey,
  fromYear: number,
  holidays: { date: LocalDate; name: string }[],
) {
  const { locks } = await companyRules(tx.db, companyId);
  const isOpen = ({ date }: { date: LocalDate }) => date >= wholeYear(fromYear).from && !periodHolding(locks, date);
  const key = { companyId, branchId, source: 'calendar' as const };
  const stored = await tx.db
    .selectFrom('holidays')
    .select('date')
    .where((eb) => eb.and(key))
    .execute();
  const before = stored.filter(isOpen).map(({ date }) => date);
  await tx.db
    .deleteFrom('holidays')
    .where((eb) => eb.and(key))
    .where('date', 'in', ['', ...before])
    .execute();

  const rows = holidays.filter(isOpen).map((holiday) => ({ ...key, ...holiday }));
  if (rows.length > 0) {
    await tx.db
      .insertInto('holidays')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const after = rows.map(({ date }) => date);
  const changed = [...before, ...after].filter((date) => before.includes(date) !== after.includes(date));
  await holidaysChanged(tx, { companyId, branchId }, changed);
  const records = changed.map((date) => holidayRecord({ branchId, date }));
  return records.map((record) => (after.includes(record.from) ? record : deleted(record)));
}

/** Each new year brings one more year of each branch's calendar. */
export async function extendHolidays(service: Service): Promise<void> {
  const throughYear = lastYearAt(service.now());
  const behind = service.store.db.selectFrom('holiday_calendars').selectAll().where('throughYear', '<', throughYear);
  for (const calendar of await behind.execute()) {
    const fromYear = calendar.throughYear + 1;
    const holidays = await calendarHolidays(service, calendar, fromYear, throughYear);
    await write(service, async (tx) => {
      await tx.lock('company', calendar.companyId);
      const unchanged = await tx.db
        .updateTable('holiday_calendars')
        .set({ throughYear })
        .where((eb) => eb.and(calendar))
        .returning('branchId')
        .executeTakeFirst();
      if (!unchanged) return;
      await audit(tx, {
        by: { companyId: calendar.companyId, personId: null },
        action: 'holiday_calendar.extended',
        subjectId: calendar.branchId,
        data: { throughYear },
        records: await replaceHolidays(tx, calendar, fromYear, holidays),
      });
    });
  }
}
