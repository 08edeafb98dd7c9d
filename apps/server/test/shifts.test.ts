import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const OVERLAP = '409 SHIFT_OVERLAP';
const plan = (date: string, startLocal: string, endLocal: string, breakMin = 0) => ({
  date,
  startLocal,
  endLocal,
  breakMin,
});
const shiftsOf = async (company, { key }) =>
  (await company.owner.api.shifts.list({ ...key, from: '2026-01-01', to: '2026-12-31' })).shifts;

async function withEmployee(options = {}) {
  const company = await foundCompany(server, options);
  return { company, ana: await company.hire(), shifts: company.owner.api.shifts };
}

describe('a shift', () => {
  it('is refused when malformed, or when its break or the change of the clocks leaves it no time', async () => {
    const { company, ana } = await withEmployee();
    const cases = [
      ['2026-02-30', '09:00', '17:00', 0, '400 BAD_INPUT'],
      ['2026-03-03', '24:00', '17:00', 0, '400 BAD_INPUT'],
      ['2026-03-03', '09:00', '17:00', -1, '400 BAD_INPUT'],
      ['2026-03-03', '09:00', '10:00', 60, '400 BREAK_TOO_LONG'],
      ['2026-03-29', '01:00', '04:00', 120, '400 BREAK_TOO_LONG'],
      ['2026-03-29', '02:00', '03:00', 0, '400 SHIFT_IN_SKIPPED_HOUR'],
    ] as const;
    for (const [date, start, end, breakMin, expected] of cases) {
      expect(await refusal(company.schedule(ana, date, start, end, breakMin))).toBe(expected);
    }
    expect(await shiftsOf(company, ana)).toEqual([]);
  });

  it('may not overlap another by a minute, also across midnight, but may touch it', async () => {
    const { company, ana } = await withEmployee();
    await company.schedule(ana, '2026-03-03', '22:00', '06:00');
    const cases = [
      ['2026-03-03', '22:00', '06:00', OVERLAP],
      ['2026-03-03', '14:00', '22:01', OVERLAP],
      ['2026-03-04', '05:59', '09:00', OVERLAP],
      ['2026-03-04', '01:00', '02:00', OVERLAP],
      ['2026-03-03', '08:00', '08:00', OVERLAP],
      ['2026-03-03', '18:00', '22:00', 'not refused'],
      ['2026-03-03', '07:00', '11:00', 'not refused'],
      ['2026-03-04', '06:00', '09:00', 'not refused'],
    ] as const;
    for (const [date, start, end, expected] of cases) {
      expect(await refusal(company.schedule(ana, date, start, end)), `${date} ${start}`).toBe(expected);
    }
    expect((await shiftsOf(company, ana)).map((shift) => shift.startLocal)).toEqual([
      '07:00',
      '18:00',
      '22:00',
      '06:00',
    ]);
  });

  it('lasts an hour less or more on the nights when the clocks change', async () => {
    const { company, ana } = await withEmployee();
    await company.schedule(ana, '2026-03-28', '22:00', '06:00');
    await company.schedule(ana, '2026-10-24', '22:00', '06:00');
    expect(await shiftsOf(company, ana)).toMatchObject([
      { start: '2026-03-28T21:00:00.000Z', end: '2026-03-29T04:00:00.000Z' },
      { start: '2026-10-24T20:00:00.000Z', end: '2026-10-25T05:00:00.000Z' },
    ]);
  });

  it('is compared by instants with the shifts of a branch in another zone', async () => {
    const { company, ana } = await withEmployee();
    const abroad = await company.place(ana, { branchId: await company.addBranch({ timeZone: 'America/New_York' }) });
    await company.schedule(ana, '2026-03-04', '01:00', '09:00');
    expect(await refusal(company.schedule(abroad, '2026-03-03', '15:00', '19:01'))).toBe(OVERLAP);
    expect(await refusal(company.schedule(abroad, '2026-03-04', '03:00', '09:00'))).toBe('not refused');
  });

  it('is compared across the date line, where overlapping shifts can be dated three days apart', async () => {
    const { company, ana } = await withEmployee({ timeZone: 'Pacific/Pago_Pago' });
    const east = await company.place(ana, { branchId: await company.addBranch({ timeZone: 'Pacific/Kiritimati' }) });
    await company.schedule(ana, '2026-03-03', '23:30', '23:30');
    expect(await refusal(company.schedule(east, '2026-03-06', '00:00', '08:00'))).toBe(OVERLAP);
  });

  it('tells a lead nothing about the shift that it meets at a branch out of their scope', async () => {
    const { company, ana } = await withEmployee();
    const lead = await company.hire({ role: 'team_lead' });
    const north = await company.place(ana, { branchId: await company.addBranch() });
    const hidden = await company.schedule(north, '2026-03-03', '21:15', '05:45');

    const answer = await lead.http(
      'POST',
      `/memberships/${ana.membershipId}/shifts`,
      plan('2026-03-04', '05:00', '09:00'),
    );
    expect(answer.body).toMatchObject({
      code: 'SHIFT_OVERLAP',
      message: 'This person already has a shift at that time.',
    });
    expect(answer.body.data).toEqual({ ...ana.key, date: '2026-03-04' });
    expect(await refusal(lead.api.shifts.remove({ id: hidden }))).toBe('404 NOT_FOUND');
    expect(await lead.api.shifts.list({ ...ana.key, from: '2026-03-01', to: '2026-03-09' })).toEqual({ shifts: [] });
  });
});

