import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { WholeTextEncoderStream } from './text-encoder-stream.ts';

const SWEEP_MS = 50;

/** Asks proxies to pass events on at once, and cuts the streams at shutdown, which would else wait for them for ever. */
export function tendEventStreams(app: FastifyInstance) {
  globalThis.TextEncoderStream = WholeTextEncoderStream;
  const streams = new Set<ServerResponse>();
  const sockets = new Set<Socket>();
  let closing = false;

  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.getHeader('content-type') === 'text/event-stream') {
      reply.headers({ 'cache-control': 'no-store, no-transform', 'x-accel-buffering': 'no' });
      const { raw } = reply;
      if (closing) raw.destroy();
      if (!raw.destroyed) streams.add(raw.once('close', () => streams.delete(raw)));
    }
    done();
  });

  app.addHook('preClose', async () => {
    closing = true;
    for (const stream of streams) stream.destroy();
    // A client that drops a stream may open a spare connection, which Node does not count as idle before its first use.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    // Node closes only the connections that are idle now. One that is in mid-answer would be kept alive for 72 seconds.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    app.server.once('close', () => clearInterval(sweep));
  });
}
