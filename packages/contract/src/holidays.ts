import * as v from 'valibot';
import { Year } from './leave.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Done, Id, InCompany, LocalDate, Name, text } from './values.ts';

export const holidayProblem = problems({
  UNKNOWN_CALENDAR: [400, 'There is no holiday calendar for that country or region.'],
});

export const Holiday = v.object({ date: LocalDate, name: Name });

/** An ISO 3166 country, and one of the codes that `holidays.places` lists for it. */
export const HolidayCalendar = v.object({ country: v.nullable(text(16)), region: v.nullish(text(16), null) });

const Place = v.object({ code: v.string(), name: v.string() });
const OfBranch = { ...InCompany, branchId: Id };
const PATH = '/companies/{companyId}/branches/{branchId}';

export const holidays = {
  list: route('GET', `${PATH}/holidays`, 'A branch’s public holidays in a year')
    .input(v.object({ ...OfBranch, year: Year }))
    .output(v.object({ ...HolidayCalendar.entries, holidays: v.array(Holiday) })),
  places: route('GET', `${PATH}/holiday-calendar`, 'The calendars to choose from, and one that fits the branch’s zone')
    .input(v.object(OfBranch))
    .output(
      v.object({
        countries: v.array(v.object({ ...Place.entries, regions: v.array(Place) })),
        suggested: HolidayCalendar,
      }),
    ),
  follow: route('PUT', `${PATH}/holiday-calendar`, 'Take holidays from a calendar, from this year on; or from none')
    .input(v.object({ ...OfBranch, ...HolidayCalendar.entries }))
    .output(Done),
  save: route('PUT', `${PATH}/holidays/{date}`, 'Add a holiday, or rename one')
    .input(v.object({ ...OfBranch, ...Holiday.entries }))
    .output(Done),
  remove: route('DELETE', `${PATH}/holidays/{date}`, 'Make a holiday an ordinary day')
    .input(v.object({ ...OfBranch, date: LocalDate }))
    .output(Done),
};
