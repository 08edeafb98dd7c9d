import { dateOf, epochDayOf, firstDayOfWeek, weekdayOf } from './dates.ts';
import { minutesOfPart } from './leave.ts';
import { type LeavePart, type LocalDate, WEEKDAYS, type Weekday } from './model.ts';

/** Holds from its date until the next one's. */
export interface ContractTerms {
  effectiveFrom: LocalDate;
  /** Null ends the contract: the balance stands still. */
  weeklyMin: number | null;
  weekdays: readonly Weekday[];
  /** Added to the balance on that date: what was brought along, or less what was paid out. */
  openingMin: number;
}

export interface BalanceRecords {
  /** Oldest first, each with the public holidays of its branch. */
  contracts: readonly (ContractTerms & { holidays?: ReadonlyMap<LocalDate, string> })[];
  worked: readonly { date: LocalDate; workedMin: number }[];
  leave: readonly { date: LocalDate; part: LeavePart; minutes: number; paid: boolean }[];
  weekStart: Weekday;
  /** The last date that counts. */
  through: LocalDate;
}

export interface BalanceWeek {
  from: LocalDate;
  openingMin: number;
  workedMin: number;
  paidLeaveMin: number;
  targetMin: number;
  /** What public holidays and unpaid leave have taken off the target. */
  excusedMin: number;
  /** At the week's end. */
  balanceMin: number;
}

/** By weekday from Monday. The first working days take the odd minutes, so a week's shares add up exactly. */
function sharesOf(weeklyMin: number, weekdays: readonly Weekday[]): number[] {
  const working = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return WEEKDAYS.map((weekday) => {
    const place = working.indexOf(weekday);
    return place < 0 ? 0 : Math.floor(weeklyMin / working.length) + (place < weeklyMin % working.length ? 1 : 0);
  });
}

/** A date's share of the weekly hours. Null where no contract sets any. `contracts` are oldest first. */
export function contractMinOn(contracts: readonly ContractTerms[], date: LocalDate): number | null {
  const terms = contracts.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  return terms?.weeklyMin ? (sharesOf(terms.weeklyMin, terms.weekdays)[WEEKDAYS.indexOf(weekdayOf(date))] ?? 0) : null;
}

/** Week by week, oldest first: the balance before, plus work and paid leave, less the target. */
export function balanceWeeks({ contracts, worked, leave, weekStart, through }: BalanceRecords): BalanceWeek[] {
  const workedOn = new Map<LocalDate, number>();
  for (const { date, workedMin } of worked) workedOn.set(date, (workedOn.get(date) ?? 0) + workedMin);
  const leaveOn = new Map<LocalDate, BalanceRecords['leave']>();
  for (const taken of leave) leaveOn.set(taken.date, [...(leaveOn.get(taken.date) ?? []), taken]);

  const weeks = new Map<number, BalanceWeek>();
  function weekOf(day: number): BalanceWeek {
    const first = firstDayOfWeek(day, weekStart);
    const week = weeks.get(first) ?? {
      from: dateOf(first),
      ...{ openingMin: 0, workedMin: 0, paidLeaveMin: 0, targetMin: 0, excusedMin: 0, balanceMin: 0 },
    };
    weeks.set(first, week);
    return week;
  }

  const lastDay = epochDayOf(through);
  contracts.forEach(({ effectiveFrom, weeklyMin, weekdays, openingMin, holidays }, index) => {
    const firstDay = epochDayOf(effectiveFrom);
    // An opening balance stands from the morning of its date, before that date has any hours to count.
    if (firstDay <= lastDay + 1 && openingMin !== 0) weekOf(firstDay).openingMin += openingMin;
    if (weeklyMin === null) return;
    const next = contracts[index + 1];
    const until = Math.min(lastDay, next ? epochDayOf(next.effectiveFrom) - 1 : lastDay);
    const shares = sharesOf(weeklyMin, weekdays);
    for (let day = firstDay; day <= until; day++) {
      const date = dateOf(day);
      const week = weekOf(day);
      const share = shares[day - firstDayOfWeek(day, 'monday')] ?? 0;
      let unpaidMin = 0;
      for (const { paid, part, minutes } of leaveOn.get(date) ?? []) {
        if (paid) week.paidLeaveMin += minutes;
        else unpaidMin += minutesOfPart(part, share);
      }
      const excusedMin = holidays?.has(date) ? share : unpaidMin;
      week.workedMin += workedOn.get(date) ?? 0;
      week.targetMin += share - excusedMin;
      week.excusedMin += excusedMin;
    }
  });

  let balanceMin = 0;
  return [...weeks.values()].map((week) => {
    balanceMin += week.openingMin + week.workedMin + week.paidLeaveMin - week.targetMin;
    return { ...week, balanceMin };
  });
}
