import { once } from 'node:events';
import { createServer } from 'node:http';
import { request } from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { createAddressGuard } from '../src/outbound/guard.ts';

const resolvingTo =
  (...addresses: string[]) =>
  (_host, _options, answer) =>
    answer(
      null,
      addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
    );
const unresolved = (_host, _options, answer) => answer(new Error('ENOTFOUND'));

async function loopbackServer() {
  const seen = { connections: 0 };
  const server = createServer((_request, response) => response.end()).on('connection', () => seen.connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { seen, port: server.address().port };
}

const get = (guard, url: string) =>
  new Promise((resolve, reject) => {
    const { protocol } = new URL(url);
    request(url, { agent: guard.agentFor(url), protocol }, (response) => resolve(response.resume().statusCode))
      .on('error', reject)
      .end();
  });

test.each([
  ...['127.0.0.1', '2130706433', '0x7f.1', '0.0.0.0', 'localhost', 'erp.localhost.', '10.1.2.3', '172.16.0.1'],
  ...['192.168.1.1', '100.64.0.1', '169.254.1.1', '[::1]', '[::]', '[::ffff:10.0.0.1]', '[::10.0.0.1]', '[fe80::1]'],
  ...['[fd00::1]', '[64:ff9b::a00:1]'],
])('%s is refused as a private address', async (host) => {
  expect(await createAddressGuard(false, unresolved).refusalOf(`https://${host}/in`)).toBe('private_address');
});

test('a name is refused when any of its addresses is private', async () => {
  const guard = createAddressGuard(false, resolvingTo('93.184.215.14', '10.0.0.1'));
  expect(await guard.refusalOf('https://erp.example.test')).toBe('private_address');
});

test('http needs private targets, and other schemes are never allowed', async () => {
  const [strict, lenient] = [false, true].map((allowPrivate) => createAddressGuard(allowPrivate, unresolved));
  expect(await strict.refusalOf('http://erp.example.test')).toBe('not_https');
  expect(() => strict.agentFor('http://erp.example.test')).toThrow('Only https');
  expect(await lenient.refusalOf('ftp://erp.example.test')).toBe('not_https');
  expect(await lenient.refusalOf('http://127.0.0.1')).toBeNull();
});

test('a public name passes, and so does one that does not resolve yet', async () => {
  for (const lookup of [resolvingTo('93.184.215.14', '2606:2800:21f::1'), unresolved]) {
    expect(await createAddressGuard(false, lookup).refusalOf('https://erp.example.test')).toBeNull();
  }
});

test('a connection is refused after the name resolves, unless private targets are allowed', async () => {
  const { seen, port } = await loopbackServer();
  const lookup = resolvingTo('127.0.0.1');
  for (const host of ['erp.example.test', '127.0.0.1']) {
    await expect(get(createAddressGuard(false, lookup), `https://${host}:${port}`)).rejects.toThrow('not allowed');
  }
  expect(seen.connections).toBe(0);
  expect(await get(createAddressGuard(true, lookup), `http://erp.example.test:${port}`)).toBe(200);
});
