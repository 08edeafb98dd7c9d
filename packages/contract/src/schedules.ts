import { datesIn, daysBetween, startOfWeek, WEEKDAYS, type Weekday, weekdayOf } from '@timekeeping/rules';
import * as v from 'valibot';
import { Away } from './leave.ts';
import { problems } from './problem.ts';
import { openRoute, route } from './route.ts';
import { Shift, ShiftFields } from './shifts.ts';
import { Done, Id, InCompany, InstantOut, LocalDate, Secret, wholeNumber } from './values.ts';
import { Warning } from './working-time.ts';

/** What one request may add or remove, and how many days it may span. */
export const MAX_BULK_SHIFTS = 10_000;
export const MAX_BULK_DAYS = 366;

export const scheduleProblem = problems({
  NO_DATES: [400, 'None of those weekdays falls between the two dates.'],
  SAME_WEEK: [400, 'Choose a week that does not overlap the one being copied.'],
  TOO_MANY_SHIFTS: [400, `One change can touch at most ${MAX_BULK_SHIFTS} shifts. Choose fewer people or days.`],
});

const idList = (whenEmpty: string) =>
  v.pipe(v.array(Id), v.nonEmpty(whenEmpty), v.maxLength(MAX_BULK_SHIFTS, `Choose at most ${MAX_BULK_SHIFTS}`));
const MembershipIds = idList('Choose at least one person');

/** With no field, everyone whom the caller manages. */
const Crew = { ...InCompany, branchId: v.optional(Id), teamId: v.optional(Id) };
const ChosenCrew = { ...Crew, membershipIds: v.optional(MembershipIds) };

export const ShiftPattern = v.object({
  membershipIds: MembershipIds,
  from: LocalDate,
  to: LocalDate,
  weekdays: v.optional(
    v.pipe(v.array(v.picklist(WEEKDAYS, 'Use weekdays like monday')), v.nonEmpty('Choose at least one day')),
    [...WEEKDAYS],
  ),
  /** Counted from the week that holds `from`. */
  everyWeeks: v.optional(wholeNumber(1, 12), 1),
  ...v.omit(ShiftFields, ['date']).entries,
});

/** The dates on which a pattern puts a shift. */
export function patternDates(
  { from, to, weekdays, everyWeeks }: { from: string; to: string; weekdays: readonly Weekday[]; everyWeeks: number },
  weekStart: Weekday,
): string[] {
  const firstWeek = startOfWeek(from, weekStart);
  return datesIn(from, to).filter(
    (date) => weekdays.includes(weekdayOf(date)) && Math.floor(daysBetween(firstWeek, date) / 7) % everyWeeks === 0,
  );
}

/** What the shifts would come to if they were worked exactly as planned. `plannedMin` includes the other two. */
const Forecast = { plannedMin: v.number(), overtimeMin: v.number(), doubleTimeMin: v.number() };

const PlannedDay = v.object({
  date: v.string(),
  ...Forecast,
  /** The limits that the plan would pass. */
  warningDetails: v.array(Warning),
  shifts: v.array(v.pick(Shift, ['id', 'startLocal', 'endLocal', 'breakMin'])),
});

const PlannedMember = v.object({
  membershipId: v.string(),
  name: v.string(),
  branchId: v.string(),
  teamId: v.nullable(v.string()),
  /** Listed only for the shifts that they had in this week. */
  removed: v.boolean(),
  ...Forecast,
  /** Only the dates that have shifts. */
  days: v.array(PlannedDay),
  /** Approved leave. The shifts that it covers stay listed, and are left out of the planned hours. */
  away: v.array(Away),
});

const Placed = v.pick(Shift, ['membershipId', 'date', 'startLocal', 'endLocal']).entries;

export const SKIP_REASONS = ['already_there', 'overlap', 'too_short', 'member_removed'] as const;
const Outcome = v.object({
  added: v.array(v.object({ id: v.string(), ...Placed })),
  skipped: v.array(v.object({ ...Placed, reason: v.picklist(SKIP_REASONS) })),
});

const LINK_PATH = '/companies/{companyId}/calendar-link';

export const schedules = {
  week: route('GET', '/companies/{companyId}/schedule', 'The week around a date, with its planned hours and overtime')
    .input(v.object({ ...Crew, date: LocalDate }))
    .output(
      v.object({
        from: v.string(),
        to: v.string(),
        members: v.array(PlannedMember),
        holidays: v.array(v.object({ branchId: v.string(), date: v.string(), name: v.string() })),
      }),
    ),
  fill: route('POST', '/companies/{companyId}/schedule/fill', 'Give people a repeating shift, skipping overlaps')
    .input(v.object({ ...InCompany, ...ShiftPattern.entries }))
    .output(Outcome),
  copyWeek: route('POST', '/companies/{companyId}/schedule/copy', 'Copy seven days of shifts, skipping overlaps')
    .input(v.object({ ...ChosenCrew, sourceStart: LocalDate, targetStart: LocalDate }))
    .output(Outcome),
  clear: route('POST', '/companies/{companyId}/schedule/clear', 'Delete a range’s shifts, or only the named ones')
    .input(v.object({ ...ChosenCrew, from: LocalDate, to: LocalDate, shiftIds: v.optional(idList('Name a shift')) }))
    .output(v.object({ removed: v.array(v.object({ id: v.string(), ...Placed })) })),

  coming: route('GET', '/companies/{companyId}/my-shifts', 'The caller’s running and coming shifts, at every branch')
    .input(v.object(InCompany))
    .output(
      v.object({ shifts: v.array(v.object({ ...Shift.entries, branchName: v.string(), timeZone: v.string() })) }),
    ),
  calendarLink: route('GET', LINK_PATH, 'When the caller made their calendar link, if they have one')
    .input(v.object(InCompany))
    .output(v.object({ createdAt: v.nullable(InstantOut) })),
  makeCalendarLink: route('POST', LINK_PATH, 'Make the caller’s calendar link, which ends the earlier one')
    .input(v.object(InCompany))
    .output(v.object({ url: v.string(), createdAt: InstantOut })),
  revokeCalendarLink: route('DELETE', LINK_PATH, 'End the caller’s calendar link')
    .input(v.object(InCompany))
    .output(Done),
  calendar: openRoute('GET', '/calendars/{token}/shifts.ics', 'One person’s shifts as iCalendar')
    .input(v.object({ token: Secret }))
    .output(v.file()),
};
