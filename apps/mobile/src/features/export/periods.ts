import { addDays, type LocalDate, startOfWeek, type Weekday } from '@timekeeping/rules';

export const PERIODS = ['thisMonth', 'lastMonth', 'lastWeek'] as const;
export type Period = (typeof PERIODS)[number];

const firstOfMonth = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

export function periodsOn(today: LocalDate, weekStart: Weekday): Record<Period, { from: LocalDate; to: LocalDate }> {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  const thisWeek = startOfWeek(today, weekStart);
  return {
    thisMonth: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    lastWeek: { from: addDays(thisWeek, -7), to: addDays(thisWeek, -1) },
  };
}
