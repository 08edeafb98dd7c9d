import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { workedWeek } from '../support/evidence.ts';
import { importer } from '../support/imports.ts';
import type { TestServer } from '../support/index.ts';
import { add, at, correct, MONDAY, move, TUESDAY } from '../support/records.ts';

const LOCKED_WEEK = { from: MONDAY, to: '2026-03-08' };
export const BOTH_WEEKS = { from: MONDAY, to: '2026-03-15' };
const [WEDNESDAY, THURSDAY, NEXT_MONDAY] = ['2026-03-04', '2026-03-05', '2026-03-09'];

async function setUp({ company, companyId, owner: { api }, ana }) {
  const { branchId } = company;
  await api.periods.setSchedule({ companyId, frequency: 'weekly', anchor: MONDAY });
  await api.sites.create({ companyId, branchId, name: 'Cold store', lat: 40.4168, lng: -3.7038, radiusM: 150 });
  await api.holidays.save({ companyId, branchId, date: '2026-03-06', name: 'Día de la empresa' });
  await api.leave.configure({ companyId, allowanceDays: 22, standardDayMin: 480 });
  await api.members.update({ ...ana.key, employeeNumber: '0007', payrollId: 'P-7' });
  await api.contractHours.set({ ...ana.key, effectiveFrom: MONDAY, weeklyMin: 2400 });
  await api.policies.change({ companyId, graceMin: 7, effectiveFrom: NEXT_MONDAY });
  await api.leave.setAllowance({ ...ana.key, allowanceDays: 25 });
  await api.leave.addType({ companyId, name: 'Training', payCode: 'TRAIN', paid: true, usesAllowance: false });
  await api.exports.saveSettings({ ...(await api.exports.settings({ companyId })), companyId, adpCompanyCode: 'ABC' });
  await api.privacy.setSettings({ companyId, retentionYears: 6, coordinateDays: 400 });
  await api.notifications.choose({ kind: 'late', channels: ['email'] });
  await api.notifications.reportLanguage({ language: 'es' });
  await company.addAuditor();
  await company.invite({ email: 'invited@example.test' });
  await ana.api.schedules.makeCalendarLink({ companyId });
  return (await api.workJobs.create({ companyId, name: 'Pier 4', code: 'J-4' })).id;
}

async function closeWeek({ companyId, owner: { api }, ana }) {
  const { timesheets } = await api.periods.timesheets({ companyId, ...LOCKED_WEEK });
  const own = timesheets.find(({ membershipId }) => membershipId === ana.membershipId);
  await ana.api.periods.answer({ ...ana.key, ...LOCKED_WEEK, status: 'confirmed', totals: own.totals });
  await api.periods.approve({ companyId, ...LOCKED_WEEK, timesheets: [own] });
  await api.periods.lock({ companyId, ...LOCKED_WEEK });
}

/** A little of everything that a server stores: locked weeks with a paid and an unpaid adjustment, and an open Monday. */
export async function sampleCompany(server: TestServer) {
  const team = await workedWeek(server);
  const { company, companyId, owner, lead, ana, punches } = team;
  const jobId = await setUp(team);
  await owner.api.periods.lock({ companyId, from: '2026-02-23', to: '2026-03-01' });
  await correct(lead, ana, { addPunches: [add('in', '09:00', '2026-02-27'), add('out', '11:00', '2026-02-27')] });

  await ana.punch('in', at('22:00', WEDNESDAY), { lat: 41.39, lng: 2.17 });
  await ana.api.workJobs.switch({ ...ana.key, id: randomUUID(), jobId, from: at('22:00', WEDNESDAY) });
  for (const [type, time] of Object.entries({ break_start: '01:00', break_end: '01:30', out: '06:00' })) {
    await ana.punch(type, at(time, THURSDAY));
  }
  const outside = await owner.api.review.day({ ...ana.key, date: WEDNESDAY });
  const punchIds = outside.items.find(({ kind }) => kind === 'outside_geofence').punches.map(({ id }) => id);
  await owner.api.review.accept({ items: [{ ...ana.key, date: WEDNESDAY, kind: 'outside_geofence', punchIds }] });
  const leave = await ana.api.leave.create({ ...ana.key, from: '2026-03-12', to: '2026-03-13', note: 'Boda' });
  await lead.api.leave.decide({ id: leave.id, status: 'approved' });
  await ana.api.leave.create({ ...ana.key, from: '2026-04-01', to: '2026-04-01', part: 'first_half' });
  const lines = ['email,in,out', `${lead.email},${TUESDAY} 09:00,${TUESDAY} 13:00`];
  expect(await importer(company, owner).run('punches', lines)).toMatchObject({ status: 'done' });

  await company.schedule(ana, NEXT_MONDAY, '09:00', '17:00');
  await server.travelTo(at('08:00', NEXT_MONDAY));
  await closeWeek(team);
  await correct(lead, ana, move(punches[3], 'out', '18:45', TUESDAY));
  await ana.punch('in', at('09:20', NEXT_MONDAY));
  await server.travelTo(at('23:30', NEXT_MONDAY));
  await correct(ana, ana, { addPunches: [add('out', '17:00', NEXT_MONDAY)] });

  const leaver = await company.hire({ name: 'Eva Erased' });
  await leaver.work(at('23:31', NEXT_MONDAY), at('23:50', NEXT_MONDAY));
  const { id } = await leaver.api.privacy.request({ companyId });
  await owner.api.privacy.decide({ id, status: 'done', reason: 'She has left' });

  expect(await ana.days(MONDAY, NEXT_MONDAY)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ date: TUESDAY, workedMin: 600, overtimeMin: 120 }),
      expect.objectContaining({ date: WEDNESDAY, workedMin: 450, breakMin: 30 }),
      expect.objectContaining({ date: NEXT_MONDAY, flags: expect.arrayContaining(['late', 'missing_punch']) }),
    ]),
  );
  return { ...team, jobId };
}

/** What the owner is asked, when the sample is made and whenever it is opened. */
export function questionsOn({ companyId, company: { branchId }, ana, lead }) {
  const lists = `companies.get members.list auditors.list policies.get status.list review.list leave.waiting periods.list
    workJobs.list kiosks.list kiosks.people imports.list privacy.overview leave.setup exports.settings`;
  return [
    ...lists.split(/\s+/).map((operation) => [operation, { companyId }]),
    ...[ana, lead].map(({ key }) => ['history.days', { ...key, ...BOTH_WEEKS }]),
    ...[MONDAY, WEDNESDAY].map((date) => ['history.day', { ...ana.key, date }]),
    ['periods.timesheets', { companyId, ...LOCKED_WEEK }],
    ['periods.timesheets', { companyId, ...BOTH_WEEKS, from: NEXT_MONDAY }],
    ['shifts.list', { ...ana.key, ...BOTH_WEEKS }],
    ['leave.list', { ...ana.key, year: 2026 }],
    ['holidays.list', { companyId, branchId, year: 2026 }],
    ['contractHours.list', ana.key],
    ['audit.listFile', { companyId, ...LOCKED_WEEK }],
    ['notifications.choices'],
    ['evidence.keys'],
  ];
}
