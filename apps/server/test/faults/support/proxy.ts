import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { picker } from './dice.ts';

/** A proxy for POSTs that sends each to one server or to both at once, and loses about half of the answers. */
export async function startLossyProxy(servers: { url: string }[]) {
  const pick = await picker(1);
  const proxy = createServer(async (request, response) => {
    const { authorization = '', 'content-type': type } = request.headers;
    const init = { method: 'POST', headers: { authorization, 'content-type': type }, body: await text(request) };
    async function forward({ url }, signal?: AbortSignal) {
      const answer = await fetch(url + request.url, { ...init, signal });
      return { status: answer.status, body: await answer.text() };
    }
    const fate = pick('delivered', 'delivered', 'delivered', 'dropped', 'cut short', 'hung up on');
    const signal = fate === 'hung up on' ? AbortSignal.timeout(pick(1, 3, 10)) : undefined;
    const sent = pick([pick(...servers)], servers).map((server) => forward(server, signal));
    const answers = await Promise.all(sent).catch(() => null);
    if (!answers || fate === 'dropped') return response.destroy();

    // Where the two differ, the worse one is passed on, for the test to see.
    const [{ status, body }] = answers.sort((a, b) => b.status - a.status);
    response.writeHead(status, { 'content-type': 'application/json' });
    if (fate === 'cut short') response.write(body.slice(0, 20), () => response.destroy());
    else response.end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close().closeAllConnections());
  return `http://127.0.0.1:${proxy.address().port}`;
}
