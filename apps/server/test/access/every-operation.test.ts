import { isContractProcedure } from '@orpc/contract';
import { contract } from '@timekeeping/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/index.ts';
import { ACTORS, buildWorld, type Expectation, SELF_AND_MANAGERS, type World } from './world.ts';

const operationsOf = (node, path: string[] = []): string[] =>
  isContractProcedure(node)
    ? [path.join('.')]
    : Object.entries(node).flatMap(([key, child]) => operationsOf(child, [...path, key]));

const files = import.meta.glob('./expectations/*.ts', { eager: true, import: 'expectations' });
const expectations: Record<string, Expectation> = Object.assign({}, ...Object.values(files));

let world: World;
beforeAll(async () => {
  world = await buildWorld(await startTestServer({ now: '2026-03-02T06:00:00+01:00' }));
});
afterAll(() => world.server.close());

const auditSize = async () =>
  (await world.server.service.store.db.selectFrom('audit_entries').select('id').execute()).length;

/** An answer as text, whether it is JSON, a file or the first event of a stream. */
async function textOf(output) {
  if (output instanceof Blob) return output.text();
  if (!output?.[Symbol.asyncIterator]) return JSON.stringify(output);
  for await (const event of output) return JSON.stringify(event);
}

it('has an expectation for each operation, and no others', () => {
  expect(Object.keys(expectations).sort()).toEqual(operationsOf(contract).sort());
});

it.each(Object.keys(expectations))('%s answers only those who may call it', async (operation) => {
  const { allowed, input, refusedIf } = expectations[operation];
  const outcomes = {};
  for (const actor of ACTORS) {
    const given = await input?.(world, actor);
    const audited = await auditSize();
    const call = operation.split('.').reduce((node, key) => node[key], world[actor].api);
    outcomes[actor] = await call(given).then(
      async (output) => {
        const text = await textOf(output);
        const leaks =
          text.includes(world.self.name) || text.includes(world.self.email) || text.includes(world.membershipId);
        if (leaks && !SELF_AND_MANAGERS.includes(actor)) return 'leaked';
        return refusedIf?.(output) ? 'refused' : 'allowed';
      },
      (error) => ([401, 403, 404].includes(error.status) ? 'refused' : `${error.status} ${error.message}`),
    );
    if (outcomes[actor] === 'refused' && (await auditSize()) !== audited)
      outcomes[actor] = 'refused, but changed something';
  }
  expect(outcomes).toEqual(
    Object.fromEntries(ACTORS.map((actor) => [actor, allowed.includes(actor) ? 'allowed' : 'refused'])),
  );
});
