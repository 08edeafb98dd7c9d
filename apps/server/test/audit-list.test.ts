import { AUDIT_ACTIONS } from '@timekeeping/contract';
import { describe, expect, it } from 'vitest';
import { refusal, useServer } from './support/index.ts';
import { askAndErase } from './support/privacy.ts';
import { at, correct, crew, iso, MONDAY, move, REASON, TUESDAY } from './support/records.ts';

const server = useServer();

async function team() {
  server.setClock(at('06:00'));
  const made = await crew(server);
  const { companyId, owner } = made;
  const page = (filter = {}, by = owner) => by.api.audit.list({ companyId, ...filter });
  async function trail(filter = {}, by = owner) {
    const all = [];
    for (let before: string | undefined; ; ) {
      const { entries, next } = await page({ ...filter, before }, by);
      all.push(...entries);
      if (!next) return all;
      before = next;
    }
  }
  const idOf = async ({ membershipId }) =>
    (await owner.api.members.list({ companyId })).members.find((each) => each.membershipId === membershipId).personId;
  return { ...made, page, trail, idOf };
}

const actionsOf = (entries) => entries.map(({ action }) => action);
const keyOf = ({ chainId, seq }) => `${chainId} ${seq}`;

describe('who sees the trail', () => {
  it('refuses bad filters, and people of another company', async () => {
    const { page } = await team();
    const other = await team();
    const stranger = await other.idOf(other.owner);
    expect(await refusal(page({ kind: 'punches' }))).toBe('400 PUNCHES_NEED_PERSON');
    expect(await refusal(page({ before: 'x' }))).toBe('400 BAD_INPUT');
    expect(await refusal(page({ from: TUESDAY, to: MONDAY }))).toBe('400 BAD_RANGE');
    for (const filter of [{ personId: stranger }, { actorId: stranger }, { personId: other.companyId }]) {
      expect(await refusal(page(filter))).toBe('404 NOT_FOUND');
    }
  });

  it('shows a worker their own entries, and a lead their team’s work at that branch and no more', async () => {
    const { company, owner, lead, ana, trail, idOf } = await team();
    const ben = await company.hire({ name: 'Ben Cole', teamId: await company.addTeam() });
    const anaNorth = await company.place(ana, { branchId: await company.addBranch() });
    await company.schedule(ana, MONDAY, '09:00', '12:00');
    for (const member of [anaNorth, ben]) await company.schedule(member, TUESDAY, '09:00', '12:00');
    await owner.api.accounts.issuePasswordReset(ana.key);
    await anaNorth.work(at('13:00'), at('14:00'));
    const personId = await idOf(ana);

    const own = await trail({}, ana);
    expect(new Set(own.map(({ person }) => person.name))).toEqual(new Set(['Ana Ruiz']));
    expect(actionsOf(own).slice(0, 3)).toEqual(['password.reset_issued', 'shift.added', 'shift.added']);
    expect(await trail({ personId })).toEqual(own);
    expect(await trail({ personId: 'me' }, ana)).toEqual(own);

    const seen = await trail({}, lead);
    expect(new Set(seen.map(({ membershipId }) => membershipId))).toEqual(
      new Set([ana.membershipId, lead.membershipId, owner.membershipId]),
    );
    expect(await trail({ kind: 'schedule' }, lead)).toMatchObject([{ from: MONDAY }]);
    expect(await trail({ kind: 'punches', personId }, lead)).toEqual([]);
    expect(await trail({ kind: 'punches', personId }, ana)).toHaveLength(2);
  });

  it('withholds kinds of leave and places from an auditor, in the file too', async () => {
    const { company, companyId, ana, trail } = await team();
    await company.addBranch({ geofenceLat: 41.5, geofenceLng: 2.5, geofenceRadiusM: 100 });
    await ana.api.leave.create({ ...ana.key, typeId: 'sick', from: TUESDAY, to: TUESDAY, note: 'Migraine' });
    async function secretsSeenBy(terms) {
      const auditor = await company.addAuditor({ lastDate: '2026-04-01', ...terms });
      const file = await (await auditor.api.audit.listFile({ companyId })).text();
      const texts = [JSON.stringify(await trail({}, auditor)), file];
      return texts.map((text) => ['Sick', 'Migraine', '41.50000'].filter((secret) => text.includes(secret)).length);
    }
    expect(await secretsSeenBy({})).toEqual([0, 0]);
    expect(await secretsSeenBy({ seesCoordinates: true, seesPayrollDetails: true })).toEqual([2, 2]);
  });
});

