import { randomUUID } from 'node:crypto';
import { addDays } from '@timekeeping/rules';
import { describe, expect, it } from 'vitest';
import { foundCompany, MADRID, refusal, useServer } from './support/index.ts';
import { add, at, correct, crew, MONDAY, TUESDAY } from './support/records.ts';

const server = useServer();
const NO_FIX = { lat: null, lng: null };
const shiftOn = (date: string) => ({ addPunches: [add('in', '09:00', date), add('out', '17:00', date)] });
const acceptanceOf = ({ membershipId, date, kind, punches }) => ({
  membershipId,
  date,
  kind,
  punchIds: punches.map(({ id }) => id),
});
const codesOf = ({ results }) => results.map(({ ok, code }) => (ok ? 'ok' : code));
const accept = async (by, items) => codesOf(await by.api.review.accept({ items: items.map(acceptanceOf) }));

describe('the inbox', () => {
  it('refuses an employee, and a place in the list that it did not give', async () => {
    const { companyId, lead, ana } = await crew(server);
    expect(await refusal(ana.api.review.list({ companyId }))).toBe('403 NOT_PERMITTED');
    expect(await refusal(lead.api.review.list({ companyId, after: 'page 2' }))).toBe('400 BAD_INPUT');
  });

  it('lists and counts those in scope, and never the caller', async () => {
    const { company, companyId, lead, owner, ana, inbox } = await crew(server);
    const far = await company.hire({ name: 'Fay Far', teamId: await company.addTeam() });
    for (const member of [lead, owner, ana, far]) await member.punch('in', at('09:00'), NO_FIX);
    const names = async (by) => (await inbox(by)).map(({ name }) => name).sort();

    expect(await names(lead)).toEqual(['Ana Ruiz', 'Olga Owner']);
    expect(await names(owner)).toEqual(['Ana Ruiz', 'Fay Far', 'Leo Lead']);
    expect(await lead.api.review.counts({ companyId })).toEqual({
      total: 2,
      kinds: [{ kind: 'no_location', count: 2 }],
    });
    expect(await owner.api.review.badge({ companyId })).toEqual({ total: 3 });
    expect(await lead.api.review.day({ ...lead.key, date: MONDAY })).toEqual({ items: [] });
    expect((await lead.api.review.day({ ...ana.key, date: MONDAY })).items).toMatchObject([{ kind: 'no_location' }]);
  });

  it('lets a sole owner review their own days', async () => {
    const { companyId, owner } = await foundCompany(server);
    await owner.punch('in', at('09:00'), NO_FIX);
    expect(await accept(owner, (await owner.api.review.list({ companyId })).items)).toEqual(['ok']);
  });

  it('lists a missing punch only while no request about its day is pending', async () => {
    const { companyId, lead, ana, inbox } = await crew(server);
    const kinds = async () => (await inbox()).map(({ kind }) => kind);
    await ana.punch('in', at('09:00'));
    await server.travelTo(at('08:00', TUESDAY));
    expect(await kinds()).toEqual(['missing_punch']);
    const { id } = await correct(ana, ana, { addPunches: [add('out', '17:00')] });
    expect([await kinds(), await lead.api.review.badge({ companyId })]).toEqual([['request'], { total: 1 }]);
    await lead.api.corrections.decide({ id, status: 'rejected' });
    expect(await kinds()).toEqual(['missing_punch']);
  });

  it('pages through requests and then findings, each once, while items are being dealt with', async () => {
    const { companyId, lead, owner, ana } = await crew(server);
    const dates = Array.from({ length: 55 }, (_, index) => addDays(MONDAY, -1 - index));
    const punches = dates.flatMap((date) =>
      shiftOn(date).addPunches.map(({ type, time }) => ({ id: randomUUID(), ...ana.key, type, deviceTime: time })),
    );
    await ana.api.punches.upload({ punches });
    for (const date of dates) await correct(ana, ana, shiftOn(date));
    async function readAll(by, kind?: string, onPage?) {
      const all = [];
      for (let after: string | null | undefined; after !== null; ) {
        const { items, next } = await by.api.review.list({ companyId, kind, after });
        all.push(...items);
        await onPage?.(items);
        after = next;
      }
      return all.map((item) => `${item.date} ${item.kind}`);
    }
    const requests = dates.map((date) => `${date} request`);
    const everything = [...requests, ...dates.flatMap((date) => [`${date} no_location`, `${date} late_upload`])];

    expect(await readAll(lead)).toEqual(everything);
    expect(await readAll(lead, 'request')).toEqual(requests);
    expect(await readAll(owner, 'late_upload')).toEqual(dates.map((date) => `${date} late_upload`));
    expect([
      (await lead.api.review.counts({ companyId })).total,
      (await lead.api.review.badge({ companyId })).total,
    ]).toEqual([165, 100]);
    expect(
      await readAll(owner, undefined, (items) =>
        accept(
          owner,
          items.filter(({ request }) => !request),
        ),
      ),
    ).toEqual(everything);
    expect(await readAll(owner)).toEqual(requests);
  });
});

