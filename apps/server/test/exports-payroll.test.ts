import { describe, expect, it } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { CODES, csvOf, MARCH, payrollCompany } from './support/payroll.ts';
import { askAndErase } from './support/privacy.ts';
import { at } from './support/records.ts';

const server = useServer();
const work = (member, from: string, to: string, date = '2026-03-02') => member.work(at(from, date), at(to, date));
const columns = (...fields: string[]) => fields.map((field) => ({ field, heading: field.toUpperCase() }));

describe('refusals', () => {
  it('name everyone with hours whom a provider would drop or confuse, and make no file', async () => {
    const { hirePaid, outcomeOf, save, owner } = await payrollCompany(server);
    for (const [name, id] of [
      ['Ana Ruiz', null],
      ['Ben Cole', '7'],
      ['Cy Dunn', '7'],
      ['Di Eng', '=1'],
      ['Ed Fox', '8'],
    ]) {
      await work(await hirePaid(name, id), '08:00', '12:00');
    }
    await save({ ...CODES, columns: columns('payrollId', 'regularMin') });
    for (const format of ['gusto', 'adp', 'paychex', 'summary']) {
      const { id, status, notices } = await outcomeOf({ format });
      expect(status).toBe('failed');
      expect(notices).toEqual([
        { reason: 'no_payroll_id', count: 1, names: ['Ana Ruiz'] },
        { reason: 'shared_payroll_id', count: 2, names: ['Ben Cole', 'Cy Dunn'] },
        { reason: 'unusable_payroll_id', count: 1, names: ['Di Eng'] },
      ]);
      expect(await refusal(owner.api.exports.file({ id }))).toBe('409 EXPORT_NOT_READY');
    }
    await save({ columns: columns('employeeNumber', 'regularMin') });
    expect((await outcomeOf({ format: 'summary' })).notices).toMatchObject([
      { reason: 'no_employee_number', count: 5 },
    ]);
  });

  it('do not stop everyone’s pay for someone who was erased, but say that they are left out', async () => {
    const company = await payrollCompany(server);
    const [ana, ben] = [await company.hirePaid('Ana Ruiz', '1'), await company.hirePaid('Ben Cole', '2')];
    for (const member of [ana, ben]) await work(member, '08:00', '12:00');
    await askAndErase(server, company, ben);
    const file = await company.exportFile({ ...MARCH, format: 'gusto' });
    expect(csvOf(file).slice(1)).toEqual(['Ruiz,Ana,,1,4.00,0.00,0.00']);
    expect(file.notices).toEqual([
      { reason: 'erased_left_out', count: 1, names: [expect.stringMatching(/^Former member/)] },
    ]);
    expect((await company.exportFile(MARCH)).text).toMatch(/Former member .*,4:00,/);
  });

  it('ask for the codes that the hours need', async () => {
    const { hirePaid, outcomeOf } = await payrollCompany(server);
    await work(await hirePaid('Ana Ruiz', '1'), '08:00', '17:00');
    expect((await outcomeOf({ format: 'adp' })).notices).toMatchObject([{ reason: 'no_company_code' }]);
    expect((await outcomeOf({ format: 'paychex' })).notices).toMatchObject([
      { reason: 'no_company_code' },
      { reason: 'no_pay_code', names: ['Regular', 'Overtime'] },
    ]);
  });

  it.each([
    ['names nobody', { columns: columns('regularMin') }],
    ['has no hours', { columns: columns('name') }],
    ['has a pay code without its hours', { columns: columns('name', 'payCode', 'regularMin') }],
    ['would count hours twice', { columns: columns('name', 'payCode', 'hours', 'workedMin') }],
    ['has a formula for a code', { payCodes: { regularMin: '=A1' } }],
    ['has a path for a company code', { adpCompanyCode: '../' }],
  ])('meet a layout that %s', async (_, settings) => {
    expect(await refusal((await payrollCompany(server)).save(settings))).toBe('400 BAD_INPUT');
  });
});

