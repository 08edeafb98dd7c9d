import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';
import { add, at, correct, crew, MONDAY, statesOf } from './support/records.ts';

const server = useServer({ now: at('20:00') });
const SHIFT = { addPunches: [add('in', '09:00'), add('out', '17:00')] };
const decide = (by, { id }, status = 'approved', comment?: string) =>
  by.api.corrections.decide({ id, status, comment });
const alertKinds = async (member) => (await member.alerts()).map(({ kind }) => kind);

describe('who may correct and decide', () => {
  it('lets nobody decide their own request, through any membership', async () => {
    const { company, lead, owner } = await crew(server);
    const branchId = await company.addBranch();
    const north = await company.place(lead, { role: 'admin', branchId });
    const request = await correct(north, lead, SHIFT);
    expect(request.status).toBe('pending');
    expect(await refusal(decide(north, request))).toBe('403 OWN_REQUEST');
    expect((await decide(owner, request)).status).toBe('approved');
  });

  it('lets a lead correct an equal, and only decide for a higher role', async () => {
    const { company, lead, owner } = await crew(server);
    const equal = await company.hire({ role: 'team_lead' });
    expect(await refusal(correct(lead, owner, SHIFT))).toBe('403 HIGHER_ROLE');
    expect((await correct(lead, equal, SHIFT)).status).toBe('approved');
    await decide(lead, await correct(owner, owner, SHIFT));
    expect((await owner.day(MONDAY)).corrections).toMatchObject([{ status: 'approved', selfDeclared: false }]);
  });

  it('applies a request at once, labelled, where nobody else could decide', async () => {
    const company = await foundCompany(server);
    const { owner } = company;
    await company.invite({ email: 'not.yet@example.test', role: 'admin' });
    expect(await refusal(correct(owner, owner, { addPunches: [add('out', '17:00')] }))).toBe('409 IMPOSSIBLE_SEQUENCE');
    expect((await correct(owner, owner, SHIFT)).status).toBe('approved');
    expect(await owner.day(MONDAY)).toMatchObject({ workedMin: 480, corrections: [{ selfDeclared: true }] });
  });

  it('hands a request back to its owner when the last other manager leaves', async () => {
    const { lead, owner, inbox } = await crew(server);
    const request = await correct(owner, owner, SHIFT);
    expect(await inbox(owner)).toEqual([]);
    await owner.api.members.remove(lead.key);
    expect(await inbox(owner)).toMatchObject([{ request: { id: request.id } }]);
    await decide(owner, request);
    expect((await owner.day(MONDAY)).corrections).toMatchObject([{ selfDeclared: true }]);
  });
});

describe('a request', () => {
  it('changes no hours until it is approved, and alerts each side in turn', async () => {
    const { lead, ana } = await crew(server);
    const request = await correct(ana, ana, SHIFT);
    expect(await ana.day(MONDAY)).toMatchObject({ workedMin: 0, corrections: [{ status: 'pending' }] });
    expect([await alertKinds(lead), await alertKinds(ana)]).toEqual([['correction_requested'], []]);

    await decide(lead, request, 'approved', 'Seen on site');
    expect(await ana.day(MONDAY)).toMatchObject({
      workedMin: 480,
      corrections: [{ requestedByName: 'Ana Ruiz', decidedByName: 'Leo Lead', comment: 'Seen on site' }],
    });
    expect([await alertKinds(lead), await alertKinds(ana)]).toEqual([[], ['correction_decided']]);
  });

  it('stays on the record when rejected, and cannot be decided again', async () => {
    const { lead, owner, ana } = await crew(server);
    const request = await correct(ana, ana, SHIFT);
    await decide(lead, request, 'rejected', 'That was your day off');
    expect(await refusal(decide(owner, request))).toBe('409 ALREADY_DECIDED');
    expect(await ana.day(MONDAY)).toMatchObject({
      punches: [],
      corrections: [{ status: 'rejected', comment: 'That was your day off' }],
    });
    expect(await ana.alerts()).toMatchObject([{ kind: 'correction_decided', outcome: 'rejected' }]);
  });

  it('stays pending while it does not fit, and can be approved once it does', async () => {
    const { lead, ana } = await crew(server);
    const request = await correct(ana, ana, { addPunches: [add('out', '17:00')] });
    expect(await refusal(decide(lead, request))).toBe('409 IMPOSSIBLE_SEQUENCE');
    expect((await ana.day(MONDAY)).corrections).toMatchObject([{ status: 'pending', decidedBy: null }]);
    await ana.upload('in', at('09:00'));
    await decide(lead, request);
    expect((await ana.day(MONDAY)).workedMin).toBe(480);
  });

  it('gets one result from managers who decide at once', async () => {
    const { lead, owner, ana } = await crew(server);
    const request = await correct(ana, ana, SHIFT);
    const tries = [
      [lead, 'approved'],
      [owner, 'rejected'],
      [owner, 'approved'],
    ];
    const answers = await Promise.all(tries.map(([by, status]) => refusal(decide(by, request, status))));
    expect(answers.toSorted()).toEqual(['409 ALREADY_DECIDED', '409 ALREADY_DECIDED', 'not refused']);
    const status = tries[answers.indexOf('not refused')][1];
    const day = await ana.day(MONDAY);
    expect([day.corrections[0].status, day.punches.length]).toEqual([status, status === 'approved' ? 2 : 0]);
  });
});

describe('sending a correction again', () => {
  it('refuses an id that is someone else’s', async () => {
    const { company, lead, ana } = await crew(server);
    const { id } = await correct(ana, ana, SHIFT);
    const colleague = await company.hire();
    expect(await refusal(correct(colleague, colleague, { ...SHIFT, id }))).toBe('409 ID_TAKEN');
    expect(await refusal(correct(lead, ana, { ...SHIFT, id }))).toBe('409 ID_TAKEN');
  });

  it('changes nothing, and tells where the first one stands', async () => {
    const { lead, ana } = await crew(server);
    const id = randomUUID();
    const send = () => correct(ana, ana, { ...SHIFT, id });
    expect(await Promise.all([send(), send()])).toEqual(Array(2).fill({ id, status: 'pending' }));
    await decide(lead, { id });
    expect(await send()).toEqual({ id, status: 'approved' });
    const day = await ana.day(MONDAY);
    expect([day.corrections.length, statesOf(day)]).toEqual([1, ['in counted', 'out counted']]);
  });
});
