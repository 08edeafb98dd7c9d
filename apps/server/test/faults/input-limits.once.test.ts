import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { API_PREFIX, contract, MAX_IMPORT_BYTES, MAX_PUNCHES_PER_UPLOAD } from '@timekeeping/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { scratchFolder, timekeeping } from '../support/backup.ts';
import { foundCompany, useServer } from '../support/index.ts';
import { IS_LONG, TIME_LIMIT } from './support/form.ts';
import { nthPunch } from './support/phones.ts';

const server = useServer({ now: new Date().toISOString() });

const ROUTES = Object.values(contract)
  .flatMap((family) => Object.values(family))
  .map((operation) => operation['~orpc'].route)
  .map(({ path, ...route }) => ({ ...route, path: path.replace(/\{\w+\}/g, 'x') }));
const JSON_ROUTES = ROUTES.filter(({ method, inputStructure }) => method !== 'GET' && !inputStructure);
const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

/** Writes the start of a request by hand. Its answer is a status and a code. */
async function begin(head: string[], { end = '\r\n\r\n' } = {}) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  const answer = once(socket, 'data').then(
    ([data]) => `${String(data).split(' ')[1]} ${/"code":"(\w+)"/.exec(data)?.[1]}`,
  );
  await new Promise((resolve) => socket.write([...head, 'host: localhost'].join('\r\n') + end, resolve));
  return { socket, answer };
}

const announcing = (bytes: number, { method = 'POST', path }, token = '') =>
  begin([
    `${method} ${API_PREFIX}${path} HTTP/1.1`,
    `authorization: Bearer ${token}`,
    'content-type: application/json',
    `content-length: ${bytes}`,
  ]);

async function answersOf(routes, ask) {
  const answers = new Set();
  for (const route of routes) answers.add(await ask(route));
  return [...answers];
}

it.each([
  ['deep', `{"a":${nested(16)}}`, '400 The JSON nests deeper than 16 levels.'],
  ['crowded', JSON.stringify({ a: Array(20_000).fill(0) }), '413 The JSON has over 20,000 values.'],
])('refuses %s JSON on every route', async (_, json, refusal) => {
  const ask = ({ method, path }) =>
    server.anonymous.http(method, path, json).then(({ status, body }) => `${status} ${body.message}`);
  expect(await answersOf(JSON_ROUTES, ask)).toEqual([refusal]);
});

it.each([
  ['a[b][c][d][e]=1', 400],
  ['a%5B%5D%5B%5D%5B%5D%5B%5D=1', 400],
  ['a[9999]=1', 400],
  ['a=1&'.repeat(1100), 413],
])('refuses costly query %# on every route', async (query, status) => {
  const ask = async ({ method, path }) => (await server.anonymous.http(method, `${path}?${query}`)).status;
  expect(await answersOf(ROUTES, ask)).toEqual([status]);
});

it('refuses a body that is too large before any of it has come, and a stranger’s file at any size', async () => {
  const { owner, companyId } = await foundCompany(server);
  const ask = async (route) => (await announcing(2 * 2 ** 20 + 1, route, owner.token)).answer;
  expect(await answersOf(JSON_ROUTES, ask)).toEqual(['413 TOO_LARGE']);
  const upload = { path: `/companies/${companyId}/imports?kind=punches` };
  expect(await (await announcing(MAX_IMPORT_BYTES + 1, upload, owner.token)).answer).toBe('413 TOO_LARGE');
  expect(await (await announcing(MAX_IMPORT_BYTES, upload)).answer).toBe('401 NOT_SIGNED_IN');
});

it('stops reading a body of unannounced size at the limit', async () => {
  const head = [`POST ${API_PREFIX}/punches HTTP/1.1`, 'content-type: application/json', 'transfer-encoding: chunked'];
  const { socket, answer } = await begin(head);
  socket.write(`200001\r\n${' '.repeat(0x200001)}\r\n`);
  expect(await answer).toBe('413 TOO_LARGE');
});

it('refuses huge headers and what is not HTTP, in the form of any other error', async () => {
  const cookie = `cookie: ${'x'.repeat(17_000)}`;
  expect(await (await begin(['GET / HTTP/1.1', cookie])).answer).toBe('431 HEADERS_TOO_LARGE');
  expect(await (await begin(['HELLO'])).answer).toBe('400 BAD_INPUT');
});

it('cuts off a body that trickles, and waits for one that keeps coming', async () => {
  const { owner, companyId, branchId } = await foundCompany(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const paths = ['/punches', `/companies/${companyId}/imports?kind=punches&branchId=${branchId}`];
  const slow = await Promise.all(paths.map((path) => announcing(60_000, { path }, owner.token)));
  const steady = await announcing(60_000, { path: '/nothing' });
  await vi.waitUntil(() => vi.getTimerCount() >= 3);

  for (let piece = 0; piece < 3; piece++) {
    for (const { socket } of slow) socket.write(' ');
    steady.socket.write(piece < 2 ? ' '.repeat(20_000) : '{}'.padEnd(20_000));
    await server.anonymous.http('GET', '/health');
    vi.advanceTimersByTime(10_000);
  }
  const answers = await Promise.all([...slow, steady].map(({ answer }) => answer));
  expect(answers).toEqual(['408 TOO_SLOW', '408 TOO_SLOW', '404 NOT_FOUND']);
});

it.runIf(IS_LONG)('cuts off headers that never end', TIME_LIMIT, async () => {
  expect(await (await begin(['GET / HTTP/1.1'], { end: '' })).answer).toBe('408 TOO_SLOW');
});

it('takes the fullest batch of punches, whatever brackets and quotes its notes hold', async () => {
  const { owner } = await foundCompany(server);
  const more = { note: '\\"[{,'.repeat(100), mocked: false, restart: false, aheadMs: 0 };
  const punches = Array.from({ length: MAX_PUNCHES_PER_UPLOAD }, (_, index) => ({
    ...nthPunch(owner, index),
    ...more,
  }));
  const { results } = await owner.api.punches.upload({ punches });
  expect(new Set(results.map(({ state }) => state))).toEqual(new Set(['counted']));
});

it('refuses a deeply nested file in `calculate`', async () => {
  const file = join(scratchFolder(), 'jobs.json');
  writeFileSync(file, nested(1_000_000));
  expect(await timekeeping(['calculate', file])).toMatchObject({
    failed: true,
    stderr: expect.stringContaining('deeper than 16'),
  });
});
