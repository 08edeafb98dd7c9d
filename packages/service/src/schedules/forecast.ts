import {
  type BranchRules,
  derive,
  type Leave,
  type LocalDate,
  localDate,
  MINUTE,
  type Policy,
  type Punch,
  type PunchType,
  policyOn,
  type Shift,
  type ShiftSpan,
  shiftsToWork,
} from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';

/** A planned break is taken in one piece, unless it is there to cover two meals. */
function piecesOf(breakMin: number, workMin: number, policy: Policy): number[] {
  const { mealBreaks, breakOwedMin, secondBreakAfterMin } = policy;
  const twoMeals = mealBreaks && workMin > (secondBreakAfterMin ?? workMin) && breakMin > breakOwedMin;
  return twoMeals ? [breakOwedMin, breakMin - breakOwedMin] : [breakMin].filter((minutes) => minutes > 0);
}

export const plannedPunch = (type: PunchType, deviceTime: number, branchId: string): Punch => ({
  id: branchId + type + deviceTime,
  branchId,
  type,
  deviceTime,
  serverTime: deviceTime,
  clockOffsetMs: 0,
  source: 'self',
  restart: false,
  voided: false,
  hasFix: true,
  mocked: false,
  geofenceResult: 'none',
  afterRemoval: false,
});

/** The punches of someone who works a shift to the minute and spreads its breaks evenly. */
export function punchesFor(
  { start, end, breakMin }: Omit<ShiftSpan, 'id'>,
  branchId: string,
  branch: BranchRules,
): Punch[] {
  const workMin = (end - start) / MINUTE - breakMin;
  const at = (type: PunchType, time: number) => plannedPunch(type, time, branchId);
  const punches = [at('in', start)];
  const pieces = piecesOf(breakMin, workMin, policyOn(branch, localDate(start, branch.timeZone)));
  let time = start;
  for (const minutes of pieces) {
    time += Math.ceil(workMin / (pieces.length + 1)) * MINUTE;
    punches.push(at('break_start', time), at('break_end', time + minutes * MINUTE));
    time += minutes * MINUTE;
  }
  return [...punches, at('out', end)];
}

/** One person's days if they work as planned. They come from `derive`, so the plan and the payroll cannot disagree. */
export function forecastDays(
  shifts: readonly Shift[],
  rulebook: CompanyRules,
  leave: readonly Leave[],
  from: LocalDate,
) {
  const punches = shiftsToWork(shifts, leave, rulebook).flatMap(({ span, branchId }) =>
    punchesFor(span, branchId, rulebook.get(branchId)),
  );
  return derive({ punches, shifts, leave, rulebook, now: 0 }, from).days;
}
