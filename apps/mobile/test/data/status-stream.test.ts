import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { HttpError } from '../../src/data/errors';
import { applyEvent } from '../../src/data/status-board';
import { gatherEvents } from '../../src/data/status-events';
import { followStatuses } from '../../src/data/status-stream';

const stream = vi.hoisted(() => vi.fn());
vi.mock('../../src/data/api', () => ({ api: { status: { stream } } }));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const member = (membershipId: string, name: string, status = 'off') => ({ membershipId, name, status, email: null });
const event = (type: string, members = [], removed = []) => ({ type, at: '2026-03-02T08:00:00Z', members, removed });

it('keeps the board in order as members change, join, are renamed and leave', () => {
  const first = applyEvent(
    undefined,
    event('snapshot', [member('z', 'Zoë'), member('e', 'Émile'), member('b', 'Ben'), member('g', 'Gus')]),
  );
  const next = applyEvent(
    first,
    event('change', [member('z', 'Abi'), member('e', 'Émile', 'on_shift'), member('f', 'Fay')], ['g']),
  );
  expect(next.members.map(({ name, status }) => `${name} ${status}`)).toEqual([
    'Abi off',
    'Ben off',
    'Émile on_shift',
    'Fay off',
  ]);
  expect(applyEvent(next, event('snapshot', [member('g', 'Gus')])).members).toMatchObject([{ name: 'Gus' }]);
});

it('gives up on a stream that is held back or falls silent, and tries again until it is stopped', async () => {
  const silentAfter = (events: unknown[]) =>
    async function* (_input, { signal }) {
      yield* events;
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    };
  stream.mockImplementationOnce(silentAfter([])).mockImplementation(silentAfter([event('snapshot')]));
  const heard = [];
  const stop = followStatuses('acme', { onEvent: ({ type }) => heard.push(type), onDown: () => heard.push('down') });
  await vi.advanceTimersByTimeAsync(3000);
  expect(heard).toEqual(['down']);
  await vi.advanceTimersByTimeAsync(29_500);
  expect(heard).toEqual(['down', 'down', 'snapshot', 'down']);
  stop();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(heard).toHaveLength(4);
});

it('stays away for as long as a busy server asks', async () => {
  stream.mockReset().mockRejectedValue(Object.assign(new HttpError('BUSY', { status: 503 }), { retryAfterMs: 30_000 }));
  const stop = followStatuses('acme', { onEvent() {}, onDown() {} });
  await vi.advanceTimersByTimeAsync(30_000);
  expect(stream).toHaveBeenCalledOnce();
  await vi.advanceTimersByTimeAsync(32_000);
  expect(stream).toHaveBeenCalledTimes(2);
  stop();
});

it('shows a change at once, and those that follow it closely as one that leaves the same board', () => {
  const boards = [];
  const { add } = gatherEvents((told) => boards.push(applyEvent(boards.at(-1), told)));
  const events = [
    event('snapshot', [member('a', 'Abi'), member('b', 'Ben'), member('c', 'Cy')]),
    event('change', [member('a', 'Abi', 'on_shift')]),
    event('change', [member('a', 'Abi', 'on_break'), member('d', 'Dee')], ['b']),
    event('change', [member('b', 'Ben', 'on_shift')], ['c', 'd']),
  ];
  events.forEach(add);
  expect(boards).toHaveLength(2);
  vi.runAllTimers();
  expect(boards.slice(2)).toEqual([events.reduce(applyEvent, undefined)]);
});

it('lets no gathered change fall on a later snapshot', () => {
  const pass = vi.fn();
  const { add } = gatherEvents(pass);
  for (const type of ['change', 'change', 'snapshot']) add(event(type));
  vi.runAllTimers();
  expect(pass.mock.calls.map(([{ type }]) => type)).toEqual(['change', 'snapshot']);
});
