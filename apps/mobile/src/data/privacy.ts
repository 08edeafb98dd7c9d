import { useMutation, useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { keyValue } from '@/platform/key-value';
import { saveFile } from '@/platform/save-file';
import { api, openApi, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';
import { queryClient } from './query-client';
import { session } from './session';

export type DeletionOutcome = Outputs['privacy']['outcome'];
export type OwnDeletionRequest = Outputs['privacy']['request'];
export type PrivacyOverview = Outputs['privacy']['overview'];
export type DeletionRequest = PrivacyOverview['requests'][number];

const CHECK_ERASING_EVERY_MS = 2000;
const whileErasing = (requests: { status: string }[] = []) =>
  requests.some(({ status }) => status === 'erasing') && CHECK_ERASING_EVERY_MS;

/** Unlike the caches it outlives a sign-out, since there may be no account to sign in to again. */
const statusKey = () => `deletion status ${session.store.getState().server}`;

export const keptStatusToken = () => keyValue.get(statusKey());
export const forgetStatusToken = () => keyValue.remove(statusKey());

async function fetchOwnRequests() {
  const { requests } = await api.privacy.ownRequests();
  const waiting = requests.find(({ status }) => status === 'open');
  if (waiting) keyValue.set(statusKey(), waiting.statusToken);
  else if (requests.some(({ statusToken }) => statusToken === keptStatusToken())) forgetStatusToken();
  return requests;
}

const ownRequestsQuery = { queryKey: query.privacy.ownRequests.key(), queryFn: fetchOwnRequests, staleTime: 0 };
const refreshOwnRequests = () => queryClient.invalidateQueries({ queryKey: ownRequestsQuery.queryKey });

export const useOwnDeletionRequests = () => useQuery(ownRequestsQuery);

export async function requestDeletion(companyId: string): Promise<void> {
  keyValue.set(statusKey(), (await api.privacy.request({ companyId })).statusToken);
  await refreshOwnRequests();
}

export const withdrawDeletion = (id: string) => api.privacy.withdraw({ id }).finally(refreshOwnRequests);

export const useDeletionOutcome = (statusToken: string) =>
  useQuery({
    queryKey: [...query.privacy.outcome.key(), statusToken],
    queryFn: () => openApi.privacy.outcome({ statusToken }),
    refetchInterval: ({ state }) => whileErasing(state.data && [state.data]),
  });

export const useSaveOwnData = (onError: (error: Error) => void) =>
  useMutation({
    mutationFn: async () => saveFile(await api.privacy.download(undefined, { context: { timeoutMs: 5 * MINUTE } })),
    onError,
  });

export function usePrivacyOverview() {
  const { companyId } = useWorkspace();
  return useQuery(
    query.privacy.overview.queryOptions({
      input: { companyId },
      staleTime: 0,
      refetchInterval: ({ state }) => whileErasing(state.data?.requests),
    }),
  );
}

export const setPrivacySettings = changingSetup(api.privacy.setSettings);
export const decideDeletion = changingSetup(api.privacy.decide);
export const eraseFormerMember = changingSetup(api.privacy.eraseFormer);
