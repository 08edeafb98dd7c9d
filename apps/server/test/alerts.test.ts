import { ALERTS_PER_PAGE } from '@timekeeping/contract';
import { addDays } from '@timekeeping/rules';
import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const DATE = '2026-03-02';
const at = (time: string, date = DATE) => `${date}T${time}+01:00`;
const kinds = async (member) => (await member.alerts()).map(({ kind }) => kind);
const kindsOfEach = (...members) => Promise.all(members.map(kinds));
const unread = async (member) => (await member.api.alerts.unread()).count;

async function crew(options = {}) {
  const company = await foundCompany(server, options);
  const lead = await company.hire({ name: 'Lena Lead', role: 'team_lead' });
  const ana = await company.hire();
  await company.schedule(ana, DATE, '09:00', '17:00');
  return { company, owner: company.owner, lead, ana };
}

describe('who gets an alert', () => {
  it('is not listed, counted or markable for someone who has lost scope', async () => {
    const { company, owner, lead, ana } = await crew();
    await ana.punch('in', at('09:07:00'));
    const [{ id }] = await lead.alerts();
    await owner.api.members.update({ ...ana.key, teamId: await company.addTeam() });
    expect([await kinds(lead), await unread(lead)]).toEqual([[], 0]);
    expect(await refusal(lead.api.alerts.markRead({ id }))).toBe('404 NOT_FOUND');
    expect(await kinds(ana)).toEqual(['late']);
  });

  it('goes to the member and their leads, and no higher', async () => {
    const { company, owner, lead, ana } = await crew();
    const [secondLead, colleague] = [await company.hire({ role: 'team_lead' }), await company.hire()];
    await ana.punch('in', at('09:07:00'));
    expect(await kindsOfEach(ana, lead, secondLead, colleague, owner)).toEqual([['late'], ['late'], ['late'], [], []]);
    const about = { membershipId: ana.membershipId, name: 'Ana Ruiz', date: DATE, read: false };
    expect([await ana.alerts(), await lead.alerts()]).toMatchObject([
      [{ ...about, own: true }],
      [{ ...about, own: false }],
    ]);
  });

  it('goes to the next role up where there is no lead', async () => {
    const { company, owner, lead } = await crew();
    const manager = await company.hire({ role: 'dept_manager', teamId: await company.addTeam() });
    const leaderless = await company.hire({ name: 'No Lead', teamId: await company.addTeam() });
    const teamless = await company.hire({ name: 'No Team', teamId: null });
    for (const member of [lead, leaderless, teamless]) {
      await company.schedule(member, DATE, '07:00', '15:00');
      await member.punch('in', at('07:30:00'));
    }
    const about = async (member) => (await member.alerts()).map(({ name }) => name);
    expect([await about(manager), await about(owner)]).toEqual([['No Lead', 'Lena Lead'], ['No Team']]);
  });
});

