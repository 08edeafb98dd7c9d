import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { JOBS } from '@timekeeping/service';
import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const HEADER = 'employee email,name,date,first in,last out,worked,regular,overtime,flags';
const morning = (member, date = '2026-03-02') => member.work(`${date}T08:00:00+01:00`, `${date}T12:00:00+01:00`);
const rowsOf = ({ text }) => text.trimEnd().split('\r\n').slice(1);

describe('refusals', () => {
  it('takes 93 days and no more, and no range that runs backwards', async () => {
    const { owner, companyId } = await foundCompany(server);
    const create = (from, to) => refusal(owner.api.exports.create({ companyId, from, to }));
    expect(await create('2026-01-01', '2026-04-04')).toBe('400 RANGE_TOO_LONG');
    expect(await create('2026-01-02', '2026-01-01')).toBe('400 BAD_RANGE');
    expect(await create('2026-02-29', '2026-03-01')).toBe('400 BAD_INPUT');
    expect((await owner.api.exports.list({ companyId })).exports).toEqual([]);
    expect(await create('2026-01-01', '2026-04-03')).toBe('not refused');
  });

  it("holds only the manager's department, and closes to them when someone in it moves away", async () => {
    const company = await foundCompany(server);
    const teamId = await company.addTeam({ departmentId: await company.addDepartment() });
    const [manager, ana] = [await company.hire({ role: 'dept_manager', teamId }), await company.hire({ teamId })];
    await morning(ana);
    await morning(company.owner);
    const file = await company.exportFile(MARCH, manager);
    expect(rowsOf(file)).toEqual([`${ana.email},Ana Ruiz,2026-03-02,08:00,12:00,4:00,4:00,0:00,`]);

    const ownersFile = await company.owner.api.exports.create({ companyId: company.companyId, ...MARCH });
    expect(await refusal(manager.api.exports.get({ id: ownersFile.id }))).toBe('404 NOT_FOUND');
    await company.owner.api.members.update({ ...ana.key, teamId: company.teamId });
    expect(await refusal(manager.api.exports.file({ id: file.id }))).toBe('404 NOT_FOUND');
    expect((await manager.api.exports.list({ companyId: company.companyId })).exports).toEqual([]);
  });
});

describe('the standard CSV', () => {
  it("has both ends of the range, leavers, each branch's own clock, and a count of what is unresolved", async () => {
    const company = await foundCompany(server);
    const west = await company.addBranch({ timeZone: 'America/Los_Angeles' });
    const [ana, zoe] = [await company.hire(), await company.hire({ name: 'Zoe Park', branchId: west })];
    await company.schedule(ana, '2026-03-03', '07:00', '16:00');
    await company.schedule(ana, '2026-03-04', '07:00', '16:00');
    await morning(ana, '2026-03-02');
    await ana.work('2026-03-03T08:00:00+01:00', '2026-03-03T17:30:00+01:00');
    await zoe.work('2026-03-03T22:00:00-08:00', '2026-03-04T06:00:00-08:00');
    await ana.punch('in', '2026-03-05T08:00:00+01:00', { lat: null, lng: null });
    await morning(ana, '2026-03-06');
    await company.owner.api.members.remove(ana.key);

    const file = await company.exportFile({ from: '2026-03-03', to: '2026-03-05' });
    expect(file.text).toBe(
      [
        `\uFEFF${HEADER}`,
        `${ana.email},Ana Ruiz,2026-03-03,08:00,17:30,9:30,8:00,1:30,late`,
        `${ana.email},Ana Ruiz,2026-03-04,,,0:00,0:00,0:00,absent`,
        `${ana.email},Ana Ruiz,2026-03-05,08:00,,0:00,0:00,0:00,missing_punch;no_location`,
        `${zoe.email},Zoe Park,2026-03-03,22:00,06:00,8:00,8:00,0:00,`,
        '',
      ].join('\r\n'),
    );
    expect(file).toMatchObject({ status: 'ready', dayCount: 4, unresolvedDayCount: 1 });
    expect(rowsOf(await company.exportFile({ ...MARCH, branchId: west }))).toHaveLength(1);
  });

  it('keeps names as text', async () => {
    const company = await foundCompany(server);
    const names = {
      '=SUM(A1)': `"'=SUM(A1)"`,
      '@a\nb': `"'@a\nb"`,
      'Doe, Jo': '"Doe, Jo"',
      'Jo "Ace" Lee': '"Jo ""Ace"" Lee"',
      Müller: 'Müller',
    };
    for (const name of Object.keys(names)) await morning(await company.hire({ name }));
    const { text } = await company.exportFile(MARCH);
    for (const cell of Object.values(names)) expect(text).toContain(`example.test,${cell},2026-03-02,`);
  });

  it('adds double time where a policy in the range has it', async () => {
    const company = await foundCompany(server);
    const { owner, companyId } = company;
    await owner.api.policies.change({ companyId, doubleTimeAfterMin: 720, effectiveFrom: '2026-03-31' });
    await owner.work('2026-03-31T06:00:00+02:00', '2026-03-31T19:00:00+02:00');
    expect((await company.exportFile(MARCH)).text).toBe(
      `\uFEFF${HEADER},double time\r\n${owner.email},Olga Owner,2026-03-31,06:00,19:00,13:00,8:00,4:00,,1:00\r\n`,
    );
    expect((await company.exportFile({ ...MARCH, to: '2026-03-30' })).text).toBe(`\uFEFF${HEADER}\r\n`);
  });

  it('downloads under a name, and is deleted after a week', async () => {
    const company = await foundCompany(server);
    const { id } = await company.exportFile(MARCH);
    const { headers } = await fetch(`${server.url}/api/v1/exports/${id}/file`, {
      headers: { authorization: `Bearer ${company.owner.token}` },
    });
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('content-disposition')).toContain('timesheet_2026-03-01_2026-03-31.csv');
    server.setClock('2026-03-10T00:00:00Z');
    await JOBS.oldExports.run(server.service);
    expect(await refusal(company.owner.api.exports.get({ id }))).toBe('404 NOT_FOUND');
    expect(existsSync(join(server.dataDir, 'files', id))).toBe(false);
  });
});
