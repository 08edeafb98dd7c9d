import { isContractProcedure } from '@orpc/contract';
import { contract, KEY_SCOPES } from '@timekeeping/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { clientFor, MADRID, startTestServer } from '../support/index.ts';
import { startProvider } from '../support/oidc.ts';
import { OPEN_TO_SCOPE } from './key-scopes.ts';
import { OPEN_TO_AUDITOR } from './open-to-auditors.ts';
import { ACTORS, type Actor, buildWorld, type Expectation, SELF_AND_MANAGERS, type World } from './world.ts';

const operationsOf = (node, path: string[] = []): string[] =>
  isContractProcedure(node)
    ? [path.join('.')]
    : Object.entries(node).flatMap(([key, child]) => operationsOf(child, [...path, key]));

const files = import.meta.glob('./expectations/*.ts', { eager: true, import: 'expectations' });
const expectations: Record<string, Expectation> = Object.assign({}, ...Object.values(files));

let world: World;
const keys = {};
beforeAll(async () => {
  const provider = await startProvider();
  world = await buildWorld(await startTestServer({ now: '2026-03-02T06:00:00+01:00', env: provider.env }), provider);
  for (const scope of KEY_SCOPES) {
    const { key } = await world.admin.api.apiKeys.create({ companyId: world.companyId, name: scope, scopes: [scope] });
    keys[scope] = clientFor(world.server.url, key);
  }
});
afterAll(() => Promise.all([world.server.close(), world.provider.close()]));

const callOf = ({ api }, operation: string) => operation.split('.').reduce((node, key) => node[key], api);

const auditSize = async () =>
  (await world.server.service.store.db.selectFrom('audit_entries').select('seq').execute()).length;

/** An answer as text, whether it is JSON, a file or the first event of a stream. */
async function textOf(output) {
  if (output instanceof Blob) return output.text();
  if (!output?.[Symbol.asyncIterator]) return JSON.stringify(output);
  for await (const event of output) return JSON.stringify(event);
}

const COORDINATE = new RegExp(`${MADRID.lat}|${MADRID.lng}|(lat|lng|accuracyM)\\W*:-?\\d`, 'i');

function leaksTo(actor: Actor, text: string) {
  const { name, email } = world.self;
  if (actor in OPEN_TO_AUDITOR && (COORDINATE.test(text) || text.includes(email))) return true;
  const seesSelf = actor === 'auditor' || SELF_AND_MANAGERS.includes(actor);
  return !seesSelf && [name, email, world.membershipId].some((mark) => text.includes(mark));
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
    outcomes[actor] = await callOf(
      world[actor],
      operation,
    )(given).then(
      async (output) => {
        if (leaksTo(actor, await textOf(output))) return 'leaked';
        return refusedIf?.(output) ? 'refused' : 'allowed';
      },
      (error) => ([401, 403, 404].includes(error.status) ? 'refused' : `${error.status} ${error.message}`),
    );
    if (outcomes[actor] === 'refused' && (await auditSize()) !== audited)
      outcomes[actor] = 'refused, but changed something';
  }
  const mayCall = (actor: Actor) => allowed.includes(actor) || OPEN_TO_AUDITOR[actor]?.includes(operation);
  expect(outcomes).toEqual(Object.fromEntries(ACTORS.map((actor) => [actor, mayCall(actor) ? 'allowed' : 'refused'])));
});

const needingSignIn = Object.keys(expectations).filter((name) => !expectations[name].allowed.includes('anonymous'));

it.each(needingSignIn)('%s is open only to the API keys whose scope lists it', async (operation) => {
  const newInput = () => expectations[operation].input?.(world, 'admin');
  const forRefusals = await newInput();
  for (const scope of KEY_SCOPES) {
    const listed = OPEN_TO_SCOPE[scope].includes(operation);
    const outcome = await callOf(
      keys[scope],
      operation,
    )(listed ? await newInput() : forRefusals).then(
      () => 'allowed',
      (error) => ([401, 403].includes(error.status) ? 'refused' : error.message),
    );
    expect(outcome, scope).toBe(listed ? 'allowed' : 'refused');
  }
});