describe('when an alert is made', () => {
  it('is late from the first second after the grace, once however the day goes on', async () => {
    const { company, lead, ana } = await crew();
    await company.schedule(lead, DATE, '09:00', '17:00');
    await lead.punch('in', at('09:05:00'));
    await ana.punch('in', at('09:05:01'));
    const first = await lead.alerts();
    await ana.punch('out', at('12:00:00'));
    await ana.work(at('13:00:00'), at('17:00:00'));
    expect(first).toMatchObject([{ kind: 'late', name: 'Ana Ruiz' }]);
    expect(await lead.alerts()).toEqual(first);
  });

  it('turns a no-show into lateness, or into nothing when an offline punch was on time', async () => {
    const { company, lead, ana } = await crew();
    const ben = await company.hire();
    await company.schedule(ben, DATE, '09:00', '17:00');
    await server.travelTo(at('09:05:00'));
    expect(await kinds(lead)).toEqual([]);
    await server.travelTo(at('09:05:01'));
    expect(await kindsOfEach(ana, ben, lead)).toEqual([['no_show'], ['no_show'], ['no_show', 'no_show']]);
    await ana.punch('in', at('09:40:00'));
    await ben.upload('in', at('08:58:00'));
    expect(await kindsOfEach(ana, ben, lead)).toEqual([['late'], [], ['late']]);
  });

  it('finds a missing punch at the check hour of the branch’s zone, and resolves it with the clock-out', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire({ branchId: await company.addBranch({ timeZone: 'America/Los_Angeles' }) });
    await ana.punch('in', `${DATE}T09:00:00-08:00`);
    await server.travelTo(`${DATE}T22:59:59-08:00`);
    expect(await kinds(ana)).toEqual([]);
    await Promise.all([1, 2, 3].map(() => server.travelTo(`${DATE}T23:00:00-08:00`)));
    expect(await company.owner.alerts()).toMatchObject([{ kind: 'missing_punch', date: DATE, branchName: 'North' }]);
    await ana.upload('out', `${DATE}T17:00:00-08:00`);
    expect(await kindsOfEach(ana, company.owner)).toEqual([[], []]);
  });

  it('leaves a night shift alone until an hour after its end', async () => {
    const company = await foundCompany(server);
    const ana = await company.hire();
    await company.schedule(ana, DATE, '22:00', '06:00');
    await ana.punch('in', at('22:00:00'));
    await server.travelTo(at('06:59:59', '2026-03-03'));
    expect(await kinds(ana)).toEqual([]);
    await server.travelTo(at('07:00:00', '2026-03-03'));
    expect(await ana.alerts()).toMatchObject([{ kind: 'missing_punch', date: DATE }]);
  });

  it('makes all that fell due while the server was down for weeks', async () => {
    const { company, lead, ana } = await crew();
    for (const date of ['2026-03-04', '2026-03-12']) await company.schedule(ana, date, '09:00', '17:00');
    await ana.punch('in', at('09:00:00'));
    await server.restart(() => server.setClock(at('12:00:00', '2026-03-25')));
    await expect
      .poll(async () => (await lead.alerts().catch(() => [])).map(({ kind, date }) => `${date} ${kind}`), {
        timeout: 10_000,
      })
      .toEqual(['2026-03-12 no_show', '2026-03-04 no_show', '2026-03-02 missing_punch']);
  });

  it('resolves when the shift goes, and is the same alert when the shift returns', async () => {
    const { company, owner, lead } = await crew();
    const ben = await company.hire();
    const id = await company.schedule(ben, DATE, '06:00', '14:00');
    await ben.punch('in', at('06:30:00'));
    const first = await lead.alerts();
    await owner.api.shifts.remove({ ...ben.key, id });
    expect(await kindsOfEach(ben, lead)).toEqual([[], []]);
    await company.schedule(ben, DATE, '06:00', '14:00');
    expect([first.length, await lead.alerts()]).toEqual([1, first]);
  });

  it('asks the leads for a decision, then tells the member and resolves what the correction mends', async () => {
    const { company, lead, ana } = await crew();
    const secondLead = await company.hire({ role: 'team_lead' });
    const { id: punchId } = await ana.punch('in', at('09:20:00'));
    const request = { ...ana.key, punchId, proposedType: 'in', proposedTime: at('09:00:00'), reason: 'Flat battery' };
    const { id } = await ana.api.corrections.create(request);
    expect(await kindsOfEach(ana, secondLead)).toEqual([['late'], ['correction_requested', 'late']]);
    await lead.api.corrections.decide({ id, status: 'approved' });
    expect(await kindsOfEach(ana, lead, secondLead)).toEqual([['correction_decided'], [], []]);
  });

  it('tells only the member that a password reset was issued', async () => {
    const { owner, lead, ana } = await crew();
    await owner.api.accounts.issuePasswordReset(ana.key);
    expect(await kindsOfEach(ana, lead, owner)).toEqual([['password_reset'], [], []]);
  });
});

describe('reading alerts', () => {
  it('marks one as read for its recipient alone', async () => {
    const { lead, ana } = await crew();
    await ana.punch('in', at('09:07:00'));
    const [{ id }] = await ana.alerts();
    expect(await refusal(lead.api.alerts.markRead({ id }))).toBe('404 NOT_FOUND');
    await ana.api.alerts.markRead({ id });
    expect([await unread(ana), await unread(lead)]).toEqual([0, 1]);
    expect(await ana.alerts()).toMatchObject([{ id, read: true }]);
  });

  it('pages through the alerts of several companies, and marks all but those that came later', async () => {
    const [first, second] = [await foundCompany(server), await foundCompany(server)];
    const ana = await first.hire();
    const places = [
      [first, ana],
      [second, await second.place(ana)],
    ];
    const total = ALERTS_PER_PAGE + 2;
    for (let day = total; day > 0; day--) {
      const [company, member] = places[day % 2];
      await company.schedule(member, addDays(DATE, -day), '09:00', '17:00');
    }
    const page = await ana.api.alerts.list();
    const rest = await ana.api.alerts.list({ before: page.next });
    const dates = Array.from({ length: total }, (_, index) => addDays(DATE, -1 - index));
    expect([...page.alerts, ...rest.alerts].map(({ date }) => date)).toEqual(dates);
    expect([rest.next, await unread(ana)]).toEqual([null, ALERTS_PER_PAGE]);

    await ana.api.alerts.markAllRead({ upTo: page.alerts[1].id });
    expect(await unread(ana)).toBe(1);
    expect((await ana.http('POST', '/alerts/read')).status).toBe(200);
    expect([await unread(ana), await unread(first.owner)]).toEqual([0, total / 2]);
  });
});
