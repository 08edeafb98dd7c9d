import { datesIn } from '@timekeeping/rules';
import { describe, expect, it } from 'vitest';
import { foundCompany, refusal, useServer } from './support/index.ts';

const server = useServer();
const at = (date: string, time: string) => `${date}T${time}:00+01:00`;
const figures = (regular: number, overtime = 0, doubleTime = 0, lateDays = 0) => ({
  regularMin: regular * 60,
  overtimeMin: overtime * 60,
  doubleTimeMin: doubleTime * 60,
  lateDays,
});

async function inFebruary() {
  server.setClock(at('2026-01-19', '08:00'));
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  return {
    ...company,
    ana: await company.hire(),
    change: (fields) => owner.api.policies.change({ companyId, ...fields }),
    preview(fields) {
      server.setClock(at('2026-03-10', '12:00'));
      return owner.api.policies.preview({ companyId, ...fields });
    },
  };
}

async function work(member, dates: string[], from: string, to: string) {
  for (const date of dates) await member.work(at(date, from), at(date, to));
}

describe('a policy preview', () => {
  it('refuses a misspelt field, a value out of range and another company’s branch', async () => {
    const { preview } = await inFebruary();
    const other = await foundCompany(server);
    expect(await refusal(preview({ graceMins: 10 }))).toMatch(/^400/);
    expect(await refusal(preview({ graceMin: 61 }))).toMatch(/^400/);
    expect(await refusal(preview({ graceMin: 10, branchId: other.branchId }))).toBe('404 NOT_FOUND');
  });

  it('gives last month before and after for those who worked in it, and changes nothing', async () => {
    const { ana, preview, schedule, owner, companyId } = await inFebruary();
    await schedule(ana, '2026-02-02', '08:50', '17:00');
    await work(ana, ['2026-01-30', '2026-02-02', '2026-02-28', '2026-03-02'], '09:00', '20:00');

    expect(await preview({ dailyOvertimeAfterMin: 420, doubleTimeAfterMin: 600, graceMin: 10 })).toEqual({
      from: '2026-02-01',
      to: '2026-02-28',
      people: [
        { personId: expect.any(String), name: 'Ana Ruiz', before: figures(16, 6, 0, 1), after: figures(14, 6, 2) },
      ],
    });
    expect(await ana.days('2026-02-02')).toMatchObject([{ regularMin: 480, flags: ['late'] }]);
    expect((await owner.api.policies.get({ companyId })).changes).toHaveLength(1);
  });

  it('counts a new weekly rule from the start of a week that began in the month before, as saving does', async () => {
    const { ana, preview, change } = await inFebruary();
    await work(ana, datesIn('2026-01-20', '2026-02-01'), '09:00', '15:00');
    const fields = { weeklyOvertimeAfterMin: 38 * 60 };

    // Sunday 1 February follows 36 hours.
    expect((await preview(fields)).people).toMatchObject([{ before: figures(6), after: figures(2, 4) }]);
    await change({ ...fields, effectiveFrom: '2026-02-01' });
    expect(await ana.days('2026-02-01')).toMatchObject([{ regularMin: 120, overtimeMin: 240 }]);
  });

  it('holds over a change that was made during the month', async () => {
    const { ana, preview, change } = await inFebruary();
    await change({ dailyOvertimeAfterMin: 540, effectiveFrom: '2026-02-15' });
    await work(ana, ['2026-02-02', '2026-02-16'], '09:00', '19:00');
    const { people } = await preview({ dailyOvertimeAfterMin: null });
    expect(people).toMatchObject([{ before: figures(17, 3), after: figures(20) }]);
  });

  it('keeps a branch’s own rule under a company’s change, and a branch’s change to its people', async () => {
    const { ana, preview, change, addBranch, hire } = await inFebruary();
    const branchId = await addBranch();
    await change({ branchId, dailyOvertimeAfterMin: 540 });
    const ben = await hire({ name: 'Ben Ott', branchId });
    await work(ana, ['2026-02-02'], '09:00', '19:00');
    await work(ben, ['2026-02-03'], '09:00', '19:00');

    expect((await preview({ dailyOvertimeAfterMin: 360 })).people).toMatchObject([
      { name: 'Ana Ruiz', after: figures(6, 4) },
      { name: 'Ben Ott', after: figures(9, 1) },
    ]);
    expect((await preview({ branchId, dailyOvertimeAfterMin: 360 })).people).toMatchObject([
      { name: 'Ben Ott', before: figures(9, 1), after: figures(6, 4) },
    ]);
  });
});

it('gives the policy of a chosen date', async () => {
  const { change, owner, companyId } = await inFebruary();
  await change({ graceMin: 15, effectiveFrom: '2026-04-01' });
  const graceOn = async (date?: string) => (await owner.api.policies.get({ companyId, date })).policy.graceMin;
  expect([await graceOn(), await graceOn('2026-03-31'), await graceOn('2026-04-01')]).toEqual([5, 5, 15]);
});

it('tells a company’s first steps from its own records', async () => {
  const { owner, companyId, branchId, invite } = await foundCompany(server);
  const taken = async () => {
    const progress = await owner.api.companies.progress({ companyId });
    return Object.keys(progress).filter((step) => progress[step]);
  };
  expect(await taken()).toEqual([]);
  await owner.api.sites.create({ companyId, branchId, name: 'Depot', lat: 1, lng: 1, radiusM: 100 });
  await owner.api.policies.change({ companyId });
  expect(await taken()).toEqual(['fenced', 'rulesConfirmed']);
  await invite({ email: 'ana@example.test' });
  await owner.punch('in', server.now());
  expect(await taken()).toEqual(['fenced', 'rulesConfirmed', 'invited', 'punched']);
});
