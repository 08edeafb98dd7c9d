import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { foundCompany, useServer } from './support/index.ts';

const PUBLIC_URL = 'https://time.example.test';
const server = useServer({ env: { TIMEKEEPING_PUBLIC_URL: PUBLIC_URL } });

const download = (url: string) => fetch(url.replace(PUBLIC_URL, server.url));
const parse = async (url: string) => new ICAL.Component(ICAL.parse(await (await download(url)).text()));
const eventsAt = async (url: string) =>
  (await parse(url)).getAllSubcomponents('vevent').map((part) => new ICAL.Event(part));

async function subscribed(options = {}) {
  const company = await foundCompany(server, options);
  const ana = await company.hire();
  const key = { companyId: company.companyId };
  return { company, ana, key, url: (await ana.api.schedules.makeCalendarLink(key)).url };
}

it('a link ends when it is replaced or revoked, and only its hash is stored', async () => {
  const { ana, key, url } = await subscribed();
  expect(url).toMatch(/^https:\/\/time\.example\.test\/api\/v1\/calendars\/[\w-]{32}\/shifts\.ics$/);
  const { db } = server.service.store;
  const stored = await Promise.all(
    ['calendar_links', 'audit_entries'].map((table) => db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(stored)).not.toContain(url.split('/').at(-2));

  const second = await ana.api.schedules.makeCalendarLink(key);
  expect([(await download(url)).status, (await download(second.url)).status]).toEqual([404, 200]);
  expect(await ana.api.schedules.calendarLink(key)).toEqual({ createdAt: second.createdAt });
  await ana.api.schedules.revokeCalendarLink(key);
  expect((await download(second.url)).status).toBe(404);
  expect(await ana.api.schedules.calendarLink(key)).toEqual({ createdAt: null });
});

it('a link outlives a move to another branch, but not removal from the company', async () => {
  const { company, ana, url } = await subscribed();
  const moved = await company.owner.api.members.update({ ...ana.key, branchId: await company.addBranch() });
  expect((await download(url)).status).toBe(200);
  await company.owner.api.members.remove(moved);
  expect((await download(url)).status).toBe(404);
  await company.invite({ email: ana.email });
  expect((await download(url)).status).toBe(404);
});

it('the calendar has the person’s own shifts at every branch, as instants', async () => {
  const { company, ana, url } = await subscribed();
  const branchId = await company.addBranch({ name: 'Brooklyn', timeZone: 'America/New_York' });
  await company.schedule(await company.place(ana, { branchId }), '2026-03-10', '09:00', '17:00', 30);
  await company.schedule(ana, '2026-03-28', '22:00', '06:00');
  await company.schedule(ana, '2025-12-01', '09:00', '17:00');
  await company.schedule(company.owner, '2026-03-10', '09:00', '17:00');

  expect((await download(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const events = await eventsAt(url);
  expect(events.map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
    '2026-03-10T13:00:00Z 2026-03-10T21:00:00Z',
    '2026-03-28T21:00:00Z 2026-03-29T04:00:00Z',
  ]);
  expect(events[0]).toMatchObject({ summary: 'Shift at Acme', location: 'Brooklyn', description: 'Break: 30 min' });
});

it('an edited shift keeps its UID under a higher sequence, and a deleted one goes', async () => {
  const { company, ana, url } = await subscribed();
  const id = await company.schedule(ana, '2026-03-10', '09:00', '17:00');
  const [before] = await eventsAt(url);
  server.setClock('2026-03-02T06:01:00+01:00');
  await company.owner.api.shifts.update({ id, date: '2026-03-11', startLocal: '10:00', endLocal: '18:00' });
  const [after] = await eventsAt(url);
  expect([after.uid, `${after.startDate}`]).toEqual([before.uid, '2026-03-11T09:00:00Z']);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  await company.owner.api.shifts.remove({ id });
  expect(await eventsAt(url)).toEqual([]);
});

it('names stay text, whatever they hold, on lines of at most 75 bytes', async () => {
  const name = `Müller; Söhne, \\n "Co"\r\nBEGIN:VEVENT\nEND:VEVENT ${'🏗️'.repeat(20)}`;
  const shown = name.replace(/\s+/g, ' ');
  const { company, ana, url } = await subscribed({ name });
  const site = await company.place(ana, { branchId: await company.addBranch({ name }) });
  await company.schedule(site, '2026-03-10', '09:00', '17:00');
  expect(await eventsAt(url)).toMatchObject([{ summary: `Shift at ${shown}`, location: shown }]);
  const lines = (await (await download(url)).text()).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

it('the coming shifts begin with the one that is running, and span the person’s branches', async () => {
  const { company, ana, key } = await subscribed();
  const north = await company.place(ana, { branchId: await company.addBranch() });
  await company.schedule(ana, '2026-03-01', '09:00', '17:00');
  const later = await company.schedule(north, '2026-03-03', '09:00', '17:00');
  const running = await company.schedule(ana, '2026-03-01', '23:00', '07:00');
  expect((await ana.api.schedules.coming(key)).shifts).toMatchObject([
    { id: running },
    { id: later, branchName: 'North', timeZone: 'Europe/Madrid' },
  ]);
});
