import type { Tally } from '@timekeeping/contract';
import { punctualityOf } from '@timekeeping/rules';
import type { DayTables } from '../days/tables.ts';

export const TALLIED = ['workedMin', 'regularMin', 'overtimeMin', 'doubleTimeMin', 'scheduledMin', 'flags'] as const;

type TalliedDay = Pick<DayTables['days'], (typeof TALLIED)[number]>;
type Hours = Omit<TalliedDay, 'scheduledMin' | 'flags'>;

export const emptyTally = (): Tally => ({
  workedMin: 0,
  regularMin: 0,
  overtimeMin: 0,
  doubleTimeMin: 0,
  adjustedMin: 0,
  scheduledMin: 0,
  onTime: 0,
  late: 0,
  absent: 0,
});

const FIELDS = Object.keys(emptyTally()) as (keyof Tally)[];

function addHours(tally: Tally, hours: Hours): void {
  tally.workedMin += hours.workedMin;
  tally.regularMin += hours.regularMin;
  tally.overtimeMin += hours.overtimeMin;
  tally.doubleTimeMin += hours.doubleTimeMin;
}

export function addDay(tally: Tally, day: TalliedDay): void {
  addHours(tally, day);
  if (day.scheduledMin === null) return;
  tally.scheduledMin += day.scheduledMin;
  tally[day.flags ? punctualityOf(day.flags.split(';')) : 'onTime']++;
}

export function addAdjustment(tally: Tally, hours: Hours): void {
  addHours(tally, hours);
  tally.adjustedMin += hours.workedMin;
}

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = emptyTally();
  for (const tally of tallies) for (const field of FIELDS) sum[field] += tally[field];
  return sum;
}

export const isEmpty = (tally: Tally): boolean => FIELDS.every((field) => tally[field] === 0);

export const byMostHours = (a: { workedMin: number }, b: { workedMin: number }): number => b.workedMin - a.workedMin;
