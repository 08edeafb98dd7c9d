import { useQuery } from '@tanstack/react-query';
import { type PunchType, rankOf } from '@timekeeping/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { query } from '@/data/api';
import { useWorkspace } from '@/data/me';
import { alwaysKeptOffline } from '@/data/offline-cache';
import { useIsOnDevice } from '@/data/on-device';
import { keepStorage } from '@/platform/offline-app';
import { type CrewMember, viewCrew } from './crew-view';
import { useOwnOutbox } from './use-outbox';

/** Whom the user may punch for at the active branch and how each stands, online or not. */
export function useCrew(refetchInterval: number) {
  const { companyId, branchId, companyRole } = useWorkspace();
  const outbox = useOwnOutbox();
  const { items } = useStore(outbox.items);
  const served = useQuery({
    ...alwaysKeptOffline,
    queryKey: query.crew.list.key({ input: { companyId, branchId } }),
    queryFn: ({ signal }) => outbox.fetchCrew({ companyId, branchId }, signal),
    enabled: !useIsOnDevice() && rankOf(companyRole) >= rankOf('team_lead'),
    refetchInterval,
  });
  const snapshot = served.isEnabled ? served.data : undefined;
  const members = useMemo(() => (snapshot ? viewCrew(snapshot, items) : []), [snapshot, items]);

  async function punch(type: PunchType, chosen: readonly CrewMember[]) {
    const stored = await outbox.punchCrew(companyId, type, chosen);
    if (type === 'in') keepStorage();
    return stored;
  }
  return { served, members, punch };
}
