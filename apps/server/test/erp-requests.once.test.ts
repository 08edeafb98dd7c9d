import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { createWebhooks } from '../src/erp/webhooks.ts';
import { createAddressGuard } from '../src/outbound/guard.ts';
import { startErp } from './support/erp.ts';

function* babble() {
  for (;;) yield 'blah '.repeat(1000);
}

async function postTo(answer, { timeoutMs = 15_000, scheme = 'http:' } = {}) {
  const erp = await startErp((_, response) => void answer(response));
  onTestFinished(erp.close);
  const webhooks = createWebhooks(createAddressGuard(true), timeoutMs);
  return webhooks.post({ url: erp.url.replace('http:', scheme), secret: webhooks.newSecret(), id: '1', body: '{}' });
}

it('gives up on an ERP that never answers', async () => {
  expect(await postTo(() => {}, { timeoutMs: 100 })).toEqual({ httpStatus: null, failure: 'timeout' });
});

it('takes the status of an answer whose body is endless or stalls', async () => {
  expect(await postTo((response) => Readable.from(babble()).pipe(response))).toMatchObject({ httpStatus: 200 });
  expect(await postTo((response) => response.writeHead(500).write('wait'))).toMatchObject({ httpStatus: 500 });
});

it('counts what is not HTTP as no answer', async () => {
  expect(await postTo((response) => response.socket.end('nonsense'))).toMatchObject({ failure: 'unreachable' });
  const upgrade = 'HTTP/1.1 101 Switching\r\nconnection: upgrade\r\nupgrade: other\r\n\r\n';
  expect([null, 101]).toContain((await postTo((response) => response.socket.write(upgrade))).httpStatus);
});

it('never sends in the clear to an https address', async () => {
  expect(await postTo((response) => response.end(), { scheme: 'https:' })).toMatchObject({ httpStatus: null });
});