describe('paging', () => {
  it('gives each entry once and in order under every filter, also where many share an instant', async () => {
    const { company, companyId, owner, lead, ana, trail, idOf } = await team();
    const ben = await company.hire({ name: 'Ben Cole' });
    for (const [by, month, time] of [
      [owner, '04', at('23:59')],
      [lead, '05', at('00:00', TUESDAY)],
    ]) {
      server.setClock(time);
      for (let day = 10; day < 29; day++) {
        const shift = { date: `2026-${month}-${day}`, startLocal: '09:00', endLocal: '17:00' };
        await Promise.all(
          [ana, ben, lead].map(({ key }) => (key === by.key ? owner : by).api.shifts.create({ ...key, ...shift })),
        );
      }
    }
    const stored = await server.service.store.db
      .selectFrom('audit_entries')
      .selectAll()
      .where('companyId', '=', companyId)
      .orderBy('at', 'desc')
      .orderBy('chainId', 'desc')
      .orderBy('seq', 'desc')
      .execute();
    const [personId, actorId, ownerId] = [await idOf(ana), await idOf(lead), await idOf(owner)];
    const midnight = Date.parse(at('00:00', TUESDAY));
    const isShift = ({ action }) => AUDIT_ACTIONS.schedule.includes(action);
    const cases = [
      [{}, () => true],
      [{ kind: 'people' }, ({ action }) => action.startsWith('member.')],
      [{ actorId: ownerId }, (row) => row.actorId === ownerId],
      [{ personId }, (row) => row.personId === personId],
      [{ personId, actorId }, (row) => row.personId === personId && row.actorId === actorId],
      [{ to: MONDAY }, (row) => row.at < midnight],
      [{ from: TUESDAY }, (row) => row.at >= midnight],
      [{ from: TUESDAY, timeZone: 'UTC' }, () => false],
      [{ kind: 'schedule' }, isShift, lead],
      [{ kind: 'schedule', actorId: ownerId }, (row) => isShift(row) && row.actorId === ownerId, lead],
    ];
    for (const [filter, keeps, by] of cases) {
      expect((await trail(filter, by)).map(keyOf), JSON.stringify(filter)).toEqual(stored.filter(keeps).map(keyOf));
    }
  });

  it('lists one person’s punches only on request, each under the day that it counts for', async () => {
    const { ana, trail, idOf } = await team();
    await ana.work(at('22:00'), at('06:00', TUESDAY));
    const punches = { kind: 'punches', personId: await idOf(ana) };
    expect(actionsOf(await trail())).not.toContain('punch.recorded');
    expect(await trail(punches)).toMatchObject([
      { punch: { type: 'out', time: iso('06:00', TUESDAY) }, from: MONDAY },
      { punch: { type: 'in' }, from: MONDAY },
    ]);
    expect(await trail({ ...punches, to: MONDAY })).toHaveLength(1);
  });
});

describe('an entry', () => {
  it('tells a correction once, with its times, effect, reason and day, also as CSV', async () => {
    const { companyId, owner, lead, ana, trail } = await team();
    const [, clockOut] = await ana.work(at('09:00'), at('17:00'));
    await correct(lead, ana, { ...move(clockOut, 'out', '16:15'), reason: `=${REASON}` });
    expect(await trail({ kind: 'corrections' })).toMatchObject([
      {
        ...{ variant: 'corrected', actor: { name: 'Leo Lead' }, person: { name: 'Ana Ruiz' } },
        change: { voids: [{ time: iso('17:00') }], adds: [{ time: iso('16:15') }] },
        ...{ effectMin: -45, reason: `=${REASON}`, membershipId: ana.membershipId, from: MONDAY },
      },
    ]);
    const file = await owner.api.audit.listFile({ companyId, kind: 'corrections' });
    expect((await file.text()).split('\r\n')[1]).toContain(
      `Leo Lead,,Ana Ruiz,,${MONDAY},${MONDAY},out: ${MONDAY} 17:00,out: ${MONDAY} 16:15,-45,"'=${REASON}"`,
    );
  });

  it('keeps an erased person’s name and reasons erased', async () => {
    const { company, ana, trail } = await team();
    const [clockIn] = await ana.work(at('09:00'), at('17:00'));
    await correct(ana, ana, move(clockIn, 'in', '08:00'));
    expect(JSON.stringify(await trail())).toMatch(/Ana Ruiz.*Forgot to swipe/);
    await askAndErase(server, company, ana);
    expect(actionsOf(await trail({ kind: 'corrections' }))).toContain('correction.requested');
    expect(JSON.stringify(await trail())).not.toMatch(/Ana Ruiz|Forgot to swipe/);
  });

  it('shows what a shift, a role, a team and a rule were before', async () => {
    const { company, companyId, owner, ana, page } = await team();
    const newest = async (kind) => (await page({ kind })).entries[0];
    const id = await company.schedule(ana, TUESDAY, '09:00', '17:00');
    server.setClock(at('07:00'));
    await owner.api.shifts.update({ id, date: TUESDAY, startLocal: '10:00', endLocal: '17:00', breakMin: 0 });
    expect((await page({ kind: 'schedule' })).entries).toMatchObject([
      { variant: 'shiftEdited', values: [{ field: 'startLocal', before: '09:00', after: '10:00' }] },
      { action: 'shift.added', variant: null },
    ]);

    await owner.api.members.update({ ...ana.key, role: 'team_lead' });
    expect((await newest('people')).values).toEqual([{ field: 'role', before: 'employee', after: 'team_lead' }]);

    const teamId = await company.addTeam({ name: 'Roofers' });
    server.setClock(at('08:00'));
    await owner.api.teams.remove({ companyId, id: teamId });
    expect(await newest('setup')).toMatchObject({ action: 'team.deleted', subject: 'Roofers', values: [] });

    await owner.api.policies.change({ companyId, effectiveFrom: TUESDAY, graceMin: 10, roundToMin: 0 });
    const { policy, from } = await newest('rules');
    expect({ policy, from }).toEqual({ policy: { before: { graceMin: 5 }, after: { graceMin: 10 } }, from: TUESDAY });
  });
});
