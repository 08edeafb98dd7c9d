import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { add, at, correct, crew, iso, MONDAY, TUESDAY } from './support/records.ts';

const server = useServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const kindsOf = async (member) => (await member.alerts()).map(({ kind }) => kind);

async function lockedMarch() {
  const team = await crew(server);
  await team.ana.work(at('08:00'), at('15:00'));
  await server.travelTo('2026-04-02T09:00:00Z');
  await team.owner.api.periods.lock({ companyId: team.companyId, ...MARCH });
  return team;
}

describe('behind a lock', () => {
  it('the inbox shows the evidence that arrived since', async () => {
    const { ana, inbox } = await lockedMarch();
    const { id } = await ana.upload('out', at('19:00'));
    expect((await inbox()).find(({ kind }) => kind === 'held_punch').punches).toMatchObject([{ id }]);
  });

  it('a day tells how it works out now, and where the difference is paid', async () => {
    const { ana, lead } = await lockedMarch();
    expect(await ana.day(MONDAY)).toMatchObject({ locked: true, live: null, adjustments: [] });
    await correct(lead, ana, { addPunches: [add('in', '18:00'), add('out', '20:00')] });

    const adjustment = { date: MONDAY, postedOn: '2026-04-01', workedMin: 120, overtimeMin: 60 };
    const day = await ana.day(MONDAY);
    expect(day).toMatchObject({ workedMin: 420, adjustments: [adjustment], live: { workedMin: 540 } });
    expect(day.live.pay.at(-1)).toMatchObject({ rule: 'daily_overtime', start: iso('19:00') });
    expect(await ana.api.history.days({ ...ana.key, ...MARCH })).toMatchObject({
      locks: [MARCH],
      adjustments: [],
      changedSinceLock: [adjustment],
    });
  });

  it('a leaver whose only entry takes hours away is still listed', async () => {
    const { ana, lead, owner, companyId } = await lockedMarch();
    await correct(lead, ana, { voidPunchIds: (await ana.day(MONDAY)).punches.map(({ id }) => id) });
    await owner.api.members.remove(ana.key);
    const { timesheets } = await owner.api.periods.timesheets({ companyId, from: '2026-04-01', to: '2026-04-30' });
    expect(timesheets.find(({ name }) => name === ana.name).totals.workedMin).toBe(-420);
  });
});

it('alerts the nearest manager to a dispute, until it is settled', async () => {
  const { ana, lead, owner, companyId } = await crew(server);
  const { totals } = await ana.api.periods.timesheet({ ...ana.key, ...MARCH });
  const answer = (status) =>
    ana.api.periods.answer({ ...ana.key, ...MARCH, totals, status, comment: 'A day is missing' });

  await answer('disputed');
  expect([await kindsOf(lead), await kindsOf(owner)]).toEqual([['timesheet_disputed'], []]);
  await answer('confirmed');
  expect(await kindsOf(lead)).toEqual([]);
  await answer('disputed');
  expect(await kindsOf(lead)).toEqual(['timesheet_disputed']);
  await lead.api.periods.approve({ companyId, ...MARCH, timesheets: [{ ...ana.key, totals }] });
  expect(await kindsOf(lead)).toEqual([]);
});

it('lets a request be withdrawn once, which changes no punch and frees the period', async () => {
  const { ana, lead, owner, companyId, inbox } = await crew(server);
  await server.travelTo(at('09:00', TUESDAY));
  const { id } = await correct(ana, ana, { addPunches: [add('in', '08:00'), add('out', '12:00')] });
  await ana.api.corrections.withdraw({ id });

  expect(await refusal(ana.api.corrections.withdraw({ id }))).toBe('409 ALREADY_DECIDED');
  expect(await refusal(lead.api.corrections.decide({ id, status: 'approved' }))).toBe('409 ALREADY_DECIDED');
  expect(await ana.day(MONDAY)).toMatchObject({
    punches: [],
    corrections: [{ status: 'withdrawn', selfDeclared: false }],
  });
  expect([await inbox(), await kindsOf(lead)]).toEqual([[], []]);
  await owner.api.periods.lock({ companyId, ...MARCH });
});

it('offers the review of one’s own day only to someone with nobody above them', async () => {
  const { ana, lead } = await crew(server);
  const { owner } = await foundCompany(server);
  const days = await Promise.all([ana, lead, owner].map((member) => member.day(MONDAY)));
  expect(days.map(({ can }) => can.review)).toEqual([false, false, true]);
});
