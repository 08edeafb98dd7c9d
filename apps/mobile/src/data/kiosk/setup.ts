import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from '../api';
import { changingSetup } from '../company';
import { useWorkspace } from '../me';

const WATCH_MS = 3000;

export type ListedKiosk = Outputs['kiosks']['list']['kiosks'][number];
export type KeyHolder = Outputs['kiosks']['people']['people'][number];

/** While a code waits for its device, it watches for the pairing. */
export function useKiosks() {
  const { companyId } = useWorkspace();
  return useQuery({
    ...query.kiosks.list.queryOptions({ input: { companyId }, staleTime: 0 }),
    refetchInterval: ({ state }) =>
      state.data?.kiosks.some(({ codeExpiresAt, revokedAt }) => codeExpiresAt && !revokedAt) ? WATCH_MS : false,
  });
}

export function useKeyHolders() {
  const { companyId } = useWorkspace();
  return useQuery(query.kiosks.people.queryOptions({ input: { companyId }, staleTime: 0 }));
}

export const createKiosk = changingSetup(api.kiosks.create);
export const revokeKiosk = changingSetup(api.kiosks.revoke);
export const setPin = changingSetup(api.kiosks.setPin);
export const issueBadges = changingSetup(api.kiosks.issueBadges);
export const clearKeys = changingSetup(api.kiosks.clearKeys);
