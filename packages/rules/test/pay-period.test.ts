import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, PAY_FREQUENCIES, payPeriodOf, postingDate } from '../src/index.ts';

const anchor = '2026-03-02';

it.each([
  ['weekly', '2026-03-08', '2026-03-02', '2026-03-08'],
  ['weekly', '2026-03-01', '2026-02-23', '2026-03-01'],
  ['two_weekly', '2026-03-16', '2026-03-16', '2026-03-29'],
  ['two_weekly', '2026-03-01', '2026-02-16', '2026-03-01'],
  ['half_monthly', '2028-02-15', '2028-02-01', '2028-02-15'],
  ['half_monthly', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['monthly', '2026-12-31', '2026-12-01', '2026-12-31'],
  ['monthly', '2026-02-01', '2026-02-01', '2026-02-28'],
])('%s: %s is in %s to %s', (frequency, date, from, to) => {
  expect(payPeriodOf(date, { frequency, anchor })).toEqual({ from, to });
});

it('leaves no day between two periods, and none in both', async () => {
  const tiling = fc.property(
    fc.constantFrom(...PAY_FREQUENCIES),
    fc.integer({ min: -3000, max: 3000 }),
    (frequency, days) => {
      const date = addDays(anchor, days);
      const { from, to } = payPeriodOf(date, { frequency, anchor });
      expect(from <= date && date <= to).toBe(true);
      expect(payPeriodOf(addDays(to, 1), { frequency, anchor }).from).toBe(addDays(to, 1));
    },
  );
  await fc.assert(tiling, { seed: 5 });
});

it('posts a change past every lock that adjoins its own', () => {
  const locks = [
    { from: '2026-02-01', to: '2026-02-28' },
    { from: '2026-01-01', to: '2026-01-31' },
    { from: '2026-04-01', to: '2026-04-30' },
  ];
  expect(postingDate(locks, '2026-01-10')).toBe('2026-03-01');
});
