import { useMutation, useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { useMe } from './me';
import { useIsOnDevice } from './on-device';
import { queryClient } from './query-client';

export type ServerOverview = Outputs['operator']['overview'];
export type Backups = ServerOverview['backups'][number];

export const isBackingUp = (overview: ServerOverview | undefined) =>
  overview?.backups.some(({ underWay }) => underWay) ?? false;

const overviewQuery = query.operator.overview.queryOptions({
  refetchInterval: ({ state }) => (isBackingUp(state.data) ? 1000 : 30_000),
});

export function useIsOperator(): boolean {
  const onDevice = useIsOnDevice();
  return Boolean(useMe().data?.user.isOperator) && !onDevice;
}

export const useServerOverview = () => useQuery(overviewQuery);

export function useBackUpNow() {
  return useMutation({
    mutationFn: () => api.operator.backUp(),
    onSuccess: (overview) => queryClient.setQueryData(overviewQuery.queryKey, overview),
  });
}
