import { request } from 'node:http';
import { MAX_IMPORT_BYTES } from '@timekeeping/contract';
import { JOBS } from '@timekeeping/service';
import { expect, it } from 'vitest';
import { importer, problemsOf } from './support/imports.ts';
import { foundCompany, refusal, signUp, uniqueEmail, useServer } from './support/index.ts';

const server = useServer({ now: '2026-03-20T12:00:00+01:00' });

async function setUp() {
  const company = await foundCompany(server);
  const { companyId, branchId, owner } = company;
  return {
    ...company,
    ...importer(company, owner),
    add: (name, employeeNumber) => owner.api.members.create({ companyId, branchId, name, employeeNumber }),
    roster: async () => (await owner.api.members.list({ companyId })).members.filter(({ role }) => role !== 'admin'),
  };
}
const fileOf = ({ id }) => server.service.files.open(id, { name: '', type: '' });

it('schedules, corrects and exports a member with no e-mail, who later gets an account with that history', async () => {
  const { add, roster, owner, schedule, exportFile } = await setUp();
  const nora = await add('Nora Vik', '007');
  expect(await refusal(add('Someone Else', '007'))).toBe('409 EMPLOYEE_NUMBER_TAKEN');
  expect(await refusal(add('Nora Vik', '007'))).toBe('409 ALREADY_MEMBER');
  await schedule(nora, '2026-03-02', '09:00', '17:00');
  for (const [proposedType, time] of [
    ['in', '09:00'],
    ['out', '17:00'],
  ]) {
    await owner.api.corrections.create({
      ...nora,
      proposedType,
      proposedTime: `2026-03-02T${time}:00+01:00`,
      reason: 'On paper',
    });
  }
  expect((await exportFile({ from: '2026-03-02', to: '2026-03-02' })).text).toContain(
    'Nora Vik,2026-03-02,09:00,17:00,8:00',
  );

  expect(await refusal(owner.api.members.invite({ ...nora, email: owner.email }))).toBe('409 ADDRESS_IN_COMPANY');
  const { inviteToken } = await owner.api.members.invite(nora);
  expect(await roster()).toMatchObject([{ status: 'active', email: null, hasAccount: false }]);
  const account = await signUp(server, { inviteToken });
  expect(await account.api.history.day({ ...nora, date: '2026-03-02' })).toMatchObject({ workedMin: 480 });
  expect(await roster()).toMatchObject([{ ...nora, name: 'Nora Vik', status: 'active', hasAccount: true }]);
  expect(await refusal(owner.api.members.invite(nora))).toBe('409 HAS_ACCOUNT');
});

it('brings a removed member with no e-mail back by name and number', async () => {
  const { add, owner } = await setUp();
  const nora = await add('Nora Vik', '007');
  await owner.api.members.remove(nora);
  expect(await refusal(owner.api.members.invite(nora))).toBe('409 MEMBER_REMOVED');
  expect(await add('Nora Vik', '007')).toEqual(nora);
});

it('answers an upload that it will not take before the body has been sent', async () => {
  const { companyId, branchId, owner, hire } = await setUp();
  const statusFor = ({ token = '' }, kind: string, length: number) =>
    new Promise((resolve, reject) => {
      const url = `${server.url}/api/v1/companies/${companyId}/imports?kind=${kind}&branchId=${branchId}`;
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'text/csv', 'content-length': length };
      const upload = request(url, { method: 'POST', headers }, ({ statusCode }) => {
        resolve(statusCode);
        upload.destroy();
      });
      upload.on('error', reject).flushHeaders();
    });
  expect(await statusFor({}, 'shifts', 3e6)).toBe(401);
  expect(await statusFor(await hire(), 'shifts', 3e6)).toBe(403);
  expect(await statusFor(await hire({ role: 'dept_manager' }), 'members', 3e6)).toBe(403);
  expect(await statusFor(owner, 'members', MAX_IMPORT_BYTES + 1)).toBe(413);
});

it('names clashes with known people by line, and then imports nobody', async () => {
  const { add, owner, preview, start, roster } = await setUp();
  await add('Nora Vik', '007');
  await owner.api.members.remove(await add('Gone Away', '008'));
  const draft = await preview('members', ['Name,Employee number', 'Ben Cole,007', 'Gone Away,008', 'Cy New,009']);
  expect(problemsOf(draft)).toEqual([
    '2 The employee number 007 belongs to Nora Vik.',
    '3 Gone Away has been removed. Bring them back under Members.',
  ]);
  expect(await refusal(start(draft))).toBe('409 IMPORT_NOT_READY');
  expect(await roster()).toHaveLength(2);
});

it('imports members once, with invitations that can be printed again, and keeps no file', async () => {
  const { owner, preview, start, undo, roster, teamId } = await setUp();
  const email = uniqueEmail();
  const file = ['Name;E-mail;Employee number;Notes', `Ana Ruiz;${email};01;${'x'.repeat(3e6)}`, 'Ben Cole;;02;'];
  const job = await start(await preview('members', file, { teamId }));
  expect(job).toMatchObject({ status: 'done', newCount: 2, preview: null });
  expect(await fileOf(job)).toBeNull();
  expect(await roster()).toMatchObject([
    { name: 'Ana Ruiz', email, employeeNumber: '01', status: 'invited', teamId },
    { name: 'Ben Cole', email: null, employeeNumber: '02', status: 'active', teamId },
  ]);
  expect(await preview('members', file)).toMatchObject({ newCount: 0, preview: { knownCount: 2, problemCount: 0 } });

  const cards = async () => (await owner.api.imports.invitations(job)).invitations;
  const [card] = await cards();
  expect(await cards()).toEqual([card]);
  await signUp(server, { email, inviteToken: card.url.match(/[\w-]+$/)[0] });
  expect(await cards()).toEqual([]);
  expect(await refusal(undo(job))).toBe('409 UNDO_IN_USE');
});

it('undoes members once their punches are undone, and can then import them again', async () => {
  const { run, undo, roster } = await setUp();
  const file = ['Name,E-mail,Employee number', 'Ben Cole,ben@example.test,02'];
  const members = await run('members', file);
  const punches = await run('punches', ['Employee number,Date,Start,End', '02,2026-03-02,09:00,17:00']);
  expect(await refusal(undo(members))).toBe('409 UNDO_IN_USE');
  await undo(punches);
  expect(await undo(members)).toMatchObject({ status: 'undone' });
  expect(await roster()).toMatchObject([{ status: 'removed', email: null }]);
  expect(await run('members', file)).toMatchObject({ status: 'done', newCount: 1 });
});

it('reads its own templates', async () => {
  const { owner, run } = await setUp();
  for (const [kind, newCount] of Object.entries({ members: 2, shifts: 2, punches: 6 })) {
    const template = await (await owner.api.imports.template({ kind })).text();
    expect(await run(kind, [template])).toMatchObject({ status: 'done', newCount });
  }
});

it('deletes a file that is discarded, replaced or left for an hour', async () => {
  const { owner, preview } = await setUp();
  const file = ['Name,Employee number', 'Ben Cole,02'];
  const [replaced, discarded] = [await preview('members', file), await preview('members', file)];
  await owner.api.imports.discard(discarded);
  const left = await preview('members', file);
  expect(await fileOf(left)).not.toBeNull();
  server.setClock('2026-03-20T13:01:00+01:00');
  await JOBS.oldImportFiles.run(server.service);
  expect(await Promise.all([replaced, discarded, left].map(fileOf))).toEqual([null, null, null]);
});
