import { useQuery } from '@tanstack/react-query';
import { query } from './api';

const CHECK_EVERY_MS = 15_000;

export function useUnreadAlertCount(): number {
  return useQuery(query.alerts.unread.queryOptions({ refetchInterval: CHECK_EVERY_MS })).data?.count ?? 0;
}
