import { HOUR, MINUTE, workedMs } from '@timekeeping/rules';
import { describe, expect, test } from 'vitest';
import { allowedAt, viewClock } from '@/sync/clock-view';
import { expectedEnd } from '@/sync/forgotten';

const at = (time, date = '02') => Date.parse(`2026-03-${date}T${time}:00+01:00`);
const iso = (...moment) => new Date(at(...moment)).toISOString();
const synced = (ackedAt) => ({ delivery: { state: 'synced', ackedAt } });
const item = (fields) => ({ companyId: 'acme', membershipId: 'north', delivery: { state: 'pending' }, ...fields });
const punch = (type, time, fields = {}) =>
  item({ kind: 'punch', id: `${type} ${time}`, type, at: at(time), ...fields });

const OFF = { state: 'off', open: null, lastPunchAt: null, recentPunchIds: [], shifts: [], missingPunchHour: 23 };
const stint = { inId: 'in 09:00', start: iso('09:00'), end: null, deadline: iso('23:00'), breaks: [] };
const WORKING = {
  ...OFF,
  state: 'on_shift',
  open: { membershipId: 'south', stint, note: 'Roof', shiftEnd: null },
  lastPunchAt: iso('09:00'),
  recentPunchIds: ['in 09:00'],
};
const view = (clock, items, ackedThrough = 0) => viewClock(clock && { clock, ackedThrough }, items, 'acme');

describe('the clock that Punch shows', () => {
  test('leaves out refused punches and those of another company', () => {
    const items = [punch('in', '09:00', { delivery: { state: 'failed' } }), punch('in', '09:05', { companyId: 'x' })];
    expect(view(OFF, items).state).toBe('off');
  });

  test('leaves out a waiting punch that another device has overtaken', () => {
    expect(view({ ...OFF, lastPunchAt: iso('17:00') }, [punch('in', '09:00')]).state).toBe('off');
  });

  test('works from the device’s punches alone, with breaks left out of the timer', () => {
    const items = [punch('in', '09:00', { note: 'Gate' }), punch('break_start', '10:00'), punch('break_end', '10:02')];
    const { state, open } = view(undefined, items);
    expect([state, open.membershipId, open.note]).toEqual(['on_shift', 'north', 'Gate']);
    expect(workedMs(open.stint, at('11:00'))).toBe(118 * MINUTE);
  });

  test('continues the server’s stint at the branch where it began', () => {
    expect(view(WORKING, [punch('break_start', '12:00')])).toMatchObject({
      state: 'on_break',
      open: { membershipId: 'south', note: 'Roof', stint: { start: at('09:00') } },
    });
  });

  test('holds an acknowledged punch until an answer asked for after it arrives', () => {
    const items = [punch('in', '09:00', synced(5))];
    expect(view(OFF, items, 4).state).toBe('on_shift');
    // The later answer says off, so a manager has voided the punch.
    expect(view(OFF, items, 5).state).toBe('off');
  });

  test('trusts the server on a punch whose reply was lost', () => {
    expect(view({ ...OFF, recentPunchIds: ['in 09:00'] }, [punch('in', '09:00')]).state).toBe('off');
  });

  test('shows an edited note until the server has it, and then the server’s', () => {
    const edit = item({ kind: 'note', id: 'edit', punchId: 'in 09:00', note: '', ...synced(5) });
    expect(view(WORKING, [edit], 4).open.note).toBe('');
    expect(view(WORKING, [edit], 5).open.note).toBe('Roof');
  });

  test('a restart begins a new stint', () => {
    expect(view(WORKING, [punch('in', '15:00', { restart: true })]).open.stint.start).toBe(at('15:00'));
  });

  test('offers only Clock in once the server would count nothing more towards the stint', () => {
    expect(allowedAt(view(WORKING, []), at('09:00') + 48 * HOUR)).toEqual(['break_start', 'out']);
    expect(allowedAt(view(WORKING, []), at('09:01') + 48 * HOUR)).toEqual(['in']);
  });
});

describe('"Still working, or forgot?"', () => {
  const night = { ...OFF, shifts: [{ start: iso('22:00'), end: iso('06:00', '03') }] };
  const scheduled = { ...WORKING, open: { ...WORKING.open, shiftEnd: iso('17:00') } };

  test.each([
    ['at the server’s deadline', WORKING, [], at('23:00')],
    ['at the end of the shift that the server matched', scheduled, [], at('17:00')],
    ['at the check hour for a stint begun offline', OFF, [punch('in', '18:00')], at('23:00')],
    ['at the next check hour for one begun on it', OFF, [punch('in', '23:00')], at('23:00', '03')],
    ['not during a night shift begun offline', night, [punch('in', '21:50')], at('06:00', '03')],
    ['after 16 hours where the server has never answered', undefined, [punch('in', '07:00')], at('23:00')],
  ])('is asked %s', (_, clock, items, expected) => {
    const { shiftEnd, deadline } = expectedEnd(view(clock, items).open.stint, clock, 'Europe/Madrid');
    expect(shiftEnd ?? deadline).toBe(expected);
  });
});
