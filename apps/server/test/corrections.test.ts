import { describe, expect, it } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { add, at, correct, crew, iso, MONDAY, move, REASON, statesOf, TUESDAY } from './support/records.ts';

const server = useServer();

async function workedMonday() {
  const team = await crew(server);
  const [clockIn, clockOut] = await team.ana.work(at('09:00'), at('17:00'));
  server.setClock(at('20:00', TUESDAY));
  return { ...team, clockIn, clockOut };
}

async function rowCounts() {
  const { db } = server.service.store;
  const tables = ['punches', 'punch_voids', 'corrections', 'audit_entries', 'alerts', 'open_findings'];
  return Promise.all(tables.map(async (table) => (await db.selectFrom(table).select('companyId').execute()).length));
}

describe('a correction that cannot be made', () => {
  it('is refused with its cause, and changes nothing', async () => {
    const { company, lead, ana, clockIn, clockOut } = await workedMonday();
    const others = await (await company.hire()).punch('in', at('20:00', TUESDAY));
    const [day, counts] = [await ana.day(MONDAY), await rowCounts()];
    const cases = [
      ['400 BAD_INPUT', { ...move(clockIn, 'in', '08:00'), reason: ' ok    ' }],
      ['400 BAD_INPUT', { addPunches: Array(21).fill(add('in', '07:00')) }],
      ['400 EMPTY_CORRECTION', {}],
      ['400 EMPTY_CORRECTION', { punchId: clockIn.id }],
      ['400 EMPTY_CORRECTION', { proposedType: 'in' }],
      ['400 FUTURE_PUNCH', { addPunches: [add('in', '20:11', TUESDAY)] }],
      ['404 NOT_FOUND', move(others, 'in', '08:00')],
      ['409 IMPOSSIBLE_SEQUENCE', move(clockOut, 'out', '08:00')],
      ['409 IMPOSSIBLE_SEQUENCE', move(clockIn, 'in', '18:00')],
      ['409 IMPOSSIBLE_SEQUENCE', { voidPunchIds: [clockIn.id] }],
      ['409 IMPOSSIBLE_SEQUENCE', { addPunches: [add('in', '08:00')] }],
      ['409 IMPOSSIBLE_SEQUENCE', { addPunches: [add('out', '17:00')] }],
      ['409 IMPOSSIBLE_SEQUENCE', { addPunches: [add('break_start', '12:00')] }],
      ['409 IMPOSSIBLE_SEQUENCE', { addPunches: [add('in', '16:00'), add('out', '19:00')] }],
    ];
    for (const [answer, change] of cases)
      expect(await refusal(correct(lead, ana, change)), JSON.stringify(change)).toBe(answer);
    expect([await ana.day(MONDAY), await rowCounts()]).toEqual([day, counts]);
  });

  it('is refused for a punch that another correction has voided', async () => {
    const { lead, owner, ana, clockIn } = await workedMonday();
    const answers = await Promise.all([
      refusal(correct(lead, ana, move(clockIn, 'in', '08:00'))),
      refusal(correct(owner, ana, move(clockIn, 'in', '08:30'))),
    ]);
    expect(answers.sort()).toEqual(['409 ALREADY_VOIDED', 'not refused']);
    expect(statesOf(await ana.day(MONDAY))).toEqual(['in counted', 'in voided', 'out counted']);
  });
});

