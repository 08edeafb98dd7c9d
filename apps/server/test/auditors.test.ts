import { describe, expect, it } from 'vitest';
import { foundCompany, MADRID, signUp, uniqueEmail, useServer } from './support/index.ts';
import { enrol } from './support/two-step.ts';

const server = useServer({ now: '2026-03-02T06:00:00+01:00' });
const DATE = '2026-03-02';
const range = { from: DATE, to: '2026-03-03' };
const refusal = (code: string) => expect.objectContaining({ code });

async function audited(terms = {}) {
  server.setClock(`${DATE}T06:00:00+01:00`);
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const ana = await company.hire();
  await ana.work(`${DATE}T08:00:00+01:00`, `${DATE}T16:00:00+01:00`);
  const auditor = await company.addAuditor({ lastDate: '2026-03-10', ...terms });
  const key = { companyId, id: auditor.id };
  return {
    ...company,
    ana,
    auditor,
    key,
    change: (changed) => owner.api.auditors.change({ ...key, ...changed }),
    readDay: (date = DATE) => auditor.api.history.day({ ...ana.key, date }),
  };
}

describe('inviting an auditor', () => {
  it('refuses a last day that is past or over a year away, another company’s branch, and a member', async () => {
    const { companyId, owner, ana, auditor } = await audited();
    const invite = (more) =>
      owner.api.auditors.invite({ companyId, email: uniqueEmail(), name: 'Ida', lastDate: DATE, ...more });
    await expect(invite({ lastDate: undefined })).rejects.toEqual(refusal('BAD_INPUT'));
    await expect(invite({ lastDate: '2026-03-01' })).rejects.toEqual(refusal('BAD_LAST_DAY'));
    await expect(invite({ lastDate: '2027-03-04' })).rejects.toEqual(refusal('BAD_LAST_DAY'));
    await expect(invite({ branchId: (await foundCompany(server)).branchId })).rejects.toEqual(refusal('NOT_FOUND'));
    await expect(invite({ email: ana.email })).rejects.toEqual(refusal('MEMBER_CANNOT_AUDIT'));
    await expect(invite({ email: auditor.email })).rejects.toEqual(refusal('ALREADY_AUDITOR'));
    expect((await owner.api.auditors.list({ companyId })).auditors).toHaveLength(1);
  });

  it('gives a link that works once, and not after the access was ended', async () => {
    const { companyId, owner } = await audited();
    const invite = () => owner.api.auditors.invite({ companyId, email: uniqueEmail(), name: 'Ida', lastDate: DATE });
    const [used, { id, inviteToken }] = [await invite(), await invite()];
    expect(await server.anonymous.api.invites.preview(used)).toMatchObject({ role: 'auditor', branchName: null });
    await signUp(server, { inviteToken: used.inviteToken });
    await expect(signUp(server, { inviteToken: used.inviteToken })).rejects.toEqual(refusal('LINK_EXPIRED'));
    await owner.api.auditors.end({ companyId, id });
    await owner.api.auditors.change({ companyId, id, lastDate: '2026-04-01' });
    await expect(signUp(server, { inviteToken })).rejects.toEqual(refusal('LINK_EXPIRED'));
  });

  it('records the invitation, its acceptance, each change and the end', async () => {
    const { owner, key, change } = await audited();
    await change({ seesCoordinates: true });
    await owner.api.auditors.end(key);
    const entries = server.service.store.db.selectFrom('audit_entries').select(['action', 'data']);
    const rows = await entries.where('subjectId', '=', key.id).orderBy('seq').execute();
    expect(rows.map(({ action, data }) => [action, JSON.parse(data).seesCoordinates])).toEqual([
      ['auditor.invited', false],
      ['auditor.accepted', undefined],
      ['auditor.changed', true],
      ['auditor.ended', undefined],
    ]);
  });
});

describe('the end of access', () => {
  it('comes at the company’s midnight, for reads, files and open streams, until an admin extends it', async () => {
    const { companyId, auditor, owner, change, readDay, exportFile } = await audited();
    const { id } = await exportFile(range, auditor);
    server.setClock('2026-03-10T23:59:59.999+01:00');
    const stream = await auditor.api.status.stream({ companyId });
    expect((await stream.next()).value.members).toHaveLength(2);
    expect((await readDay()).workedMin).toBe(480);

    await owner.punch('in', '2026-03-11T00:00:00+01:00');
    const ended = refusal('AUDITOR_ACCESS_ENDED');
    await expect(stream.next()).rejects.toEqual(ended);
    await expect(auditor.api.exports.file({ id })).rejects.toEqual(ended);
    await change({ seesCoordinates: true });
    await expect(readDay()).rejects.toEqual(ended);
    expect(await auditor.api.accounts.me()).toMatchObject({
      workspaces: [],
      endedAudits: [{ lastDate: '2026-03-10' }],
    });

    await change({ lastDate: '2026-03-20' });
    expect((await readDay()).workedMin).toBe(480);
  });

  it('closes an open stream when an admin ends it', async () => {
    const { companyId, auditor, owner, key } = await audited();
    const stream = await auditor.api.status.stream({ companyId });
    await stream.next();
    await owner.api.auditors.end(key);
    await expect(stream.next()).rejects.toEqual(refusal('AUDITOR_ACCESS_ENDED'));
  });
});

