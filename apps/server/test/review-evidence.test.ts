import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@timekeeping/rules';
import { describe, expect, it } from 'vitest';
import { MADRID, useServer } from './support/index.ts';
import { at, crew, iso, MONDAY, REASON, statesOf, TUESDAY } from './support/records.ts';

const server = useServer();

async function applyFix(by, { membershipId, fix }) {
  const change = { membershipId, reason: REASON, voidPunchIds: fix.voids.map(({ id }) => id), addPunches: fix.adds };
  expect(await by.api.review.correct({ items: [change] })).toEqual({ results: [{ ok: true }] });
}

/** Uploads now, from a phone whose clock is `offset` ahead, a punch that was truly made at `time`. */
function uploadWithClock(member, type: string, time: string, offset: number) {
  const byPhone = (instant: number) => new Date(instant + offset).toISOString();
  const punch = { id: randomUUID(), ...member.key, ...MADRID, type, deviceTime: byPhone(Date.parse(time)) };
  return member.api.punches.upload({ punches: [punch], sentAt: byPhone(server.now()) });
}

describe('evidence', () => {
  it('tells a phone that was offline from one whose clock is wrong', async () => {
    const { ana, inbox } = await crew(server);
    server.setClock(at('12:00'));
    await uploadWithClock(ana, 'in', at('09:00'), 2000);
    await uploadWithClock(ana, 'out', at('12:00'), 45 * MINUTE);
    expect(await inbox()).toMatchObject([
      { kind: 'wrong_clock', punches: [{ type: 'out', clockOffsetMs: 45 * MINUTE }] },
      { kind: 'late_upload', punches: [{ type: 'in', clockOffsetMs: 2000, serverTime: iso('12:00') }], fix: null },
    ]);
  });

  it('measures from the edge of the nearest fence', async () => {
    const { company, companyId, owner, ana, inbox } = await crew(server);
    for (const north of [0.1, 0.01]) {
      const site = { name: 'Yard', lat: MADRID.lat + north, lng: MADRID.lng, radiusM: 100 };
      await owner.api.sites.create({ companyId, branchId: company.branchId, ...site });
    }
    await ana.punch('in', at('09:00'));
    expect(await inbox()).toMatchObject([{ kind: 'outside_geofence', punches: [{ outsideM: 1012, accuracyM: 12 }] }]);
  });

  it('gives the length of a long stint, a long break and a short gap', async () => {
    const { companyId, owner, ana, inbox } = await crew(server);
    await owner.api.policies.change({ companyId, paidBreakUpToMin: 20 });
    await ana.work(at('06:00'), at('06:30'));
    await ana.punch('in', at('06:40'));
    await ana.punch('break_start', at('12:00'));
    await ana.punch('break_end', at('15:00'));
    await ana.punch('out', at('23:40'));
    const lengths = (await inbox()).map(({ kind, punches }) => `${kind} ${punches[0].lengthMin}`);
    expect(lengths).toEqual(['short_gap 10', 'long_stint 1020', 'long_break 180']);
  });

  it('keeps what a removed member uploads afterwards', async () => {
    const { owner, ana, inbox } = await crew(server);
    server.setClock(at('09:05'));
    await owner.api.members.remove(ana.key);
    await ana.upload('in', at('09:00'));
    expect(await inbox()).toMatchObject([{ kind: 'after_removal', name: 'Ana Ruiz' }]);
  });
});

describe('a ready fix', () => {
  it.each([
    ['no shift', null, [['in', '09:00']]],
    [
      'a break that never ended',
      '17:00',
      [
        ['in', '09:00'],
        ['break_start', '12:00'],
      ],
    ],
    [
      'a break after the shift’s end',
      '12:00',
      [
        ['in', '09:00'],
        ['break_start', '13:00'],
        ['break_end', '13:30'],
      ],
    ],
    [
      'another stint before the shift’s end',
      '17:00',
      [
        ['in', '09:00'],
        ['in', '13:00', { restart: true }],
        ['out', '17:00'],
      ],
    ],
    [
      'an out that is held behind a break',
      '17:00',
      [
        ['in', '09:00'],
        ['break_start', '12:00'],
        ['out', '17:00'],
      ],
    ],
    ['an out alone, with no shift', null, [['out', '17:00']]],
  ])('is not offered for a day with %s', async (_, shiftEnd, punches) => {
    const { company, ana, inbox } = await crew(server);
    if (shiftEnd) await company.schedule(ana, MONDAY, '09:00', shiftEnd);
    for (const [type, time, more] of punches) await ana.punch(type, at(time), more);
    await server.travelTo(at('08:00', TUESDAY));
    expect(new Set((await inbox()).map(({ fix }) => fix))).toEqual(new Set([null]));
  });

  it('is not offered about someone whom the caller may not correct', async () => {
    const { company, owner, inbox } = await crew(server);
    await company.schedule(owner, MONDAY, '09:00', '17:00');
    await owner.punch('in', at('09:00'));
    await server.travelTo(at('08:00', TUESDAY));
    expect(await inbox()).toMatchObject([{ kind: 'missing_punch', fix: null }]);
  });

  it.each([
    ['out at the end', 'in', '22:00', '06:00'],
    ['in at the start', 'out', '09:00', '17:00'],
  ])('adds a missing %s of the shift', async (_, type, start, end) => {
    const { company, lead, ana, inbox } = await crew(server);
    await company.schedule(ana, MONDAY, start, end);
    await ana.punch(type, at(type === 'in' ? start : end));
    await server.travelTo(at('12:00', TUESDAY));
    await applyFix(lead, (await inbox())[0]);
    expect([await ana.day(MONDAY), await inbox()]).toMatchObject([{ workedMin: 480, flags: ['corrected'] }, []]);
  });

  it('voids a stray punch', async () => {
    const { lead, ana, inbox } = await crew(server);
    await ana.punch('in', at('09:00'));
    await ana.punch('in', at('10:00'));
    await applyFix(lead, (await inbox())[0]);
    expect([statesOf(await ana.day(MONDAY)), await inbox()]).toEqual([['in counted', 'in voided'], []]);
  });

  it.each([-45 * MINUTE, 2 * HOUR, 400 * 24 * HOUR])(
    'moves the punches of a clock that is %i ms ahead',
    async (offset) => {
      const { lead, ana, inbox } = await crew(server);
      for (const [type, time] of [
        ['in', at('09:00')],
        ['out', at('17:00')],
      ]) {
        server.setClock(time);
        await uploadWithClock(ana, type, time, offset);
      }
      await applyFix(lead, (await inbox()).at(-1));
      expect([await ana.day(MONDAY), await inbox()]).toMatchObject([
        { firstIn: iso('09:00'), lastOut: iso('17:00') },
        [],
      ]);
    },
  );
});
