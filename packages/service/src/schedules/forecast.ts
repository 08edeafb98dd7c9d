import {
  derive,
  type Leave,
  MINUTE,
  type Punch,
  type PunchType,
  type Shift,
  type ShiftSpan,
  shiftsToWork,
} from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';

/** The punches of someone who works a shift to the minute and takes its break halfway. */
function punchesFor({ id, start, end, breakMin }: ShiftSpan, branchId: string): Punch[] {
  const breakStart = start + Math.ceil(((end - start) / MINUTE - breakMin) / 2) * MINUTE;
  const at = (type: PunchType, deviceTime: number): Punch => ({
    id: id + type,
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
  const pause = breakMin > 0 ? [at('break_start', breakStart), at('break_end', breakStart + breakMin * MINUTE)] : [];
  return [at('in', start), ...pause, at('out', end)];
}

/** One person's days if they work as planned. They come from `derive`, so the plan and the payroll cannot disagree. */
export function forecastDays(shifts: readonly Shift[], rulebook: CompanyRules, leave: readonly Leave[]) {
  const punches = shiftsToWork(shifts, leave, rulebook).flatMap(({ span, branchId }) => punchesFor(span, branchId));
  return derive({ punches, shifts, leave, rulebook, now: 0 }).days;
}
