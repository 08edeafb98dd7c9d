import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { useEffect } from 'react';
import { api, query } from './api';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export type Alert = Outputs['alerts']['list']['alerts'][number];

const CHECK_EVERY_MS = 15_000;

const unreadQuery = query.alerts.unread.queryOptions({ refetchInterval: CHECK_EVERY_MS });

const listQuery = query.alerts.list.infiniteOptions({
  ...keptOffline,
  input: (before: string | undefined) => ({ before }),
  initialPageParam: undefined,
  getNextPageParam: ({ next }) => next ?? undefined,
  refetchInterval: CHECK_EVERY_MS,
  staleTime: 0,
});

export function useUnreadAlertCount(): number {
  return useQuery(unreadQuery).data?.count ?? 0;
}

export function useAlerts() {
  const alerts = useInfiniteQuery(listQuery);
  const newest = alerts.isFetchedAfterMount ? alerts.data?.pages[0]?.alerts : undefined;
  // The badge counts the first page, and should agree with the list beside it.
  useEffect(() => {
    if (newest) queryClient.setQueryData(unreadQuery.queryKey, { count: newest.filter(({ read }) => !read).length });
  }, [newest]);
  return alerts;
}

/** Kept in the list too, which else would show them unread for a moment when it is next opened. */
function showAsRead(isMarked: (alert: Alert) => boolean) {
  const mark = (alert: Alert) => (isMarked(alert) ? { ...alert, read: true } : alert);
  queryClient.setQueryData(
    listQuery.queryKey,
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, alerts: page.alerts.map(mark) })) },
  );
  return queryClient.invalidateQueries({ queryKey: query.alerts.key() });
}

export function useMarkAlertRead() {
  return useMutation({
    mutationFn: (id: string) => api.alerts.markRead({ id }),
    onSuccess: (_, marked) => showAsRead(({ id }) => id === marked),
  });
}

/** Takes the newest alert that the user has seen, so that one which arrives meanwhile stays unread. */
export function useMarkAllAlertsRead() {
  return useMutation({
    mutationFn: (upTo: string) => api.alerts.markAllRead({ upTo }),
    onSuccess: (_, upTo) => showAsRead(({ id }) => id <= upTo),
  });
}
