import type { LocalDate } from '@timekeeping/rules';
import type { PlannedDay, PlannedMember, PlannedShift, Week } from '@/data/schedule';

export type ShiftTimes = Omit<PlannedShift, 'id'>;
export type Forecast = Pick<PlannedDay, 'plannedMin' | 'overtimeMin' | 'doubleTimeMin'>;

/** One person's day in the editor, and the shift in it that was pressed. */
export interface Slot {
  member: PlannedMember;
  date: LocalDate;
  shift?: PlannedShift;
}

export const OFFICE_HOURS: ShiftTimes = { startLocal: '09:00', endLocal: '17:00', breakMin: 0 };
const USUAL_TIMES = 4;

export const isOvernight = ({ startLocal, endLocal }: Omit<ShiftTimes, 'breakMin'>) => endLocal <= startLocal;

export const dayOf = (member: PlannedMember, date: LocalDate) => member.days.find((day) => day.date === date);

export const timesOf = ({ startLocal, endLocal, breakMin }: ShiftTimes) => ({ startLocal, endLocal, breakMin });

export const keyOfTimes = ({ startLocal, endLocal, breakMin }: Partial<ShiftTimes>) =>
  `${startLocal} ${endLocal} ${breakMin}`;

/** Bulk changes leave out the days of this week that have passed unless asked: their flags rest on their shifts. */
export const firstOpenDay = ({ from, to }: Week, today: LocalDate) => (from < today && today <= to ? today : from);

export function totalOf(parts: readonly Forecast[]) {
  const sum = (figure: keyof Forecast) => parts.reduce((total, part) => total + part[figure], 0);
  return {
    people: parts.length,
    plannedMin: sum('plannedMin'),
    overtimeMin: sum('overtimeMin'),
    doubleTimeMin: sum('doubleTimeMin'),
  };
}

export const totalOn = (members: readonly PlannedMember[], date: LocalDate) =>
  totalOf(members.flatMap((member) => dayOf(member, date) ?? []).filter(({ plannedMin }) => plannedMin > 0));

/** The times that these people work most often, commonest first. */
export function usualTimes(members: readonly PlannedMember[]): ShiftTimes[] {
  const counts = new Map<string, { times: ShiftTimes; count: number }>();
  for (const shift of members.flatMap(({ days }) => days.flatMap(({ shifts }) => shifts))) {
    const key = keyOfTimes(shift);
    counts.set(key, { times: timesOf(shift), count: (counts.get(key)?.count ?? 0) + 1 });
  }
  const commonest = [...counts.values()].sort((a, b) => b.count - a.count).slice(0, USUAL_TIMES);
  return commonest.map(({ times }) => times);
}

/** Those who work on the date, by their first start, and then the rest. Ties keep their order. */
export function byFirstStart(members: readonly PlannedMember[], date: LocalDate): PlannedMember[] {
  const startOf = (member: PlannedMember) =>
    Number(dayOf(member, date)?.shifts[0]?.startLocal.replace(':', '') ?? 2400);
  return [...members].sort((a, b) => startOf(a) - startOf(b));
}
