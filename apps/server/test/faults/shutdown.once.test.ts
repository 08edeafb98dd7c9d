import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { outageOf } from '@timekeeping/service';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/index.ts';

/** A request whose answer has been promised, on a connection that its client would keep alive. */
async function beginRequest(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  const headers = ['host: x', 'content-type: application/json', 'content-length: 2', 'expect: 100-continue'];
  socket.write(`POST /api/v1/punches HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  await once(socket, 'readable');
  socket.read();
  /** Sends the body, and gives all that comes until the server hangs up. */
  return () => {
    socket.write('{}');
    return text(socket);
  };
}

it('answers the requests under way when it stops, and hangs up on each without waiting for the rest', async () => {
  const server = await startTestServer();
  const requests = [await beginRequest(server.url), await beginRequest(server.url)];
  const closed = server.close();
  for (const finish of requests) expect(await finish()).toMatch(/^HTTP\/1.1 401/);
  await closed;
});

it('cuts off a long task as an outage, so that its job is taken up again and not failed', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const runTask = () => server.service.runTask('findOldCoordinates', {}).catch(outageOf);
  const underWay = runTask();
  await server.stop();
  expect([await underWay, await runTask()]).toEqual(['BUSY', 'BUSY']);
});
