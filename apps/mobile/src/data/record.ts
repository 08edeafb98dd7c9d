import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { query } from './api';
import { useMe } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export type DayRecord = Outputs['history']['day'];
export type Correction = DayRecord['corrections'][number];

export interface DayKey {
  membershipId: string;
  date: string;
}

const REFRESH_MS = 30_000;

/** The user's present or former workspace, where the membership is one of their own. */
export function useOwnWorkspace(membershipId: string) {
  const { workspaces = [], formerWorkspaces = [] } = useMe().data ?? {};
  return [...workspaces, ...formerWorkspaces].find((workspace) => workspace.membershipId === membershipId);
}

/** Only one's own days stay on the device. */
export function useRecord({ membershipId, date }: DayKey) {
  const kept = useOwnWorkspace(membershipId) ? keptOffline : {};
  return useQuery(
    query.history.day.queryOptions({ input: { membershipId, date }, refetchInterval: REFRESH_MS, ...kept }),
  );
}

/** Call it after a correction or a review. It resolves once the records, timesheets and inbox on screen are up to date. */
export async function refreshRecords(): Promise<void> {
  const refresh = (queryKey: readonly unknown[]) => queryClient.invalidateQueries({ queryKey });
  for (const key of [query.status.key(), query.alerts.key(), query.punches.clock.key()]) refresh(key);
  await Promise.all([refresh(query.history.key()), refresh(query.review.key()), refresh(query.periods.key())]);
  refresh(query.corrections.preview.key());
}
