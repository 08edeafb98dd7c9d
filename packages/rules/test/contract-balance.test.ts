import { expect, test } from 'vitest';
import { balanceWeeks, WEEKDAYS } from '../src/index.ts';

const date = (day: number) => `2026-03-${`${day}`.padStart(2, '0')}`;
const terms = (from: number, more = {}) => ({
  effectiveFrom: date(from),
  weeklyMin: 2400,
  weekdays: WEEKDAYS.slice(0, 5),
  openingMin: 0,
  ...more,
});
const worked = (...days: number[]) => days.map((day) => ({ date: date(day), workedMin: 480 }));
const leave = (day: number, paid: boolean, part = 'whole') => ({
  date: date(day),
  paid,
  part,
  minutes: part === 'whole' ? 480 : 240,
});
const holidays = new Map([[date(6), 'Feast']]);

// The 2nd is a Monday.
test.each([
  ['no contract', { contracts: [] }, []],
  ['a full week', { worked: worked(2, 3, 4, 5, 6) }, [0]],
  ['a day missed', {}, [-480]],
  ['a Saturday worked', { worked: worked(2, 3, 4, 5, 6, 7) }, [480]],
  ['two branches on one date', { worked: worked(2, 2, 3, 4, 5) }, [0]],
  ['a week under way', { through: date(3) }, [0]],
  ['work before the contract', { contracts: [terms(4)] }, [-480]],
  ['an opening balance', { contracts: [terms(2, { openingMin: 500 })] }, [20]],
  ['an opening balance on its first morning', { contracts: [terms(9, { openingMin: 500 })] }, [500]],
  ['a contract still to come', { contracts: [terms(10, { openingMin: 500 })] }, []],
  ['paid leave', { leave: [leave(6, true)] }, [0]],
  ['unpaid leave', { leave: [leave(6, false)] }, [0]],
  ['half a day unpaid', { leave: [leave(6, false, 'first_half')] }, [-240]],
  ['a paid and an unpaid half', { leave: [leave(6, false, 'first_half'), leave(6, true, 'second_half')] }, [0]],
  ['a public holiday', { contracts: [terms(2, { holidays })] }, [0]],
  ['unpaid leave on a holiday', { contracts: [terms(2, { holidays })], leave: [leave(6, false)] }, [0]],
  ['a holiday worked', { contracts: [terms(2, { holidays })], worked: worked(2, 3, 4, 5, 6) }, [480]],
  ['hours that do not divide', { contracts: [terms(2, { weeklyMin: 1924 })] }, [-4]],
  ['a change in mid-week', { contracts: [terms(2), terms(5, { weeklyMin: 1200 })] }, [0]],
  [
    'an end, with a payout',
    { contracts: [terms(2), terms(4, { weeklyMin: null, openingMin: -60 })], through: date(31) },
    [-60],
  ],
  ['a second week', { through: date(9) }, [-480, -960]],
  ['weeks from Sunday', { weekStart: 'sunday', worked: worked(2, 3, 4, 5, 8) }, [-480, 0]],
])('the balance with %s', (_, records, expected) => {
  const usual = { contracts: [terms(2)], worked: worked(2, 3, 4, 5), leave: [], weekStart: 'monday', through: date(8) };
  expect(balanceWeeks({ ...usual, ...records }).map(({ balanceMin }) => balanceMin)).toEqual(expected);
});