describe('what an auditor sees', () => {
  it('has coordinates, fences and map tiles only while they are granted', async () => {
    const { companyId, branchId, owner, auditor, change, readDay, exportFile } = await audited();
    await owner.api.sites.create({ companyId, branchId, name: 'Depot', ...MADRID, radiusM: 100 });
    await owner.api.companies.update({ companyId, mapProvider: 'openstreetmap' });
    const tiles = async () => (await auditor.api.accounts.me()).workspaces[0].tiles;
    expect(await readDay()).toMatchObject({ fences: [], punches: [{ lat: null, accuracyM: null }, { lng: null }] });
    expect(await tiles()).toBeNull();

    await change({ seesCoordinates: true });
    expect(await readDay()).toMatchObject({ fences: [{ name: 'Depot' }], punches: [MADRID, MADRID] });
    expect(await tiles()).not.toBeNull();
    const { id } = await exportFile(range, auditor);
    await change({ seesCoordinates: false });
    await expect(auditor.api.exports.file({ id })).rejects.toEqual(refusal('NOT_FOUND'));
  });

  it('has kinds of leave, addresses and payroll files only with payroll details', async () => {
    const { companyId, owner, ana, auditor, change, readDay, exportFile, schedule } = await audited();
    const { types } = await owner.api.leave.setup({ companyId });
    const sick = types.find(({ name }) => /sick/i.test(name));
    await schedule(ana, range.to, '08:00', '16:00');
    await owner.api.leave.create({ ...ana.key, typeId: sick.id, from: range.to, to: range.to });
    await owner.api.members.update({ ...ana.key, payrollId: 'P-771' });

    expect((await readDay(range.to)).leave).toMatchObject([{ typeName: 'Leave', payCode: 'LEAVE', minutes: 480 }]);
    const { text } = await exportFile(range, auditor);
    expect(text).toContain('leave LEAVE 8:00');
    expect(text).not.toContain(ana.email);
    expect(JSON.stringify(await auditor.api.members.list({ companyId }))).not.toContain('P-771');
    await expect(exportFile({ ...range, format: 'gusto' }, auditor)).rejects.toEqual(refusal('NEEDS_PAYROLL_DETAILS'));

    await change({ seesPayrollDetails: true });
    expect((await readDay(range.to)).leave).toMatchObject([{ typeName: sick.name }]);
    expect((await exportFile(range, auditor)).text).toBe((await exportFile(range)).text);
  });

  it('finds people by name, and not by the address that it hides', async () => {
    const { companyId, auditor, ana } = await audited();
    const found = async (q) => (await auditor.api.status.list({ companyId, q })).members.map(({ name }) => name);
    expect([await found('ruiz'), await found(ana.email)]).toEqual([['Ana Ruiz'], []]);
  });

  it('keeps to one branch, in lists, rules and files made before', async () => {
    const { companyId, branchId, owner, auditor, change, readDay, exportFile, addBranch, hire } = await audited();
    const north = await addBranch();
    const nora = await hire({ name: 'Nora North', branchId: north });
    await nora.work(`${DATE}T17:00:00+01:00`, `${DATE}T18:00:00+01:00`);
    await owner.api.policies.change({ companyId, branchId, graceMin: 17 });
    const { id } = await exportFile(range, auditor);

    await change({ branchId: north });
    await expect(readDay()).rejects.toEqual(refusal('NOT_FOUND'));
    await expect(auditor.api.exports.file({ id })).rejects.toEqual(refusal('NOT_FOUND'));
    await expect(auditor.api.policies.get({ companyId, branchId })).rejects.toEqual(refusal('NOT_FOUND'));
    expect(JSON.stringify(await auditor.api.policies.get({ companyId }))).not.toContain(branchId);
    expect((await auditor.api.companies.get({ companyId })).branches).toMatchObject([{ id: north }]);
    expect((await auditor.api.schedules.week({ companyId, date: DATE })).members).toMatchObject([nora.key]);
    expect((await exportFile(range, auditor)).text.trim().split('\n')).toEqual([
      expect.any(String),
      expect.stringContaining('Nora North'),
    ]);
  });

  it('is nothing until they have the two-step sign-in that the company requires', async () => {
    const { companyId, owner, auditor, readDay } = await audited();
    await enrol(server, owner);
    await owner.api.twoStep.setRule({ companyId, required: true });
    await expect(readDay()).rejects.toEqual(refusal('AUDITOR_NEEDS_TWO_STEP'));
    await enrol(server, auditor);
    expect((await readDay()).can).toEqual({ request: false, correct: false, review: false });
  });
});

describe('an auditor is no worker', () => {
  it('cannot be hired, scheduled or punch, and is in no list', async () => {
    const { companyId, owner, auditor, invite, schedule } = await audited();
    const asMember = { membershipId: auditor.id };
    await expect(invite({ email: auditor.email })).rejects.toEqual(refusal('ALREADY_AUDITOR'));
    await expect(schedule(asMember, DATE, '08:00', '12:00')).rejects.toEqual(refusal('NOT_FOUND'));
    expect(await auditor.upload('in', server.now())).toMatchObject({ state: 'refused' });
    const { members, status, periods, schedules } = owner.api;
    for (const list of [members.list, status.list, periods.timesheets, schedules.week]) {
      expect(JSON.stringify(await list({ companyId, date: DATE, ...range }))).not.toContain(auditor.name);
    }
  });

  it('keeps their work in another company, whose admin cannot take over the account', async () => {
    const { auditor, readDay } = await audited();
    const employer = await foundCompany(server);
    const worker = await employer.place(auditor);
    await worker.punch('in', `${DATE}T17:00:00+01:00`);
    expect(await worker.day(DATE)).toMatchObject({ member: { email: auditor.email }, punches: [MADRID] });
    expect((await readDay()).punches[0].lat).toBeNull();
    expect((await auditor.api.accounts.me()).workspaces.map(({ role }) => role)).toEqual(['employee', 'auditor']);
    const reset = employer.owner.api.accounts.issuePasswordReset(worker.key);
    await expect(reset).rejects.toEqual(refusal('RESET_NOT_ALLOWED'));
  });
});
