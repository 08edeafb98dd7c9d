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
  countries: (Place & { regions: Place[] })[];
  suggest(timeZone: string): CalendarKey | null;
  holidaysIn(calendar: CalendarKey, year: number): { date: LocalDate; name: string }[];
}
