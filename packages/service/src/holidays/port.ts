import type { Language } from '@timekeeping/contract';
import type { LocalDate } from '@timekeeping/rules';

export interface CalendarKey {
  country: string;
  region: string | null;
}

interface Place {
  code: string;
  name: string;
}

/** The world's public holidays. */
export interface HolidayCalendars {
  countriesIn(language: Language): (Place & { regions: Place[] })[];
  suggest(timeZone: string): CalendarKey | null;
  holidaysIn(calendar: CalendarKey, year: number, language: Language): { date: LocalDate; name: string }[];
}
