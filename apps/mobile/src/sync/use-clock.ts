import { useQuery } from '@tanstack/react-query';
import { type Instant, MINUTE, type PunchType } from '@timekeeping/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { query } from '@/data/api';
import { hasCode } from '@/data/errors';
import { toSpan } from '@/data/instants';
import { useWorkspace } from '@/data/me';
import { alwaysKeptOffline } from '@/data/offline-cache';
import { keepStorage } from '@/platform/offline-app';
import { viewClock } from './clock-view';
import { expectedEnd } from './forgotten';
import type { PunchOptions } from './outbox';
import { useOwnOutbox } from './use-outbox';

/** Where the user stands in the active workspace's company, online or not, and the ways to change that. */
export function useClock() {
  const workspace = useWorkspace();
  const { membershipId, companyId, timeZone } = workspace;
  const outbox = useOwnOutbox();
  const { current: items, loaded } = useStore(outbox.items);
  const problem = useStore(outbox.progress, ({ problem }) => problem);
  const served = useQuery({
    ...alwaysKeptOffline,
    queryKey: query.punches.clock.key({ input: { membershipId } }),
    queryFn: ({ signal }) => outbox.fetchClock(membershipId, signal),
    refetchInterval: MINUTE,
  });
  const snapshot = served.data;
  const view = useMemo(() => viewClock(snapshot, items, companyId), [snapshot, items, companyId]);
  const shifts = useMemo(() => snapshot?.clock.shifts.map(toSpan) ?? [], [snapshot]);
  const { open } = view;
  const isFresh = served.isFetchedAfterMount && served.failureCount === 0;

  return {
    ...view,
    shifts,
    hasJobs: snapshot?.clock.hasJobs ?? false,
    recentWork: snapshot?.clock.recentWork,
    open: open && { ...open, ...expectedEnd(open.stint, snapshot?.clock, timeZone) },
    /** How far the device's clock is ahead of the server's. An old answer says nothing of the clock now. */
    clockOffsetMs: snapshot && isFresh ? served.dataUpdatedAt - Date.parse(snapshot.clock.serverTime) : 0,
    /** Changes when the server has other punches than before. */
    servedPunches: snapshot && `${snapshot.clock.lastPunchAt} ${snapshot.clock.recentPunchIds.length}`,
    unreachable: hasCode(served.failureReason, 'UNREACHABLE'),
    /** Only until the first answer or the first failure: a device that cannot ask may still punch. */
    loading: (!loaded && !problem) || (served.isLoading && served.failureCount === 0),
    refetch: served.refetch,

    async punch(type: PunchType, options?: PunchOptions) {
      const stored = await outbox.punch(workspace, snapshot, type, options);
      if (type === 'in') keepStorage();
      return stored;
    },

    switchJob: (jobId: string | null, from: Instant) => outbox.switchJob(workspace, jobId, from),

    /** Sets the note of the stint that began with this punch. Before there is one, pass the note to `punch`. */
    setNote: (punchId: string, note: string) => outbox.setNote(workspace, punchId, note),
  };
}
