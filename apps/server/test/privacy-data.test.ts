import { DAY, MINUTE } from '@timekeeping/rules';
import { JOBS } from '@timekeeping/service';
import { expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { filesHolding } from './support/privacy.ts';
import { at, correct, crew, iso, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();
const textOf = async (member) => (await member.api.privacy.download()).text();

it('refuses one account more than ten downloads in 15 minutes', async () => {
  const { lead, ana } = await crew(server);
  const answers = await Promise.all(Array.from({ length: 13 }, () => refusal(textOf(ana))));
  expect(answers.filter((answer) => answer !== 'not refused')).toEqual(Array(3).fill('429 TOO_MANY_ATTEMPTS'));
  expect(await textOf(lead)).toContain(lead.email);
  server.setClock(server.now() + 15 * MINUTE);
  expect(await textOf(ana)).toContain(ana.email);
});

it('downloads a person’s data from present and former companies, and nothing secret or another’s', async () => {
  const { companyId, lead, ana } = await crew(server);
  const former = await foundCompany(server, { name: 'Before' });
  const there = await former.place(ana);
  await there.work(at('08:00'), at('12:00'));
  await former.owner.api.members.remove(there.key);
  await ana.punch('in', at('08:00', TUESDAY), { note: 'Van 4 has a flat' });
  const out = await ana.punch('out', at('12:00', TUESDAY));
  await correct(lead, ana, { ...move(out, 'out', '11:00', TUESDAY), reason: 'Left at eleven' });
  await ana.api.schedules.makeCalendarLink({ companyId });

  const text = await textOf(ana);
  const { account, companies } = JSON.parse(text);
  expect(account.users).toMatchObject([{ email: ana.email, displayName: 'Ana Ruiz' }]);
  expect(companies).toMatchObject([
    {
      name: 'Acme',
      days: [{ date: TUESDAY, firstIn: iso('08:00', TUESDAY), workedMin: 180 }],
      corrections: [{ reason: 'Left at eleven', change: { adds: [{ time: iso('11:00', TUESDAY) }] } }],
    },
    { name: 'Before', memberships: [{ status: 'removed' }], days: [{ date: MONDAY, workedMin: 240 }] },
  ]);
  expect(companies[0].punch_details).toContainEqual(
    expect.objectContaining({ note: 'Van 4 has a flat', lat: 40.4168 }),
  );
  expect(text).not.toMatch(/hash|token|secret|argon|Leo|Olga|\b\d{13}\b/i);
  expect(await textOf(lead)).not.toMatch(new RegExp(`Ana|Left at eleven|${ana.membershipId}`));
});

it('refuses periods that would erase records at once', async () => {
  const { companyId, owner } = await foundCompany(server);
  for (const settings of [
    { retentionYears: 0, coordinateDays: null },
    { retentionYears: 4, coordinateDays: 0 },
    { retentionYears: 4 },
  ]) {
    expect(await refusal(owner.api.privacy.setSettings({ companyId, ...settings }))).toBe('400 BAD_INPUT');
  }
});

it('erases coordinates as they grow old, and leaves notes, flags, hours and other companies', async () => {
  const { companyId, company, owner, ana } = await crew(server);
  const elsewhere = (await crew(server)).ana;
  const far = { lat: 48.858_370_123, lng: 2.294_481_456 };
  await owner.api.sites.create({
    companyId,
    branchId: company.branchId,
    name: 'Yard',
    lat: 40.4168,
    lng: -3.7038,
    radiusM: 100,
  });
  await elsewhere.work(at('07:00'), at('07:30'));
  await ana.punch('in', at('08:00'), { ...far, note: 'At the client' });
  await ana.punch('out', at('12:00'), { lat: null, lng: null });
  await ana.work(at('08:00', TUESDAY), at('12:00', TUESDAY));
  const before = await ana.days(MONDAY, TUESDAY);
  expect(before[0].flags).toContain('outside_geofence');
  const erasedOn = async (date: string) => (await ana.day(date)).punches.map(({ locationErased }) => locationErased);

  server.setClock(Date.parse(at('13:00')) + 30 * DAY);
  await owner.api.privacy.setSettings({ companyId, retentionYears: 4, coordinateDays: 30 });
  await JOBS.oldCoordinates.run(server.service);
  expect([await erasedOn(MONDAY), await erasedOn(TUESDAY)]).toEqual([
    [true, false],
    [false, false],
  ]);
  expect((await ana.day(MONDAY)).punches[0]).toMatchObject({ lat: null, accuracyM: null, note: 'At the client' });
  await expect
    .poll(() => JOBS.oldCoordinates.run(server.service).then(() => filesHolding(server, [far.lat, far.lng])))
    .toEqual([]);

  server.setClock(server.now() + DAY);
  await JOBS.oldCoordinates.run(server.service);
  expect(await erasedOn(TUESDAY)).toEqual([true, true]);
  expect(await ana.days(MONDAY, TUESDAY)).toEqual(before);
  expect((await elsewhere.day(MONDAY)).punches[0].lat).toBe(40.4168);
});
