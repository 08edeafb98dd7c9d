import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, MINUTE } from '@timekeeping/rules';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { operatedServer, scratchFolder, tablesOf, timekeeping } from './support/backup.ts';
import { clientFor, foundCompany, freshData, PASSWORD, refusal } from './support/index.ts';

const BY_HAND = { TIMEKEEPING_BACKUP_FOLDER_DAYS: '0' };

async function backUp({ dataDir, databaseUrl }, env = {}) {
  const file = join(scratchFolder(), 'backup.tar.gz');
  const result = await timekeeping(['backup', '--data', dataDir, '--to', file], { DATABASE_URL: databaseUrl, ...env });
  return { file, ...result };
}

/** Restores to a new place, and starts a server there. */
async function restored(file: string, now: () => number, ...options: string[]) {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  expect(await timekeeping(['restore', file, '--data', dataDir, ...options], { DATABASE_URL })).toMatchObject({
    failed: false,
  });
  const settings = readSettings({ DATABASE_URL, ...BY_HAND });
  const tables = await tablesOf({ dataDir, databaseUrl: DATABASE_URL });
  const server = await startServer({ host: '127.0.0.1', port: 0, dataDir, settings, now });
  onTestFinished(server.close);
  return { tables, as: (token?: string) => clientFor(server.url, token).api };
}

it('refuses to back up where there is no data, and makes nothing', async () => {
  const { dataDir, DATABASE_URL, remove } = await freshData();
  onTestFinished(remove);
  const { file, failed, stderr } = await backUp({ dataDir, databaseUrl: DATABASE_URL });
  expect([failed, stderr]).toEqual([true, expect.stringContaining('holds no Timekeeping data')]);
  expect([readdirSync(dataDir), readdirSync(join(file, '..'))]).toEqual([[], []]);
});

it('refuses to restore over data', async () => {
  const { server, location } = await operatedServer(BY_HAND);
  const { file } = await backUp(location);
  await foundCompany(server);
  const before = await tablesOf(location);
  const result = await timekeeping(['restore', file, '--data', server.dataDir], { DATABASE_URL: location.databaseUrl });
  expect(result).toMatchObject({ failed: true, stderr: expect.stringContaining('overwrites nothing') });
  expect(await tablesOf(location)).toEqual(before);
});

it('takes one moment of the data while punches arrive', async () => {
  const { server, location } = await operatedServer(BY_HAND);
  const company = await foundCompany(server);
  const ana = await company.hire();
  const acknowledged = [];
  const punch = async () => {
    const { id } = await ana.punch(acknowledged.length % 2 ? 'out' : 'in', server.now() + HOUR);
    acknowledged.push(id);
  };
  await punch();
  let backup = null;
  const backingUp = backUp(location).then((result) => (backup = result));
  while (!backup) await punch();
  await backingUp;
  expect([backup.failed, statSync(backup.file).mode & 0o777]).toEqual([false, 0o600]);

  const { tables } = await restored(backup.file, server.now);
  const ids = tables.punches.map((row) => JSON.parse(row).id);
  expect(ids.length).toBeGreaterThan(1);
  expect(ids.sort()).toEqual(acknowledged.slice(0, ids.length).sort());
  // A punch and its audit entry are one transaction, in different tables.
  const audited = tables.audit_entries
    .map((row) => JSON.parse(row).subjectId)
    .filter((id) => acknowledged.includes(id));
  expect(audited.sort()).toEqual(ids);
});

it('keeps people signed in, and drops what must not come back', async () => {
  const { server, location } = await operatedServer(BY_HAND);
  const company = await foundCompany(server);
  const [ana, ben] = [await company.hire(), await company.hire()];
  const { id } = await company.exportFile({ from: '2026-03-01', to: '2026-03-02' });
  const { resetToken } = await company.owner.api.accounts.issuePasswordReset(ben.key);
  const { file } = await backUp(location);
  const newer = await server.anonymous.api.accounts.refresh({ refreshToken: ana.session.refreshToken });

  const { as } = await restored(file, () => server.now() + MINUTE);
  expect((await as(ana.token).accounts.me()).dataEpoch).not.toBe(server.service.dataEpoch);
  expect((await as().accounts.refresh({ refreshToken: ben.session.refreshToken })).user.email).toBe(ben.email);
  expect(await refusal(as().accounts.refresh({ refreshToken: newer.refreshToken }))).toBe('401 NOT_SIGNED_IN');
  expect(await refusal(as().accounts.resetPassword({ resetToken, password: PASSWORD }))).toMatch('LINK_EXPIRED');
  expect(await refusal(as(company.owner.token).exports.get({ id }))).toBe('404 NOT_FOUND');
});

it('ends every session, key, invitation and calendar link when asked to, and keeps passwords', async () => {
  const { server, location } = await operatedServer(BY_HAND);
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const { key } = await owner.api.apiKeys.create({ companyId, name: 'Payroll', scopes: ['timesheets'] });
  await company.invite({ email: 'ben@example.test' });
  await owner.api.schedules.makeCalendarLink({ companyId });
  const { file } = await backUp(location);

  const { as, tables } = await restored(file, server.now, '--revoke-access');
  expect([tables.sessions, tables.invites, tables.calendar_links]).toEqual([[], [], []]);
  expect(await refusal(as(owner.token).accounts.me())).toBe('401 NOT_SIGNED_IN');
  expect(await refusal(as(key).companies.get({ companyId }))).toBe('401 KEY_REFUSED');
  expect((await as().accounts.signIn({ email: owner.email, password: PASSWORD })).user.email).toBe(owner.email);
});

it('includes a key that is given as a setting, and refuses to go without it', async () => {
  const key = { TIMEKEEPING_SECRET_KEY: 'k'.repeat(32) };
  const { server, location, operator } = await operatedServer({ ...BY_HAND, ...key });
  expect(await backUp(location)).toMatchObject({ failed: true, stderr: expect.stringContaining('secret key') });
  const { as } = await restored((await backUp(location, key)).file, server.now);
  expect((await as(operator.token).accounts.me()).user.email).toBe(operator.email);
});

describe.runIf(process.env.TEST_POSTGRES_URL)('PostgreSQL’s tools', () => {
  /** A PATH with nothing on it but this script as pg_dump. */
  function pgDump(script: string) {
    const PATH = scratchFolder();
    writeFileSync(join(PATH, 'pg_dump'), `#!/bin/sh\n${script}`, { mode: 0o755 });
    return { PATH };
  }

  it('are named when missing or too old, and never get the password as an argument', async () => {
    const { location } = await operatedServer(BY_HAND);
    expect((await backUp(location, { PATH: scratchFolder() })).stderr).toMatch('pg_dump is not on PATH');
    const old = await backUp(location, pgDump('echo "pg_dump (PostgreSQL) 9.6.24"'));
    expect([old.stderr, existsSync(old.file)]).toEqual([expect.stringContaining('pg_dump 9 is too old'), false]);

    const { stderr } = await backUp(location, pgDump('[ "$1" = --version ] && echo 99 || { echo "$@" >&2; exit 1; }'));
    expect(stderr).toMatch('--dbname=postgres://postgres@127.0.0.1');
    expect(stderr).not.toMatch(new URL(location.databaseUrl).password);
  });
});
