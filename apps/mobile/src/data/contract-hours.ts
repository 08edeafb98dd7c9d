import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { BALANCE_WEEKS, type Inputs, type Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { refreshHistory } from './history';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export type Balance = NonNullable<Outputs['contractHours']['balance']['balance']>;
export type Contract = Outputs['contractHours']['list']['contracts'][number];

/** It is kept under History's key, since whatever changes a day changes the balance. */
export function useBalance(membershipId: string, weeks = BALANCE_WEEKS) {
  const own = useWorkspace().membershipId === membershipId;
  return useQuery({
    ...(own && weeks === BALANCE_WEEKS && keptOffline),
    queryKey: [...query.history.key(), 'balance', membershipId, weeks],
    queryFn: ({ signal }) => api.contractHours.balance({ membershipId, weeks }, { signal }),
    placeholderData: weeks === BALANCE_WEEKS ? undefined : keepPreviousData,
  });
}

export const useContracts = (membershipId: string) =>
  useQuery(query.contractHours.list.queryOptions({ input: { membershipId } }));

const refresh = () =>
  Promise.all([queryClient.invalidateQueries({ queryKey: query.contractHours.key() }), refreshHistory()]);

export const setContract = (input: Inputs['contractHours']['set']) => api.contractHours.set(input).then(refresh);

export const removeContract = (input: Inputs['contractHours']['remove']) =>
  api.contractHours.remove(input).then(refresh);
