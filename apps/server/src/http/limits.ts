import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { problem, problems } from '@timekeeping/contract';
import type { ConnectionError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { shapeOfJson, TOO_DEEP } from '../json-shape.ts';
import { type Problem, sendProblem } from './errors.ts';

/** A full upload of punches has about 6,500. */
const MAX_JSON_VALUES = 20_000;
const MAX_QUERY_LENGTH = 4096;
/** `a[9999]=` would make a list of that length, and `a[][][]…` any depth. */
const COSTLY_QUERY_NAME = /\[\d{3}|(\]\[[^[\]]*){3}/;
/** A body must bring this much in each such span, or end. */
const SLOWEST = { bytes: 10 * 1024, ms: 10_000 };

const limitProblem = problems({
  TOO_SLOW: [408, 'The request arrived too slowly. Try again on a better connection.'],
  HEADERS_TOO_LARGE: [431, 'The address and the headers together are over 16 KiB.'],
});

/** What Node's parser refuses never becomes a request, so its answer is written by hand. */
function clientErrorHandler(error: ConnectionError, socket: Socket) {
  const refusals: Record<string, Problem> = {
    ERR_HTTP_REQUEST_TIMEOUT: limitProblem('TOO_SLOW'),
    HPE_HEADER_OVERFLOW: limitProblem('HEADERS_TOO_LARGE'),
  };
  const { status, code, message } = refusals[error.code] ?? problem('BAD_INPUT');
  const body = JSON.stringify({ code, message });
  const headers = `connection: close\r\ncontent-type: application/json\r\ncontent-length: ${Buffer.byteLength(body)}`;
  if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

export const SERVER_LIMITS = {
  /** Room for a full upload of punches, each with the longest note. */
  bodyLimit: 2 * 1024 * 1024,
  http: { headersTimeout: 15_000, connectionsCheckingInterval: 5000 },
  clientErrorHandler,
};

function cutOffIfSlow({ raw }: FastifyRequest, reply: FastifyReply) {
  const { socket } = raw;
  let read = socket.bytesRead;
  const watch = setInterval(() => {
    const arrived = socket.bytesRead - read;
    read += arrived;
    if (arrived >= SLOWEST.bytes) return;
    clearInterval(watch);
    if (raw.complete) return;
    if (reply.sent) socket.destroy();
    else sendProblem(reply.header('connection', 'close'), limitProblem('TOO_SLOW'));
  }, SLOWEST.ms).unref();
  raw.once('close', () => clearInterval(watch));
}

function refusalOfQuery({ url, query }: FastifyRequest) {
  const start = url.indexOf('?');
  if (start < 0) return undefined;
  if (url.length - start > MAX_QUERY_LENGTH) return problem('TOO_LARGE', { message: 'The query is over 4 KiB.' });
  if (!Object.keys(query as object).some((name) => COSTLY_QUERY_NAME.test(name))) return undefined;
  return problem('BAD_INPUT', { message: 'The query nests too deeply, or has too long a list.' });
}

function refusalOfJson(text: string) {
  const { isTooDeep, values } = shapeOfJson(text);
  if (isTooDeep) return problem('BAD_INPUT', { message: TOO_DEEP });
  if (values > MAX_JSON_VALUES) return problem('TOO_LARGE', { message: 'The JSON has over 20,000 values.' });
  return undefined;
}

/** Refuses, on every route, the input that would cost far more to read than to send. */
export function limitInput(app: FastifyInstance) {
  app.addHook('onRequest', (request, reply, done) => {
    const { headers } = request;
    if (headers['content-length'] || headers['transfer-encoding']) cutOffIfSlow(request, reply);
    done(refusalOfQuery(request));
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const refusal = refusalOfJson(body);
    if (refusal) done(refusal);
    // Many clients name JSON as the type of a request that has no body.
    else if (!body) done(null, {});
    else parseJson(request, body, done);
  });
}
