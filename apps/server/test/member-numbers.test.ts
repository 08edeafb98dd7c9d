import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { askAndErase } from './support/privacy.ts';

const server = useServer();
const seenBy = async (reader, company, member) =>
  (await reader.api.members.list({ companyId: company.companyId })).members.find(
    ({ membershipId }) => membershipId === member.key.membershipId,
  );

describe('employee numbers and payroll ids', () => {
  it('refuse a number that someone else in the company has', async () => {
    const [company, other] = [await foundCompany(server), await foundCompany(server)];
    const [ana, ben] = [await company.hire(), await company.hire()];
    const number = ({ owner }, { key }) => refusal(owner.api.members.update({ ...key, employeeNumber: '007' }));
    await number(company, ana);
    expect(await number(company, ben)).toBe('409 EMPLOYEE_NUMBER_TAKEN');
    expect(await number(company, ana)).toBe('not refused');
    expect(await number(other, other.owner)).toBe('not refused');
  });

  it('take a leaver’s payroll id and nothing else of theirs, and none for someone erased', async () => {
    const company = await foundCompany(server);
    const { members } = company.owner.api;
    const [ana, ben] = [await company.hire(), await company.hire()];
    await members.remove(ana.key);
    await askAndErase(server, company, ben);
    expect(await refusal(members.update({ ...ben.key, payrollId: '8' }))).toBe('409 MEMBER_REMOVED');
    expect(await refusal(members.update({ ...ana.key, payrollId: '7', role: 'admin' }))).toBe('409 MEMBER_REMOVED');
    await members.update({ ...ana.key, payrollId: '7' });
    expect(await seenBy(company.owner, company, ana)).toMatchObject({ payrollId: '7', status: 'removed' });
  });

  it('keep their zeros, stay when left out, go when blank, and show to admins alone', async () => {
    const company = await foundCompany(server);
    const [ana, lead] = [await company.hire(), await company.hire({ role: 'team_lead' })];
    await company.owner.api.members.update({ ...ana.key, employeeNumber: ' 007 ', payrollId: '000123' });
    expect(await seenBy(lead, company, ana)).toMatchObject({ employeeNumber: null, payrollId: null });
    await company.owner.api.members.update({ ...ana.key, payrollId: '' });
    expect(await seenBy(company.owner, company, ana)).toMatchObject({ employeeNumber: '007', payrollId: null });
  });
});
