import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { addDays, FLAGS, localDate, ROLES } from '@timekeeping/rules';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDemoCompany, SIGN_INS } from '../src/demo/create.ts';
import { withoutDurability } from '../src/demo/throwaway.ts';
import { packOf, verdictOn } from './support/evidence.ts';
import { clientFor, startTestServer } from './support/index.ts';

const MAIN = new URL('../src/main.ts', import.meta.url).pathname;
const SLOW = { timeout: 120_000 };

async function signIn(url: string, { email, password }) {
  const { api } = clientFor(url, (await clientFor(url).api.accounts.signIn({ email, password })).token);
  return { api, workspaces: (await api.accounts.me()).workspaces };
}

async function expectBusyNow({ api, workspaces: [{ companyId }] }) {
  const { counts } = await api.status.list({ companyId });
  for (const status of ['on_shift', 'on_break', 'absent', 'off']) expect(counts[status], status).toBeGreaterThan(0);
}

describe('timekeeping demo', () => {
  it('ignores DATABASE_URL, prints a working sign-in for each role, and leaves nothing behind', SLOW, async () => {
    const TMPDIR = await mkdtemp(join(tmpdir(), 'timekeeping-test-'));
    const demo = spawn(process.execPath, [MAIN, 'demo', '--port', '0'], {
      env: { TMPDIR, DATABASE_URL: 'not a database' },
    });
    onTestFinished(async () => {
      demo.kill();
      await rm(TMPDIR, { recursive: true, force: true });
    });
    let output = '';
    for await (const line of createInterface(demo.stdout)) {
      output += `${line}\n`;
      if (line.includes('when you stop it')) break;
    }
    const [url] = output.match(/http:\S+/);
    const printed = [...output.matchAll(/(?<email>\S+@\S+) +(?<password>\S+)/g)];
    const accounts = await Promise.all(printed.map(({ groups }) => signIn(url, groups)));

    expect(accounts.map(({ workspaces }) => workspaces[0].role)).toEqual([...ROLES.toReversed(), 'auditor']);
    expect(accounts[1].workspaces.map(({ timeZone }) => timeZone).sort()).toEqual([
      'America/Los_Angeles',
      'Europe/Madrid',
    ]);
    await expectBusyNow(accounts[0]);
    expect(await readdir(TMPDIR)).toHaveLength(1);

    demo.kill('SIGINT');
    expect(await once(demo, 'exit')).toEqual([0, null]);
    expect(await readdir(TMPDIR)).toEqual([]);
  });

  it.each([
    ['on the Sunday night when Madrid puts its clocks back', '2026-10-25T02:10:00Z'],
    ['just after midnight on a Monday in Los Angeles', '2026-03-09T07:05:00Z'],
  ])('has people at work and a history of every kind %s', SLOW, async (_, now) => {
    const server = await startTestServer({ now });
    onTestFinished(server.close);
    await withoutDurability(server.service, server.dataDir, (quick) =>
      createDemoCompany(quick, server.now(), () => {}),
    );
    const [owner, , lead, employee, auditor] = await Promise.all(
      SIGN_INS.map((account) => signIn(server.url, account)),
    );
    await expectBusyNow(owner);
    await expectBusyNow(lead);
    await expectBusyNow(auditor);
    expect(await employee.api.punches.clock({ membershipId: employee.workspaces[0].membershipId })).toMatchObject({
      state: 'off',
    });

    const { members } = await owner.api.members.list({ companyId: owner.workspaces[0].companyId });
    expect(new Set(members.map(({ status }) => status))).toEqual(new Set(['active', 'invited', 'removed']));

    const to = localDate(server.now(), 'UTC');
    const days = [];
    for (const { membershipId } of members) {
      const history = await owner.api.history.days({ membershipId, from: addDays(to, -60), to });
      days.push(...history.days.map((day) => ({ membershipId, ...day })));
    }
    const flagged = days.filter(({ flags }) => flags.length > 0);
    expect(new Set(flagged.flatMap(({ flags }) => flags))).toEqual(new Set(FLAGS));
    expect(flagged.length).toBeLessThan(days.length / 20);
    expect(days.some(({ doubleTimeMin }) => doubleTimeMin > 0)).toBe(true);

    const details = await Promise.all(
      flagged.map(({ membershipId, date }) => owner.api.history.day({ membershipId, date })),
    );
    const decisions = details.flatMap(({ corrections }) => corrections.map(({ status }) => status));
    expect(new Set(decisions)).toEqual(new Set(['approved', 'rejected', 'pending']));
    const findings = details.flatMap((day) => day.findings.map(({ kind }) => kind));
    expect(findings).toEqual(expect.arrayContaining(['late_upload', 'wrong_clock']));

    const pack = await packOf(owner, { companyId: owner.workspaces[0].companyId, from: addDays(to, -30), to });
    expect((await verdictOn(pack)).faults).toEqual([]);
  });
});