describe('an edit', () => {
  it('keeps the id, may overlap the shift’s old times, and changes nothing when refused', async () => {
    const { company, ana, shifts } = await withEmployee();
    const id = await company.schedule(ana, '2026-03-03', '09:00', '13:00');
    await company.schedule(ana, '2026-03-03', '16:00', '20:00');
    await shifts.update({ id, ...plan('2026-03-03', '10:00', '14:00', 15) });
    expect(await refusal(shifts.update({ id, ...plan('2026-03-03', '10:00', '16:30') }))).toBe(OVERLAP);
    expect((await shiftsOf(company, ana))[0]).toMatchObject({ id, ...plan('2026-03-03', '10:00', '14:00', 15) });
  });

  it('is audited with the old and the new times', async () => {
    const { company, ana, shifts } = await withEmployee();
    const id = await company.schedule(ana, '2026-03-03', '09:00', '13:00');
    await shifts.update({ id, ...plan('2026-03-03', '10:00', '14:00') });
    await shifts.remove({ id });
    const entries = server.service.store.db.selectFrom('audit_entries').selectAll().where('subjectId', '=', id);
    const told = (await entries.orderBy('seq').execute()).map(
      (entry) => `${entry.action} ${JSON.parse(entry.data).startLocal}`,
    );
    expect(told).toEqual(['shift.added 09:00', 'shift.removed 09:00', 'shift.added 10:00', 'shift.removed 10:00']);
  });

  it('re-derives the days that the shift leaves and reaches', async () => {
    const { company, ana, shifts } = await withEmployee();
    await ana.work('2026-03-03T00:10:00+01:00', '2026-03-03T06:00:00+01:00');
    await server.travelTo('2026-03-20T12:00:00+01:00');
    const days = async () => (await ana.days('2026-03-01', '2026-03-19')).map(({ date, flags }) => [date, ...flags]);
    const alerts = async () => (await ana.alerts()).filter((alert) => !alert.resolved).map(({ kind }) => kind);

    const id = await company.schedule(ana, '2026-03-02', '23:30', '06:00');
    expect(await days()).toEqual([['2026-03-02', 'late']]);
    expect(await alerts()).toEqual(['late']);
    await shifts.update({ id, ...plan('2026-03-17', '09:00', '17:00') });
    expect(await days()).toEqual([['2026-03-03'], ['2026-03-17', 'absent']]);
    expect(await alerts()).toEqual(['no_show']);
    await shifts.remove({ id });
    expect(await days()).toEqual([['2026-03-03']]);
    expect(await alerts()).toEqual([]);
  });
});

describe('two managers at once', () => {
  it('add only one of their overlapping shifts, also at different branches', async () => {
    const { company, ana } = await withEmployee();
    const north = await company.place(ana, { branchId: await company.addBranch() });
    const tries = [ana, north, ana, north, ana, north].map((seat, hour) =>
      refusal(company.schedule(seat, '2026-03-03', `0${hour}:00`, '12:00')),
    );
    expect((await Promise.all(tries)).sort()).toEqual([...Array(5).fill(OVERLAP), 'not refused']);
  });

  it('never bring back a shift that one of them deleted', async () => {
    const { company, ana, shifts } = await withEmployee();
    for (let round = 0; round < 8; round++) {
      const id = await company.schedule(ana, '2026-03-03', '09:00', '17:00');
      await Promise.all([
        shifts.remove({ id }),
        refusal(shifts.update({ id, ...plan('2026-03-03', '10:00', '18:00') })),
      ]);
      expect(await shiftsOf(company, ana)).toEqual([]);
    }
  });

  it('leave no coming shift to a member whom one of them removes', async () => {
    const { company, ana } = await withEmployee();
    const removal = company.owner.api.members.remove(ana.key);
    const tries = [3, 4, 5, 6, 7, 8].map((day) => refusal(company.schedule(ana, `2026-03-0${day}`, '09:00', '17:00')));
    await Promise.all([removal, ...tries]);
    expect(await shiftsOf(company, ana)).toEqual([]);
  });
});

it('a removed member keeps the shifts that began, loses the coming ones and gets no more', async () => {
  const { company, ana } = await withEmployee();
  const running = await company.schedule(ana, '2026-03-01', '23:00', '07:00');
  await company.schedule(ana, '2026-03-02', '09:00', '17:00');
  await company.owner.api.members.remove(ana.key);
  expect(await shiftsOf(company, ana)).toMatchObject([{ id: running }]);
  expect(await refusal(company.schedule(ana, '2026-03-05', '09:00', '17:00'))).toBe('409 MEMBER_REMOVED');
});