describe('payroll layouts', () => {
  it('have one line for a person at two branches, converted once from the summed minutes', async () => {
    const company = await payrollCompany(server);
    const { owner, companyId, save } = company;
    await owner.api.policies.change({ companyId, doubleTimeAfterMin: 720, effectiveFrom: '2026-03-01' });
    const [ana, ben] = [await company.hirePaid('Ana Ruiz', '007'), await company.hirePaid('Ben Cole', '008')];
    const anaNorth = await company.place(ana, { branchId: await company.addBranch() });
    await work(ben, '06:00', '19:10');
    await work(ana, '08:00', '08:20');
    await work(anaNorth, '08:00', '08:20', '2026-03-03');
    await work(ana, '08:00', '08:20', '2026-03-04');
    const file = (format: string) => company.exportFile({ ...MARCH, format });

    expect(csvOf(await file('summary'))).toEqual([
      'Employee number,Name,E-mail,Worked,Regular,Overtime,Double time,Night,Sunday,Holiday',
      `,Ana Ruiz,${ana.email},1.00,1.00,0.00,0.00,0.00,0.00,0.00`,
      `,Ben Cole,${ben.email},13.17,8.00,4.00,1.17,0.00,0.00,0.00`,
    ]);
    await save({ ...CODES, columns: columns('payrollId', 'to', 'payCode', 'hours') });
    expect(csvOf(await file('summary'))).toEqual([
      'PAYROLLID,TO,PAYCODE,HOURS',
      '007,2026-03-31,Hourly,1.00',
      '008,2026-03-31,Hourly,8.00',
      '008,2026-03-31,OT,4.00',
      '008,2026-03-31,DT,1.17',
    ]);
    expect((await file('gusto')).text.split('\r\n')).toEqual([
      'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
      'Ruiz,Ana,,007,1.00,0.00,0.00',
      'Cole,Ben,,008,8.00,4.00,1.17',
      '',
    ]);
    const adp = await file('adp');
    expect(adp.fileName).toBe('PRX1_EPI.csv');
    expect(csvOf(adp)).toEqual([
      'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
      'X1,20260331,007,1.00,0.00,,',
      'X1,20260331,008,8.00,4.00,DT,1.17',
    ]);
    expect(csvOf(await file('paychex')).slice(0, 3)).toEqual([
      'Client ID,Worker ID,Org,Job Number,Pay Component,Rate,Rate Number,Hours',
      '00420042,007,,,Hourly,,,1.00',
      '00420042,008,,,Hourly,,,8.00',
    ]);
  });

  it('pay a premium on top of its hours, once it has a pay code', async () => {
    const company = await payrollCompany(server);
    await work(await company.hirePaid('Ana Ruiz', '1'), '19:00', '23:30', '2026-03-08');
    const lines = async (format: string) => csvOf(await company.exportFile({ ...MARCH, format }));
    await company.save({ ...CODES, payCodes: { ...CODES.payCodes, nightMin: 'NGT' } });
    expect((await lines('summary'))[1]).toMatch(/,4.50,4.50,0.00,0.00,1.50,4.50,0.00$/);
    expect((await lines('paychex')).slice(1)).toEqual(['00420042,1,,,Hourly,,,4.50', '00420042,1,,,NGT,,,1.50']);
    expect((await lines('adp'))[1]).toBe('X1,20260331,1,4.50,0.00,,,NGT,1.50');
    expect(await lines('gusto')).toEqual([expect.stringMatching(/_hours,NGT$/), 'Ruiz,Ana,,1,4.50,0.00,0.00,1.50']);
  });

  it('keep a name whole, and say so, where splitting it would be a guess', async () => {
    const company = await payrollCompany(server);
    const names = ['Ana García López', 'de la Cruz, Bo Li', 'Jo Lee, Jr.'];
    for (const [id, name] of names.entries()) await work(await company.hirePaid(name, `${id}`), '08:00', '09:00');
    const file = await company.exportFile({ ...MARCH, format: 'gusto' });
    expect(csvOf(file).slice(1)).toEqual([
      'Ana García López,,,0,1.00,0.00,0.00',
      'de la Cruz,Bo Li,,1,1.00,0.00,0.00',
      '"Jo Lee, Jr.",,,2,1.00,0.00,0.00',
    ]);
    expect(file.notices).toEqual([{ reason: 'name_not_split', count: 2, names: [names[0], names[2]] }]);
  });

  it('carry what is past Paychex’s 999.99 hours onto another line', async () => {
    const company = await payrollCompany(server);
    const { owner, companyId } = company;
    await owner.api.policies.change({ companyId, dailyOvertimeAfterMin: null, effectiveFrom: '2026-03-01' });
    await company.save(CODES);
    const ana = await company.hirePaid('Ana Ruiz', '1');
    for (let day = 2; day < 74; day++) await ana.work(Date.UTC(2026, 2, day, 5), Date.UTC(2026, 2, day, 19));
    const file = await company.exportFile({ from: '2026-03-01', to: '2026-05-31', format: 'paychex' });
    expect(csvOf(file).slice(1)).toEqual(['00420042,1,,,Hourly,,,999.99', '00420042,1,,,Hourly,,,8.01']);
  });
});
