import { useQuery } from '@tanstack/react-query';
import { type Instant, MAX_STINT_MS, MINUTE, type PunchType } from '@timekeeping/rules';
import { useEffect, useMemo, useReducer } from 'react';
import { useStore } from 'zustand';
import { query } from '@/data/api';
import { useWorkspace } from '@/data/me';
import { alwaysKeptOffline } from '@/data/offline-cache';
import { keepStorage } from '@/platform/offline-app';
import { onForeground } from '@/platform/signals';
import { allowedAt, viewClock } from './clock-view';
import { askFrom } from './forgotten';
import type { PunchOptions } from './outbox';
import { useOwnOutbox } from './use-outbox';

/** The time now, with a render when `moment` comes. Timers stop while a phone sleeps, so waking renders too. */
function useNowAt(moments: Instant[]): Instant {
  const [renders, render] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const next = Math.min(...moments.filter((moment) => moment > now));
  useEffect(() => onForeground(render), []);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a timer that fired early is set again
  useEffect(() => {
    if (next === Number.POSITIVE_INFINITY) return;
    const timer = setTimeout(render, Math.min(next - Date.now(), MAX_STINT_MS));
    return () => clearTimeout(timer);
  }, [next, renders]);
  return now;
}

/** Where the user stands in the active workspace's company, online or not, and the ways to change that. */
export function useClock() {
  const workspace = useWorkspace();
  const { membershipId, companyId, timeZone } = workspace;
  const outbox = useOwnOutbox();
  const { items, loaded } = useStore(outbox.items);
  const { problem } = useStore(outbox.progress);
  const served = useQuery({
    ...alwaysKeptOffline,
    queryKey: query.punches.clock.key({ input: { membershipId } }),
    queryFn: ({ signal }) => outbox.fetchClock(membershipId, signal),
    refetchInterval: MINUTE,
  });
  const snapshot = served.data;
  const view = useMemo(() => viewClock(snapshot, items, companyId), [snapshot, items, companyId]);
  const shifts = useMemo(
    () =>
      (snapshot?.clock.shifts ?? []).map(({ start, end, ...shift }) => ({
        ...shift,
        start: Date.parse(start),
        end: Date.parse(end),
      })),
    [snapshot],
  );
  const { open } = view;
  const askAt = open && askFrom(open.stint, snapshot?.clock, timeZone);
  const now = useNowAt(open && askAt !== null ? [askAt, open.stint.start + MAX_STINT_MS + 1] : []);

  return {
    ...view,
    shifts,
    allowed: allowedAt(view, now),
    /** Whether to ask "Still working, or forgot?". */
    askIfForgotten: askAt !== null && now >= askAt,
    /** Only until the first answer or the first failure: a device that cannot ask may still punch. */
    loading: (!loaded && !problem) || (served.isLoading && served.failureCount === 0),
    /** When the server last answered, or null if it never has. */
    updatedAt: snapshot ? served.dataUpdatedAt : null,
    refetch: served.refetch,

    async punch(type: PunchType, options?: PunchOptions) {
      const stored = await outbox.punch(workspace, snapshot, type, options);
      if (type === 'in') keepStorage();
      return stored;
    },

    /** Sets the note of the running stint. Before there is one, pass the note to `punch`. */
    async setNote(note: string): Promise<void> {
      if (open) await outbox.setNote({ companyId, membershipId: open.membershipId }, open.stint.inId, note);
    },
  };
}
