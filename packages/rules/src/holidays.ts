import type { BranchRules, LocalDate } from './model.ts';

export const isHoliday = ({ holidays }: BranchRules, date: LocalDate): boolean => holidays?.has(date) ?? false;
