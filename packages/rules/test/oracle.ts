import { addDays, localDate, localTime, MINUTE, policyOn, startOfWeek } from '../src/index.ts';

function onTheStep(instant: number, step: number, zone: string) {
  const past = step ? Number(localTime(instant, zone).slice(3)) % step : 0;
  return instant + (past * 2 >= step ? step - past : -past) * MINUTE;
}

/** Each paid minute of a stint whose punches are all on whole minutes. */
function* paidMinutes({ start, end, breaks }, policy, zone: string) {
  const breakPunches = breaks.flatMap((pause) => [pause.start, pause.end]).filter((time) => time !== null);
  const from = Math.min(onTheStep(start, policy.roundToMin, zone), ...breakPunches);
  const to = Math.max(end === null ? from : onTheStep(end, policy.roundToMin, zone), ...breakPunches);
  const unpaid = breaks.filter((pause) => pause.end - pause.start > policy.paidBreakUpToMin * MINUTE);
  for (let minute = from; minute < to; minute += MINUTE) {
    if (!unpaid.some((pause) => pause.start <= minute && minute < pause.end)) yield minute;
  }
}

/** The overtime rules read word for word, a minute at a time, with none of the calculation's cutting and summing. */
export function minuteByMinute(days, rulebook) {
  const figures = days.map(() => ({ regularMin: 0, overtimeMin: 0, doubleTimeMin: 0 }));
  const stints = days.flatMap((day, index) => day.stints.map((stint) => ({ day, index, stint })));
  const paid = {};
  const regular = {};
  const weeks = new Map();
  const reached = (count: number, threshold: number | null) => threshold !== null && count >= threshold;
  for (const { day, index, stint } of stints.sort((a, b) => a.stint.start - b.stint.start)) {
    const rules = rulebook.get(day.branchId);
    const policy = policyOn(rules, day.date);
    let workday = policy.workdayStart ? null : day.date;
    for (const minute of paidMinutes(stint, policy, rules.timeZone)) {
      if (policy.workdayStart) {
        const early = localTime(minute, rules.timeZone) < policy.workdayStart;
        workday = addDays(localDate(minute, rules.timeZone), early ? -1 : 0);
      }
      const first = startOfWeek(workday, policy.weekStart);
      if (!weeks.has(first))
        weeks.set(
          first,
          [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(first, offset)),
        );
      const week = weeks.get(first);
      const seventh = policy.seventhDay && workday === week[6] && week.slice(0, 6).every((date) => paid[date]);
      const today = paid[workday] ?? 0;
      const thisWeek = week.reduce((sum, date) => sum + (regular[date] ?? 0), 0);
      if (reached(today, policy.doubleTimeAfterMin) || (seventh && today >= 480)) {
        figures[index].doubleTimeMin++;
      } else if (
        seventh ||
        reached(today, policy.dailyOvertimeAfterMin) ||
        reached(thisWeek, policy.weeklyOvertimeAfterMin)
      ) {
        figures[index].overtimeMin++;
      } else {
        figures[index].regularMin++;
        regular[workday] = (regular[workday] ?? 0) + 1;
      }
      paid[workday] = today + 1;
    }
  }
  return figures;
}
