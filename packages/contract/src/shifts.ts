import * as v from 'valibot';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { Created, Done, Id, InstantOut, LocalDate, LocalTime, OfMembership, wholeNumber } from './values.ts';

export const shiftProblem = problems({
  BREAK_TOO_LONG: [400, 'The break must be shorter than the shift.'],
  SHIFT_IN_SKIPPED_HOUR: [400, 'The clocks go forward that night and leave this shift no time. Choose other times.'],
  SHIFT_OVERLAP: [409, 'This person already has a shift at that time.'],
});

/** A shift whose end is not later than its start is overnight. */
export const ShiftFields = v.object({
  date: LocalDate,
  startLocal: LocalTime,
  endLocal: LocalTime,
  breakMin: v.optional(wholeNumber(0, 720), 0),
});

export const Shift = v.object({
  id: v.string(),
  membershipId: v.string(),
  date: v.string(),
  startLocal: v.string(),
  endLocal: v.string(),
  breakMin: v.number(),
  start: InstantOut,
  end: InstantOut,
});

export const shifts = {
  list: route('GET', '/memberships/{membershipId}/shifts', 'A member’s shifts')
    .input(v.object({ ...OfMembership, from: LocalDate, to: LocalDate }))
    .output(v.object({ shifts: v.array(Shift) })),
  create: route('POST', '/memberships/{membershipId}/shifts', 'Schedule a shift')
    .input(v.object({ ...OfMembership, ...ShiftFields.entries }))
    .output(Created),
  update: route('PUT', '/shifts/{id}', 'Change a shift')
    .input(v.object({ id: Id, ...ShiftFields.entries }))
    .output(Done),
  remove: route('DELETE', '/shifts/{id}', 'Delete a shift')
    .input(v.object({ id: Id }))
    .output(Done),
};