describe('a manager’s correction', () => {
  it('voids the original, counts the new time and tells the employee who, when and why', async () => {
    const { company, lead, ana, clockIn } = await workedMonday();
    await company.schedule(ana, MONDAY, '08:00', '17:00');
    const { id, status } = await correct(lead, ana, move(clockIn, 'in', '08:00'));

    const day = await ana.day(MONDAY);
    expect(status).toBe('approved');
    expect(day).toMatchObject({ firstIn: iso('08:00'), regularMin: 480, overtimeMin: 60, flags: ['corrected'] });
    expect(day.punches).toMatchObject([
      { source: 'correction', madeBy: 'Leo Lead', correctionId: id, state: 'counted' },
      { id: clockIn.id, deviceTime: iso('09:00'), voided: true, voidedBy: id },
      { type: 'out' },
    ]);
    expect(day.corrections).toMatchObject([
      { reason: REASON, decidedByName: 'Leo Lead', decidedAt: iso('20:00', TUESDAY), selfDeclared: false },
    ]);
    expect((await ana.alerts()).map(({ kind }) => kind)).toEqual(['correction_decided']);
    const entries = server.service.store.db.selectFrom('audit_entries').select('action');
    const actions = await entries.where('subjectId', 'in', [id, clockIn.id]).orderBy('action').execute();
    expect(actions.map(({ action }) => action)).toEqual([
      'correction.approved',
      'correction.requested',
      'punch.recorded',
      'punch.voided',
    ]);
  });

  it('adds a break, and a whole night shift to a day with no punches', async () => {
    const { lead, ana } = await workedMonday();
    await correct(lead, ana, { addPunches: [add('break_end', '12:30'), add('break_start', '12:00')] });
    await correct(lead, ana, { addPunches: [add('in', '22:00', '2026-02-27'), add('out', '06:00', '2026-02-28')] });
    expect(await ana.days('2026-02-27', MONDAY)).toMatchObject([
      { date: '2026-02-27', workedMin: 480, flags: ['corrected'] },
      { date: MONDAY, workedMin: 450, breakMin: 30 },
    ]);
  });

  it('voids a whole shift and keeps its punches on the record', async () => {
    const { lead, ana, clockIn, clockOut } = await workedMonday();
    await correct(lead, ana, { voidPunchIds: [clockIn.id, clockOut.id] });
    const day = await ana.day(MONDAY);
    expect([day.workedMin, day.flags, statesOf(day)]).toEqual([0, ['corrected'], ['in voided', 'out voided']]);
  });

  it('takes a repeated swipe along with the punch that it repeats', async () => {
    const { lead, ana, clockOut } = await workedMonday();
    await ana.upload('out', at('17:00:20'));
    await correct(lead, ana, move(clockOut, 'out', '18:00'));
    const day = await ana.day(MONDAY);
    expect([day.workedMin, statesOf(day)]).toEqual([540, ['in counted', 'out voided', 'out voided', 'out counted']]);
  });

  it('shows on both days when it moves a shift to another day', async () => {
    const { lead, ana, clockIn, clockOut } = await workedMonday();
    const { id } = await correct(lead, ana, {
      voidPunchIds: [clockIn.id, clockOut.id],
      addPunches: [add('in', '09:00', TUESDAY), add('out', '17:00', TUESDAY)],
    });
    expect(await ana.day(MONDAY)).toMatchObject({ workedMin: 0, corrections: [{ id }] });
    expect(await ana.day(TUESDAY)).toMatchObject({ workedMin: 480, corrections: [{ id }] });
  });

  it('keeps a moved “I forgot to clock out” as the start of a new stint', async () => {
    const { lead, ana } = await crew(server);
    await ana.punch('in', at('08:00'));
    const restart = await ana.punch('in', at('15:00'), { restart: true });
    await correct(lead, ana, move(restart, 'in', '14:30'));
    expect((await ana.day(MONDAY)).stints.map(({ start }) => start)).toEqual([iso('08:00'), iso('14:30')]);
  });

  it('voids or corrects a punch that is held for being dated years ahead', async () => {
    const { lead, ana, inbox } = await crew(server);
    server.setClock(at('09:00'));
    const [first, second] = [
      await ana.upload('in', at('09:00', '2031-01-06')),
      await ana.upload('out', at('09:00', '2032-01-06')),
    ];
    await correct(lead, ana, move(first, 'in', '09:00'));
    await correct(lead, ana, { voidPunchIds: [second.id] });
    expect(await ana.api.punches.clock(ana.key)).toMatchObject({ state: 'on_shift' });
    expect(statesOf(await ana.day('2031-01-06'))).toEqual(['in voided']);
    expect((await ana.day(MONDAY)).corrections).toHaveLength(1);
    expect(await inbox()).toEqual([]);
  });

  it('leaves room for an original that is uploaded afterwards, which goes to review', async () => {
    const { lead, ana, inbox } = await crew(server);
    await ana.punch('in', at('09:00'));
    server.setClock(at('19:00'));
    await correct(lead, ana, { proposedType: 'out', proposedTime: at('17:00') });
    server.setClock(at('20:00'));
    const original = await ana.upload('out', at('18:00'));

    expect(await ana.day(MONDAY)).toMatchObject({
      workedMin: 480,
      punches: [{}, {}, { id: original.id, state: 'held' }],
    });
    expect(await inbox(lead, { kind: 'after_correction' })).toMatchObject([{ punches: [{ id: original.id }] }]);
    // Voiding it in one tap would take an hour from the worker.
    expect(await inbox(lead, { kind: 'held_punch' })).toMatchObject([{ fix: null }]);
  });
});

describe('a person at two branches', () => {
  it('is corrected only where the stint is, and never put at both at once', async () => {
    const { company, lead, owner, ana } = await crew(server);
    const north = await company.place(ana, { branchId: await company.addBranch() });
    const [northIn] = await north.work(at('09:00'), at('14:00'));
    server.setClock(at('23:00'));

    expect(await refusal(correct(lead, ana, move(northIn, 'in', '08:00')))).toBe('404 NOT_FOUND');
    expect(await refusal(correct(lead, north, move(northIn, 'in', '08:00')))).toBe('404 NOT_FOUND');
    const inside = { addPunches: [add('break_start', '10:00'), add('break_end', '11:00')] };
    expect(await refusal(correct(lead, ana, inside))).toBe('409 OTHER_BRANCH');
    const around = { addPunches: [add('in', '08:00'), add('out', '15:00')] };
    expect(await refusal(correct(owner, ana, around))).toBe('409 IMPOSSIBLE_SEQUENCE');

    await correct(lead, ana, { addPunches: [add('in', '15:00'), add('out', '20:00')] });
    expect(await ana.day(MONDAY)).toMatchObject({ workedMin: 300, overtimeMin: 120 });
    expect(await north.day(MONDAY)).toMatchObject({ workedMin: 300, overtimeMin: 0, corrections: [] });
  });
});

describe('a preview', () => {
  it('shows the days that would change, names an obstacle, and stores nothing', async () => {
    const { ana, clockOut } = await workedMonday();
    const counts = await rowCounts();
    const preview = (time) => ana.api.corrections.preview({ ...ana.key, ...move(clockOut, 'out', time) });
    expect(await preview('18:30')).toMatchObject({
      obstacle: null,
      days: [{ date: MONDAY, before: { workedMin: 480 }, after: { workedMin: 570, overtimeMin: 90 } }],
    });
    expect((await preview('08:00')).obstacle).toBe('IMPOSSIBLE_SEQUENCE');
    expect(await rowCounts()).toEqual(counts);
  });
});
