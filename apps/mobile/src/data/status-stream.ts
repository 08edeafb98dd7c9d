import { STATUS_HEARTBEAT_MS } from '@timekeeping/contract';
import { api } from './api';
import { waitAfter } from './errors';
import type { StatusEvent } from './status-board';

/** A proxy that holds events back would else leave the hub empty. */
const FIRST_EVENT_MS = 3000;
const SILENCE_MS = 3 * STATUS_HEARTBEAT_MS;
const RETRY_MS = { first: 1000, longest: 30_000 };

interface Listeners {
  onEvent(event: StatusEvent): void;
  /** No events are coming for now. It keeps trying, and the next one is a snapshot. */
  onDown(): void;
}

/** Follows a company's statuses until the returned function is called. */
export function followStatuses(companyId: string, { onEvent, onDown }: Listeners): () => void {
  let stopped = false;
  let wait = RETRY_MS.first;
  let connection: AbortController;
  let timer: ReturnType<typeof setTimeout>;
  const impatience = setTimeout(onDown, FIRST_EVENT_MS);

  function schedule(action: () => void, afterMs: number) {
    clearTimeout(timer);
    timer = setTimeout(action, afterMs);
  }

  async function listen() {
    connection = new AbortController();
    const expectMore = () => schedule(() => connection.abort(), SILENCE_MS);
    expectMore();
    for await (const event of await api.status.stream({ companyId }, { signal: connection.signal })) {
      if (stopped) return;
      clearTimeout(impatience);
      expectMore();
      if (event.type === 'change') wait = RETRY_MS.first;
      onEvent(event);
    }
  }

  async function connect() {
    // Whatever went wrong, the polling that takes over meets it too, and shows it.
    const failure = await listen().catch((error: unknown) => error);
    if (stopped) return;
    onDown();
    // At random, so that all hubs do not return to a restarted server at once.
    schedule(connect, waitAfter(failure) + wait * (1 + Math.random()));
    wait = Math.min(wait * 2, RETRY_MS.longest);
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(impatience);
    clearTimeout(timer);
    connection.abort();
  };
}
