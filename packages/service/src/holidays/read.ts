import type { Period } from '@timekeeping/rules';
import { datesIn } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';

export const holidaysAt = (rules: CompanyRules, branchIds: Iterable<string>, { from, to }: Period) =>
  [...branchIds].flatMap((branchId) =>
    datesIn(from, to).flatMap((date) => {
      const name = rules.get(branchId).holidays.get(date);
      return name ? { branchId, date, name } : [];
    }),
  );
