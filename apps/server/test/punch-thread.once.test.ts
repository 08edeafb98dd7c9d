import { MINUTE } from '@timekeeping/rules';
import { expect, it } from 'vitest';
import { packOf, verdictOn, WEEK } from './support/evidence.ts';
import { foundCompany, useServer } from './support/index.ts';
import { at, MONDAY } from './support/records.ts';

const server = useServer();

it('stores a crowd’s punches on another thread as it does on this one, between other writes', async () => {
  const company = await foundCompany(server);
  const { companyId, owner } = company;
  const crowd = await Promise.all(Array.from({ length: 12 }, () => company.hire()));
  const { punchThread, events } = server.service;
  const { record } = punchThread;
  let elsewhere = 0;
  punchThread.record = async (order, recordHere) => {
    let here = false;
    const recorded = await record(order, () => {
      here = true;
      return recordHere();
    });
    if (!here) elsewhere++;
    return recorded;
  };
  let told = 0;
  events.subscribe(({ type }) => type === 'status' && told++);

  const results = [];
  for (let round = 0; elsewhere < 4 * crowd.length || round % 2 === 1; round++) {
    server.setClock(Date.parse(at('06:00')) + round * 2 * MINUTE);
    const punches = crowd.map((worker) => worker.upload(round % 2 ? 'out' : 'in', server.now()));
    await owner.api.departments.create({ companyId, name: `Round ${round}` });
    results.push(...(await Promise.all(punches)));
    await new Promise((resolve) => setTimeout(resolve, 50));
  }

  expect(new Set(results.map(({ state }) => state))).toEqual(new Set(['counted']));
  expect(told).toBe(results.length);
  const last = results.at(-1);
  expect(await crowd.at(-1).upload('out', server.now(), { id: last.id })).toEqual(last);
  expect(await crowd[0].upload('in', server.now(), { id: last.id })).toMatchObject({ state: 'refused' });
  expect((await crowd[0].day(MONDAY)).workedMin).toBe(results.length / crowd.length);
  const receipts = results.map(({ receipt }) => receipt);
  expect((await verdictOn(await packOf(owner, { companyId, ...WEEK }), receipts)).faults).toEqual([]);
});
