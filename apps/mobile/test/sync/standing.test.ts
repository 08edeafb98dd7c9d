import { describe, expect, test } from 'vitest';
import { requestedOutOf } from '@/features/punch/standing';
import { workedDayOf } from '@/features/punch/worked-day';

const at = (time, date = '02') => Date.parse(`2026-03-${date}T${time}:00+01:00`);
const iso = (...moment) => new Date(at(...moment)).toISOString();
const PENDING = { state: 'pending' };

describe('the clock-out that was asked for', () => {
  const adds = [{ type: 'out', time: iso('17:00') }];
  const request = (delivery) => ({ id: 'r', kind: 'correction', request: { addPunches: adds }, delivery });
  const day = (status) => ({ corrections: [{ id: 'r', status, adds }] });

  test.each([
    ['is none once a manager has rejected it', [request({ state: 'synced' })], day('rejected'), null],
    ['is known while it waits on the device', [request(PENDING)], undefined, { refused: false }],
    ['is known on another device', [], day('pending'), { refused: false }],
    ['still lets the next shift start when refused', [request({ state: 'failed' })], undefined, { refused: true }],
  ])('%s', (_, items, stored, expected) => {
    expect(requestedOutOf(at('09:00'), items, stored)).toEqual(expected && { at: at('17:00'), ...expected });
  });

  test('is never that of an earlier stint', () => {
    expect(requestedOutOf(at('18:00'), [request(PENDING)], day('pending'))).toBeNull();
  });
});

describe('the day on Punch', () => {
  const punch = (type, time, delivery = PENDING) => ({ kind: 'punch', id: `${type}${time}`, type, at: time, delivery });
  const night = { inId: 'in', start: at('22:00'), end: null, deadline: at('07:00', '03'), breaks: [] };
  const days = [{ date: '2026-03-02', stints: [night], workedMin: 0 }];
  const dayAt = (now, items) => workedDayOf({ days, daysAt: at('23:00'), items, running: null }, now, 'Europe/Madrid');
  const offline = [
    punch('break_start', at('02:00', '03')),
    punch('break_end', at('02:30', '03')),
    punch('out', at('06:00', '03')),
  ];

  test('keeps the hours of a night shift that was ended offline', () => {
    expect(dayAt(at('06:01', '03'), offline)).toMatchObject({
      date: '2026-03-02',
      workedMin: 450,
      stints: [{ end: at('06:00', '03') }],
    });
  });

  test('moves on to today some hours later', () => {
    expect(dayAt(at('12:00', '03'), offline)).toMatchObject({ date: '2026-03-03', workedMin: 0, stints: [] });
  });

  test('does not bring back a clock-out that a manager has voided', () => {
    const voided = punch('out', at('22:30'), { state: 'synced', ackedAt: at('22:30') });
    expect(dayAt(at('23:01'), [voided]).stints).toEqual([]);
  });
});