describe('accepting', () => {
  it('judges each item alone', async () => {
    const { company, lead, owner, ana, inbox } = await crew(server);
    const far = await company.hire({ name: 'Fay Far', teamId: await company.addTeam() });
    for (const member of [lead, ana, far]) await member.punch('in', at('09:00'), NO_FIX);
    await ana.punch('break_end', at('10:00'));
    await server.travelTo(at('08:00', TUESDAY));
    const items = await inbox(owner);
    const item = (who: string, what: string) => items.find(({ name, kind }) => name.startsWith(who) && kind === what);

    const batch = [
      item('Fay', 'no_location'),
      item('Leo', 'no_location'),
      item('Ana', 'missing_punch'),
      item('Ana', 'held_punch'),
      item('Ana', 'no_location'),
      item('Ana', 'no_location'),
    ];
    expect(await accept(lead, batch)).toEqual([
      'NOT_FOUND',
      'OWN_RECORD',
      'NEEDS_FIXING',
      'NEEDS_FIXING',
      'ok',
      'ALREADY_REVIEWED',
    ]);
    expect(await inbox(owner)).toEqual(items.filter((other) => other !== batch[4]));
  });

  it('covers only the punches that the manager saw, is audited, and leaves the flag', async () => {
    const { lead, owner, ana, inbox } = await crew(server);
    const clockIn = await ana.punch('in', at('09:00'), NO_FIX);
    const seen = await inbox();
    const clockOut = await ana.punch('out', at('17:00'), NO_FIX);
    expect(await inbox()).toMatchObject([{ punches: [{ id: clockIn.id }, { id: clockOut.id }] }]);
    const answers = await Promise.all([accept(lead, seen), accept(owner, seen)]);

    expect(answers.flat().sort()).toEqual(['ALREADY_REVIEWED', 'ok']);
    expect(await inbox()).toMatchObject([{ punches: [{ id: clockOut.id }] }]);
    expect(await ana.day(MONDAY)).toMatchObject({
      flags: ['no_location'],
      findings: [{ accepted: { by: answers[0][0] === 'ok' ? 'Leo Lead' : 'Olga Owner' } }, { accepted: null }],
    });
    const entries = server.service.store.db
      .selectFrom('audit_entries')
      .select('subjectId')
      .where('action', '=', 'finding.accepted');
    expect(await entries.where('subjectId', 'in', [clockIn.id, clockOut.id]).execute()).toEqual([
      { subjectId: clockIn.id },
    ]);
  });

  it('holds when the finding moves to another day', async () => {
    const { company, lead, ana, inbox } = await crew(server);
    await ana.punch('in', at('00:10', TUESDAY), { ...MADRID, mocked: true });
    await accept(lead, await inbox());
    await company.schedule(ana, MONDAY, '23:30', '07:00');
    expect([(await ana.day(MONDAY)).findings, await inbox()]).toMatchObject([[{ kind: 'mock_location' }], []]);
  });
});

describe('deciding in bulk', () => {
  it('judges each request alone, in the order given', async () => {
    const { lead, ana, inbox } = await crew(server);
    server.setClock(at('20:00'));
    const changes = [{ addPunches: [add('in', '09:00')] }, shiftOn(MONDAY), { addPunches: [add('out', '18:00')] }];
    const ids = [];
    for (const change of changes) ids.push((await correct(ana, ana, change)).id);
    const own = await correct(lead, lead, shiftOn(MONDAY));
    const items = [...ids, own.id, 'unknown'].map((id) => ({ id, status: 'approved' }));

    expect(codesOf(await lead.api.review.decide({ items }))).toEqual([
      'ok',
      'IMPOSSIBLE_SEQUENCE',
      'ok',
      'OWN_REQUEST',
      'NOT_FOUND',
    ]);
    expect((await ana.day(MONDAY)).workedMin).toBe(540);
    expect(await inbox()).toMatchObject([{ request: { id: ids[1] } }]);
  });
});
