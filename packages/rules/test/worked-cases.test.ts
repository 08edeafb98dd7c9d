import { expect, test } from 'vitest';
import { EVERYDAY_CASES } from './everyday-cases.ts';
import { PUBLISHED_CASES } from './published-cases.ts';
import { byDay } from './timesheet.ts';

const cases = [...EVERYDAY_CASES, ...PUBLISHED_CASES];

test.each(cases.filter(({ days }) => days))('$name', (worked) => {
  const days = byDay(worked, (day) => day);
  expect(Object.keys(days)).toEqual(Object.keys(worked.days));
  expect(days).toMatchObject(worked.days);
});

test.each(cases.filter(({ totals }) => totals))('$name', (worked) => {
  const days = Object.values(byDay(worked, (day) => day));
  const sums = Object.keys(worked.totals).map((field) => [field, days.reduce((sum, day) => sum + day[field], 0)]);
  expect(Object.fromEntries(sums)).toEqual(worked.totals);
});
