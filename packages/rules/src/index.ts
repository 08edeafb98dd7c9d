export * from './coming-warnings.ts';
export * from './contract-balance.ts';
export { type CountingPolicy, MAX_STINT_MS, REPEAT_MS } from './count-punches.ts';
export {
  addDays,
  datesIn,
  daysBetween,
  isLocalDate,
  laterOf,
  startOfWeek,
  weekdayOf,
  wholeYear,
  yearOf,
} from './dates.ts';
export { deadlineOf } from './deadline.ts';
export { derive } from './derive.ts';
export { DAY, formatMinutes, HOUR, MINUTE } from './durations.ts';
export * from './geofence.ts';
export { isHoliday } from './holidays.ts';
export { shiftsToWork } from './leave.ts';
export * from './leave-days.ts';
export * from './minutes.ts';
export * from './model.ts';
export { earliestStartOf } from './next-change.ts';
export * from './pay-period.ts';
export { DEFAULT_POLICY, policyOn } from './policy.ts';
export * from './presets.ts';
export { allowedPunches, type Swipe, stateAfter } from './punch-order.ts';
export * from './punctuality.ts';
export { continueStint, stateOf, workedMs } from './running-stint.ts';
export { EARLY_IN_MS, matchShift, shiftSpan } from './schedule.ts';
export * from './scope.ts';
export { windowFor } from './window.ts';
export * from './work-jobs.ts';
export * from './working-time.ts';
export { instantOf, instantsOf, isTimeZone, localDate, localTime, parseInstant } from './zone.ts';
