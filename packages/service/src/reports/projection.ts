import {
  type Day,
  derive,
  type Instant,
  type LocalDate,
  MINUTE,
  matchShift,
  type Punch,
  type Status,
  shiftsToWork,
  stateOf,
} from '@timekeeping/rules';
import { ALL_DATES } from '../audit/records.ts';
import type { LoadedTimesheet } from '../days/timesheet.ts';
import { plannedPunch, punchesFor } from '../schedules/forecast.ts';

type Open = NonNullable<Status['open']>;
type Schedule = ReturnType<typeof shiftsToWork>;

/** The shift that the stint began for or, once that is over, the one that it has run into. */
function shiftBeingWorked(schedule: Schedule, { stint, branchId }: Open, now: Instant) {
  const own = matchShift(schedule, stint.start, branchId);
  return own && now < own.span.end ? own : schedule.find(({ span }) => span.start <= now && now < span.end);
}

/** Ends the running stint with its shift, after what is left of the planned break. With no shift, it ends now. */
function finish(schedule: Schedule, open: Open, { now, rulebook }: LoadedTimesheet): Punch[] {
  const { stint, branchId } = open;
  const { end = now, breakMin = 0 } = shiftBeingWorked(schedule, open, now)?.span ?? {};
  const takenMs = stint.breaks.reduce((sum, pause) => sum + (pause.paid ? 0 : (pause.end ?? now) - pause.start), 0);
  const owedMs = Math.max(0, breakMin * MINUTE - takenMs);
  const breakMs = now + owedMs < end ? owedMs : 0;
  if (stateOf(stint) === 'on_break') {
    return [plannedPunch('break_end', now + breakMs, branchId), plannedPunch('out', end, branchId)];
  }
  const rest = { start: now, end, breakMin: breakMs / MINUTE };
  return punchesFor(rest, branchId, rulebook.get(branchId)).slice(1);
}

/**
 * A person's days if they keep to the plan from now on. A shift for which they are overdue, or which they have left,
 * adds nothing, and neither does a stint whose clock-out is missing.
 */
export function projectedDays(timesheet: LoadedTimesheet, from: LocalDate): Day[] {
  const { punches, shifts, leave = [], rulebook, now } = timesheet;
  const schedule = shiftsToWork(shifts, leave, rulebook);
  const { open } = derive(timesheet, ALL_DATES.to).status;
  // A phone whose clock runs a little ahead has punched after `now`.
  const since = Math.max(now, open?.stint.start ?? now, ...(open?.stint.breaks.map((b) => b.end ?? b.start) ?? []));
  const planned = open && now < open.stint.deadline ? finish(schedule, open, { ...timesheet, now: since }) : [];
  for (const { span, due, branchId } of schedule) {
    const start = Math.max(span.start, planned.at(-1)?.deviceTime ?? now);
    if (due < now || start + span.breakMin * MINUTE >= span.end) continue;
    planned.push(...punchesFor({ ...span, start }, branchId, rulebook.get(branchId)));
  }
  return derive({ ...timesheet, punches: [...punches, ...planned] }, from).days;
}
