import { expect, it } from 'vitest';
import { unheardOf } from '@/features/record/unheard';

const PENDING = { state: 'pending' };
const punch = (type: string, time: string, delivery = PENDING, membershipId = 'ana') => ({
  kind: 'punch',
  id: `${type} ${time}`,
  type,
  at: Date.parse(`2026-03-${time}Z`),
  membershipId,
  delivery,
});
const on = (items, date: string, more = {}) =>
  unheardOf(items, { membershipId: 'ana', date, timeZone: 'UTC', record: undefined, fetchedAt: 100, ...more });
const idsOf = (items) => items.map(({ id }) => id);

it('shows a night’s punches and its request under the day of the clock-in, at their own branch', () => {
  const request = { proposedType: 'break_start', proposedTime: '2026-03-03T02:00:00Z', reason: 'Forgot' };
  const items = [
    punch('in', '02T22:00'),
    punch('out', '03T06:00'),
    punch('in', '03T12:00', PENDING, 'elsewhere'),
    punch('in', '03T22:00'),
    { kind: 'correction', id: 'request', membershipId: 'ana', delivery: PENDING, request },
  ];
  const [monday, tuesday] = [on(items, '2026-03-02'), on(items, '2026-03-03')];
  expect(idsOf([...monday.punches, ...monday.requests])).toEqual(['in 02T22:00', 'out 03T06:00', 'request']);
  expect(idsOf([...tuesday.punches, ...tuesday.requests])).toEqual(['in 03T22:00']);
});

it('shows an uploaded punch until a record arrives that could hold it, and never twice', () => {
  const items = [
    punch('in', '02T08:00', { state: 'synced', ackedAt: 50 }),
    punch('break_start', '02T12:00'),
    punch('break_end', '02T12:30', { state: 'synced', ackedAt: 150 }),
  ];
  const record = { punches: [{ id: 'break_start 02T12:00' }], stints: [], corrections: [] };
  expect(idsOf(on(items, '2026-03-02', { record }).punches)).toEqual(['break_end 02T12:30']);
});
