import { describe, expect, it } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { add, at, correct, crew, MONDAY, move, TUESDAY } from './support/records.ts';

const server = useServer();
const WEEK = { from: MONDAY, to: '2026-03-08' };
const tally = (count = 0, addedMin = 0, removedMin = 0) => ({ count, addedMin, removedMin });

async function team() {
  server.setClock(at('06:00'));
  const made = await crew(server);
  const report = (by = made.owner, range = WEEK) => by.api.audit.report({ companyId: made.companyId, ...range });
  return { ...made, report };
}

describe('the audit report', () => {
  it('refuses a range that is backwards or longer than a year', async () => {
    const { owner, report } = await team();
    expect(await refusal(report(owner, { from: TUESDAY, to: MONDAY }))).toBe('400 BAD_RANGE');
    expect(await refusal(report(owner, { from: '2024-01-01', to: MONDAY }))).toBe('400 RANGE_TOO_LONG');
  });

  it('keeps direct, approved and self-declared minutes apart, and shows a lead only their team', async () => {
    const { company, owner, lead, ana, report } = await team();
    const ben = await company.hire({ name: 'Ben Cole', teamId: await company.addTeam() });
    await owner.api.members.update({ ...owner.key, teamId: null });
    const [anaIn, anaOut] = await ana.work(at('09:00'), at('17:00'));
    const [benIn] = await ben.work(at('09:00'), at('17:00'));
    const [ownerIn] = await owner.work(at('09:00'), at('17:00'));
    server.setClock(at('09:00', TUESDAY));
    await correct(lead, ana, move(anaOut, 'out', '16:15'));
    await correct(lead, ana, { addPunches: [add('break_start', '12:00'), add('break_end', '12:30')] });
    for (const status of ['rejected', 'approved']) {
      await lead.api.corrections.decide({ id: (await correct(ana, ana, move(anaIn, 'in', '08:40'))).id, status });
    }
    await correct(owner, ben, move(benIn, 'in', '08:50'));
    await correct(owner, owner, move(ownerIn, 'in', '08:00'));

    const { managers, totals } = await report();
    expect(managers).toMatchObject([
      {
        name: 'Leo Lead',
        direct: tally(2, 0, 75),
        approved: tally(1, 20),
        selfDeclared: tally(),
        rejected: 1,
        people: 1,
      },
      { name: 'Olga Owner', direct: tally(1, 10), approved: tally(), selfDeclared: tally(1, 60), people: 2 },
    ]);
    expect(totals).toMatchObject({ direct: tally(3, 10, 75), people: 3 });
    expect((await ana.day(MONDAY)).workedMin).toBe(480 - 75 + 20);
    expect((await report(lead)).managers.map(({ name }) => name)).toEqual(['Leo Lead']);
    expect((await report(owner, { from: MONDAY, to: MONDAY })).managers).toEqual([]);
  });

  it('counts only the difference when a night shift moves to another date', async () => {
    const { lead, ana, report } = await team();
    const [clockIn] = await ana.work(at('23:50'), at('06:00', TUESDAY));
    await correct(lead, ana, move(clockIn, 'in', '00:10', TUESDAY));
    expect((await report()).totals.direct).toEqual(tally(1, 0, 20));
  });

  it('counts a start that is moved while the shift runs, and the stretch that a forgotten clock-out closes', async () => {
    const { lead, ana, report } = await team();
    const clockIn = await ana.punch('in', at('09:00'));
    await ana.punch('break_start', at('12:00'));
    server.setClock(at('12:10'));
    await correct(lead, ana, move(clockIn, 'in', '09:25'));
    expect((await report()).totals.direct).toEqual(tally(1, 0, 25));
    await ana.punch('break_end', at('12:30'));
    server.setClock(at('20:00'));
    await correct(lead, ana, { addPunches: [add('out', '17:00')] });
    expect((await report()).totals.direct).toEqual(tally(2, 270, 25));
  });

  it('counts a change to a locked day, whose own figures stay', async () => {
    const { companyId, owner, lead, ana, report } = await team();
    const [, clockOut] = await ana.work(at('09:00'), at('17:00'));
    server.setClock(at('09:00', '2026-03-05'));
    await owner.api.periods.lock({ companyId, from: MONDAY, to: MONDAY });
    await correct(lead, ana, move(clockOut, 'out', '16:30'));
    expect((await ana.day(MONDAY)).workedMin).toBe(480);
    expect((await report()).totals.direct).toEqual(tally(1, 0, 30));
  });

  it('lists waiting requests, oldest first, with whom they wait for, also as CSV', async () => {
    const { company, companyId, owner, lead, ana, report } = await team();
    const ben = await company.hire({ name: '=Ben()', teamId: await company.addTeam() });
    const [clockIn] = await ana.work(at('09:00'), at('17:00'));
    const { id } = await correct(ana, ana, move(clockIn, 'in', '08:00'));
    server.setClock(at('17:00', TUESDAY));
    await ben.api.leave.create({ ...ben.key, typeId: 'paid', from: '2026-04-06', to: '2026-04-07' });
    server.setClock(at('18:00', '2026-03-05'));

    expect((await report(owner, { from: '2026-03-05', to: '2026-03-05' })).unanswered).toMatchObject([
      { kind: 'correction', name: 'Ana Ruiz', from: MONDAY, ageMin: 73 * 60, waitingFor: [{ name: 'Leo Lead' }] },
      { kind: 'leave', to: '2026-04-07', ageMin: 49 * 60, waitingFor: [{ name: 'Olga Owner' }] },
    ]);
    expect((await report(lead)).unanswered).toHaveLength(1);

    await lead.api.corrections.decide({ id, status: 'approved' });
    const linesOf = async (part) =>
      (await (await owner.api.audit.reportFile({ companyId, ...WEEK, part })).text()).trimEnd().split('\r\n').slice(1);
    expect(await linesOf('unanswered')).toEqual([
      `"'=Ben()",leave,2026-04-06,2026-04-07,2026-03-03T16:00:00.000Z,2,Olga Owner`,
    ]);
    expect(await linesOf('managers')).toEqual(['Leo Lead,0,0,0,1,60,0,0,0,0,0,1']);
  });
});
