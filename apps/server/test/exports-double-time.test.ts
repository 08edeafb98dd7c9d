import { expect, test } from 'vitest';
import { foundCompany, useServer } from './support/index.ts';
import { csvOf, MARCH } from './support/payroll.ts';
import { at } from './support/records.ts';

const server = useServer();

test('a locked period’s CSV gains no column from a branch that opens later', async () => {
  const { owner, companyId, hire, addBranch, exportFile } = await foundCompany(server);
  await (await hire()).work(at('08:00'), at('12:00'));
  await owner.api.periods.lock({ companyId, ...MARCH });
  const { text } = await exportFile(MARCH);
  await hire({ name: 'Cara Lee', branchId: await addBranch({ preset: 'us-california' }) });
  expect((await exportFile(MARCH)).text).toBe(text);
  expect(csvOf(await exportFile({ from: '2026-04-01', to: '2026-04-30' }))[0]).toMatch(/,double time$/);
});

test('double time in an adjustment has its column, though the policy has none any more', async () => {
  const { owner, companyId, hire, exportFile } = await foundCompany(server);
  const ana = await hire();
  await owner.api.policies.change({ companyId, effectiveFrom: MARCH.from, doubleTimeAfterMin: 600 });
  await owner.api.policies.change({ companyId, effectiveFrom: '2026-04-01', doubleTimeAfterMin: null });
  await owner.api.periods.lock({ companyId, ...MARCH });
  await ana.work(at('08:00'), at('19:00'));
  expect(csvOf(await exportFile({ from: '2026-04-01', to: '2026-04-30' }))).toEqual([
    expect.stringMatching(/,flags,double time$/),
    expect.stringMatching(/,11:00,8:00,2:00,adjustment,1:00$/),
  ]);
});
