import { derive, MINUTE, type Punch, type PunchType, type Shift, shiftSpan } from '@timekeeping/rules';
import type { CompanyRules } from '../companies/rules.ts';

/** The punches of someone who works a shift to the minute and takes its break halfway. */
function punchesFor(shift: Shift, timeZone: string): Punch[] {
  const { start, end, breakMin } = shiftSpan(shift, timeZone);
  const breakStart = start + Math.ceil(((end - start) / MINUTE - breakMin) / 2) * MINUTE;
  const at = (type: PunchType, deviceTime: number): Punch => ({
    id: shift.id + type,
    branchId: shift.branchId,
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
export function forecastDays(shifts: readonly Shift[], rulebook: CompanyRules) {
  const punches = shifts.flatMap((shift) => punchesFor(shift, rulebook.get(shift.branchId).timeZone));
  return derive({ punches, shifts, rulebook, now: 0 }).days;
}
