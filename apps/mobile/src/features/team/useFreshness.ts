import { POLL_MS } from '@/data/status';
import { useNow } from '@/platform/use-now';

const STALE_AFTER_MS = 4 * POLL_MS;

interface Answer {
  data: { at: string } | undefined;
  dataUpdatedAt: number;
  isError: boolean;
  isPaused: boolean;
  isFetchedAfterMount: boolean;
}

/** `now` is by the server's clock, so that "5 min ago" is right on a device whose own clock is wrong. */
export function useFreshness({ data, dataUpdatedAt, isError, isPaused, isFetchedAfterMount }: Answer) {
  const age = Math.max(0, useNow(POLL_MS) - dataUpdatedAt);
  const toldAt = data ? Date.parse(data.at) : dataUpdatedAt;
  const stale = data !== undefined && (isError || isPaused || (isFetchedAfterMount && age > STALE_AFTER_MS));
  return { now: toldAt + age, staleSince: stale ? toldAt : null };
}
