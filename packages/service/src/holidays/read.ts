import { datesIn } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';
import type { DateRange } from '../days/range.ts';

export const holidaysAt = (rules: CompanyRules, branchIds: Iterable<string>, { from, to }: DateRange) =>
  [...branchIds].flatMap((branchId) =>
    datesIn(from, to).flatMap((date) => {
      const name = rules.get(branchId).holidays.get(date);
      return name ? { branchId, date, name } : [];
    }),
  );
