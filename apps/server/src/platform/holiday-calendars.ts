import { addDays, DAY } from '@timekeeping/rules';
import type { HolidayCalendars } from '@timekeeping/service';
import Holidays from 'date-holidays';

const world = new Holidays();

const placesOf = (language: string, names: Record<string, string> = {}, nameOf = (code: string) => names[code]) =>
  Object.keys(names)
    .map((code) => ({ code, name: nameOf(code) ?? code }))
    .sort((a, b) => a.name.localeCompare(b.name, language));

/** The library names few countries in other languages than their own and English. */
function countriesIn(language: string) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return placesOf(language, world.getCountries(), (code) => names.of(code)).map((country) => ({
    ...country,
    regions: placesOf(language, world.getStates(country.code, language)),
  }));
}

const canonical = (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

/** The library gives Belgrade's zone to seven countries. `Intl` gives each zone to one. */
const zonesOf = (region: string) =>
  (new Intl.Locale('und', { region }) as Intl.Locale & { getTimeZones(): string[] | undefined }).getTimeZones() ?? [];

/** Its data takes tens of megabytes, so this module is imported only when an admin or the yearly job needs it. */
export const holidayCalendars: HolidayCalendars = {
  countriesIn,

  suggest(timeZone) {
    const zone = canonical(timeZone);
    const country = countriesIn('en').find(({ code }) => zonesOf(code).includes(zone));
    if (!country) return null;
    const inZone = country.regions.filter(({ code }) => new Holidays(country.code, code).getTimezones()[0] === zone);
    const only = inZone.length === 1 && country.regions.length > 1 ? inZone[0] : undefined;
    return { country: country.code, region: only?.code ?? null };
  },

  holidaysIn({ country, region }, year, language) {
    const calendar = new Holidays({ country, state: region ?? undefined }, { types: ['public'] });
    // One entry can last several days. One that begins in the afternoon leaves a working day.
    return calendar
      .getHolidays(year, language)
      .filter(({ date }) => date.includes(' 00:00'))
      .flatMap(({ date, start, end, name }) =>
        Array.from({ length: Math.round((end.getTime() - start.getTime()) / DAY) }, (_, index) => ({
          date: addDays(date.slice(0, 10), index),
          name,
        })),
      );
  },
};
