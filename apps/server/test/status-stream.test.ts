import { API_PREFIX } from '@timekeeping/contract';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../src/server.ts';
import { clientFor, foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const at = (time: string, date = '2026-03-02') => `${date}T${time}:00+01:00`;
const eventually = (read: () => unknown) => expect.poll(read, { timeout: 10_000, interval: 20 });

/** Follows the stream as a hub would. `ended` is how it stopped. */
async function openHub(reader, { companyId }) {
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const stream = await reader.api.status.stream({ companyId }, { signal: stop.signal });
  const events = [];
  const members = new Map();
  async function follow() {
    for await (const event of stream) {
      events.push(event);
      if (event.type === 'snapshot') members.clear();
      for (const member of event.members) members.set(member.membershipId, member);
      for (const id of event.removed) members.delete(id);
    }
  }
  const ended = refusal(follow()).catch(() => 'cut');
  await eventually(() => events[0]?.type).toBe('snapshot');
  return {
    events,
    ended,
    members,
    row: ({ membershipId }) => members.get(membershipId),
    names: () => [...members.values()].map(({ name }) => name).sort(),
  };
}

async function crew() {
  const company = await foundCompany(server);
  const otherTeamId = await company.addTeam();
  const lead = await company.hire({ name: 'Lena', role: 'team_lead' });
  const ana = await company.hire({ name: 'Ana' });
  const otto = await company.hire({ name: 'Otto', teamId: otherTeamId });
  return { company, otherTeamId, lead, ana, otto, change: company.owner.api.members.update };
}

it('refuses an employee before it opens', async () => {
  const { company, ana } = await crew();
  expect(await refusal(ana.api.status.stream({ companyId: company.companyId }))).toBe('403 NOT_PERMITTED');
});

it('ends when its reader is demoted or removed', async () => {
  const { company, lead, change } = await crew();
  const admin = await company.hire({ role: 'admin' });
  const [leadsHub, adminsHub] = [await openHub(lead, company), await openHub(admin, company)];
  await change({ ...lead.key, role: 'employee' });
  await company.owner.api.members.remove(admin.key);
  expect([await leadsHub.ended, await adminsHub.ended]).toEqual(['403 NOT_PERMITTED', '404 NOT_FOUND']);
});

it('tells nothing more once its session has ended, while a hub with the same scope goes on', async () => {
  const { company, ana } = await crew();
  const admin = await company.hire({ role: 'admin' });
  const [hub, ownersHub] = [await openHub(admin, company), await openHub(company.owner, company)];
  await server.anonymous.api.accounts.signOut({ refreshToken: admin.session.refreshToken });
  await ana.punch('in', at('08:00'));
  expect(await hub.ended).toBe('401 NOT_SIGNED_IN');
  expect(hub.row(ana).status).toBe('off');
  await eventually(() => ownersHub.row(ana).status).toBe('on_shift');
});

it('sends only the members who changed, and nobody outside the scope', async () => {
  const { company, lead, ana, otto } = await crew();
  const hub = await openHub(lead, company);
  expect(hub.names()).toEqual(['Ana', 'Lena', 'Olga Owner']);
  await otto.punch('in', at('08:00'));
  await ana.punch('in', at('08:00'));
  await eventually(() => hub.row(ana)).toMatchObject({ status: 'on_shift', lastPunchAt: '2026-03-02T07:00:00.000Z' });
  expect(hub.events.slice(1).flatMap(({ members }) => members.map(({ name }) => name))).toEqual(['Ana']);
  expect(JSON.stringify(hub.events)).not.toContain(otto.membershipId);
});

it('follows members into and out of the scope, and its reader to another team', async () => {
  const { company, otherTeamId, lead, ana, otto, change } = await crew();
  const hub = await openHub(lead, company);
  await change({ ...ana.key, teamId: otherTeamId });
  await ana.punch('in', at('08:00'));
  await change({ ...otto.key, teamId: company.teamId });
  await eventually(hub.names).toEqual(['Lena', 'Olga Owner', 'Otto']);
  expect(JSON.stringify(hub.events)).not.toContain('on_shift');
  await otto.punch('in', at('08:01'));
  await eventually(() => hub.row(otto).status).toBe('on_shift');

  await change({ ...lead.key, teamId: otherTeamId });
  await eventually(hub.names).toEqual(['Ana', 'Lena']);
  expect(hub.row(ana).status).toBe('on_shift');
});

it('tells of what time alone changes', async () => {
  const { company, lead, ana } = await crew();
  await company.schedule(ana, '2026-03-02', '09:00', '17:00');
  await lead.punch('in', at('08:00'));
  const hub = await openHub(lead, company);
  server.setClock(at('09:06'));
  await eventually(() => hub.row(ana).status).toBe('absent');
  server.setClock(at('00:00', '2026-03-03'));
  await eventually(() => [hub.row(ana).status, hub.row(lead).forgotClockOut]).toEqual(['off', true]);
});

it('agrees with a direct read after a rush in which hubs keep opening', async () => {
  const { company, lead, ana, otto } = await crew();
  const readers = [lead, company.owner, lead, company.owner];
  const opening = [];
  for (const [index, type] of ['in', 'break_start', 'break_end', 'out'].entries()) {
    opening.push(openHub(readers[index], company));
    await Promise.all([ana, otto, lead].map((member) => member.punch(type, at(`08:${index}0`))));
  }
  for (const [index, hub] of (await Promise.all(opening)).entries()) {
    const { members } = await readers[index].api.status.list({ companyId: company.companyId });
    await eventually(() => hub.members).toEqual(new Map(members.map((member) => [member.membershipId, member])));
  }
});

it('shows a punch that another server took, and lets that server stop with a hub open', async () => {
  const { company, lead, ana } = await crew();
  const { dataDir, settings, now } = server;
  const second = await startServer({ host: '127.0.0.1', port: 0, dataDir, settings, now });
  const hub = await openHub(clientFor(second.url, lead.token), company);
  await ana.punch('in', at('08:00'));
  await eventually(() => hub.row(ana).status).toBe('on_shift');
  await second.close();
  expect(await hub.ended).toBe('cut');
});

it('asks proxies not to hold events back', async () => {
  const { companyId, owner } = await foundCompany(server);
  const { headers, body } = await fetch(`${server.url}${API_PREFIX}/companies/${companyId}/status/stream`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  await body.cancel();
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/event-stream',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
});
