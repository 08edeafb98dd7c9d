import { JOBS } from '@timekeeping/service';
import { expect, test } from 'vitest';
import { holidayCalendars } from '../src/platform/holiday-calendars.ts';
import { foundCompany, useServer } from './support/index.ts';

const server = useServer();

async function branch() {
  server.setClock('2026-02-27T12:00:00+01:00');
  const { companyId, branchId, owner } = await foundCompany(server);
  const key = { companyId, branchId };
  const named = async (year = 2026) => {
    const { holidays } = await owner.api.holidays.list({ ...key, year });
    return Object.fromEntries(holidays.map(({ date, name }) => [date.slice(5), name]));
  };
  return { key, owner, api: owner.api.holidays, named };
}

test('refuses an unknown calendar, another company’s branch and a locked date', async () => {
  const { key, owner, api, named } = await branch();
  const foreign = { ...key, branchId: (await foundCompany(server)).branchId };
  await expect(api.follow({ ...key, country: 'XX' })).rejects.toMatchObject({ code: 'UNKNOWN_CALENDAR' });
  await expect(api.follow({ ...key, country: 'ES', region: 'BY' })).rejects.toMatchObject({ status: 400 });
  await expect(api.list({ ...foreign, year: 2026 })).rejects.toMatchObject({ status: 404 });
  await expect(api.save({ ...foreign, date: '2026-03-02', name: 'Fair' })).rejects.toMatchObject({ status: 404 });

  await api.follow({ ...key, country: 'ES' });
  await owner.api.periods.lock({ companyId: key.companyId, from: '2026-01-01', to: '2026-01-31' });
  await expect(api.remove({ ...key, date: '2026-01-06' })).rejects.toMatchObject({ code: 'PERIOD_LOCKED' });
  await expect(api.save({ ...key, date: '2026-01-07', name: 'Fair' })).rejects.toMatchObject({ status: 409 });
  await api.follow({ ...key, country: 'US' });
  const dates = Object.keys(await named());
  expect(dates.slice(0, 3)).toEqual(['01-01', '01-06', '02-16']);
  expect(dates).not.toContain('10-13');
});

test('an admin’s edits outlast the yearly extension, and leave skips the holidays', async () => {
  const { key, owner, api, named } = await branch();
  expect((await api.places(key)).suggested).toEqual({ country: 'ES', region: null });
  await api.follow({ ...key, country: 'ES', region: 'CT' });
  expect(await named()).toHaveProperty('09-11');

  await api.save({ ...key, date: '2027-09-24', name: 'La Mercè' });
  await api.save({ ...key, date: '2027-09-11', name: 'Diada' });
  await api.remove({ ...key, date: '2027-10-12' });
  const week = { ...owner.key, from: '2026-03-30', to: '2026-04-06' };
  expect(await owner.api.leave.preview(week)).toMatchObject({ days: 4 });
  const { holidays } = await owner.api.schedules.week({ companyId: key.companyId, date: '2026-04-03' });
  expect(holidays).toEqual([{ branchId: key.branchId, date: '2026-04-03', name: 'Good Friday' }]);

  expect(await named(2029)).toEqual({});
  await JOBS.holidays.run({ ...server.service, now: () => Date.UTC(2027, 0, 1) });
  expect(await named(2029)).toHaveProperty('09-11');
  expect(await named(2027)).toMatchObject({ '09-11': 'Diada', '09-24': 'La Mercè' });
  expect(await named(2027)).not.toHaveProperty('10-12');

  await api.follow({ ...key, country: null });
  expect(await named(2027)).toEqual({ '09-24': 'La Mercè' });
});

test('adding or deleting a holiday works out the days of that date again', async () => {
  const { key, owner, api } = await branch();
  const date = '2026-03-02';
  await owner.work(`${date}T09:00:00+01:00`, `${date}T13:00:00+01:00`);
  await server.travelTo('2026-04-01T12:00:00Z');
  await api.save({ ...key, date, name: 'Fair' });
  expect(await owner.day(date)).toMatchObject({ workedMin: 240, holidayMin: 240 });
  await api.remove({ ...key, date });
  expect(await owner.day(date)).toMatchObject({ workedMin: 240, holidayMin: 0 });
});

test('a branch with holidays can be deleted', async () => {
  const { key, owner, api } = await branch();
  const { companyId } = key;
  const { id } = await owner.api.branches.create({ companyId, name: 'North', timeZone: 'Europe/Madrid' });
  await api.follow({ companyId, branchId: id, country: 'ES' });
  expect(await owner.api.branches.remove({ companyId, id })).toEqual({ ok: true });
});

test.each([
  ['Europe/Belgrade', { country: 'RS', region: null }],
  ['Asia/Kolkata', { country: 'IN', region: null }],
  ['Europe/Kyiv', { country: 'UA', region: null }],
  ['America/Los_Angeles', { country: 'US', region: null }],
  ['Australia/Perth', { country: 'AU', region: 'WA' }],
  ['Atlantic/Canary', { country: 'ES', region: 'CN' }],
  ['UTC', null],
])('%s suggests %o', (zone, expected) => expect(holidayCalendars.suggest(zone)).toEqual(expected));

test('a holiday of several days gives each of its dates', () => {
  const dates = holidayCalendars.holidaysIn({ country: 'RU', region: null }, 2026).map(({ date }) => date);
  expect(dates).toEqual(expect.arrayContaining(['2026-01-02', '2026-01-04', '2026-01-06']));
});

test('a calendar chosen in January counts the Christmas that is still to be paid', async () => {
  server.setClock('2026-12-24T12:00:00Z');
  const { owner, companyId, branchId } = await foundCompany(server);
  await owner.work('2026-12-25T09:00:00+01:00', '2026-12-25T13:00:00+01:00');
  await server.travelTo('2027-01-06T12:00:00Z');
  await owner.api.holidays.follow({ companyId, branchId, country: 'ES', region: null });
  expect(await owner.day('2026-12-25')).toMatchObject({ holidayMin: 240 });
});
