import type { LocalDate } from '@timekeeping/rules';

export interface HolidayTables {
  /** `throughYear` is the last year whose holidays have been copied to `holidays`. */
  holiday_calendars: {
    companyId: string;
    branchId: string;
    country: string;
    region: string | null;
    throughYear: number;
  };
  /** Copies, so that a newer library never moves a day that has been paid. */
  holidays: { companyId: string; branchId: string; date: LocalDate; name: string; source: 'calendar' | 'admin' };
}
