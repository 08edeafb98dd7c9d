import { expect, test } from 'vitest';
import { planReminders } from '../../src/features/notifications/plan-reminders';

const at = (time: string) => Date.parse(`2026-03-02T${time}Z`);
const shift = (start: string, end: string) => ({ start: at(start), end: at(end) });
const DAY = [shift('09:00', '13:00'), shift('13:00', '15:00'), shift('18:00', '21:00')];

test.each([
  ['before each shift that needs a clock-in', '06:00', null, ['starts 08:45', 'starts 17:45']],
  ['never for a time that has passed', '08:45', null, ['starts 17:45']],
  ['not for the shift of an early clock-in', '08:30', { shiftEnd: at('15:00') }, ['runsOver 15:15', 'starts 17:45']],
  ['of running over only once', '15:20', { shiftEnd: at('15:00') }, ['starts 17:45']],
  ['of no end after a clock-out', '15:05', null, ['starts 17:45']],
  ['of no end for unscheduled work', '21:30', { shiftEnd: null }, []],
])('it reminds %s', (_name, now, open, expected) => {
  const planned = planReminders(DAY, open, at(now));
  expect(planned.map(({ kind, at }) => `${kind} ${new Date(at).toISOString().slice(11, 16)}`)).toEqual(expected);
});

test('a long schedule keeps the soonest reminders, within what iOS holds', () => {
  const shifts = Array.from({ length: 93 }, (_, day) => ({ start: day * 86_400_000, end: day * 86_400_000 + 1 }));
  const planned = planReminders(shifts.toReversed(), { shiftEnd: 1 }, 0);
  expect(planned.map((reminder) => reminder.shift ?? reminder.kind)).toEqual(['runsOver', ...shifts.slice(1, 60)]);
});
