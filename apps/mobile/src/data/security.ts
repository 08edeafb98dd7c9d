import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';
import { queryClient } from './query-client';

export type Security = Outputs['security']['overview'];
export type ApiKey = Outputs['apiKeys']['list']['keys'][number];

export const useSecurity = () => useQuery(query.security.overview.queryOptions({ staleTime: 0 }));

export function useTwoStepRule() {
  const { companyId } = useWorkspace();
  return useQuery(query.twoStep.rule.queryOptions({ input: { companyId }, staleTime: 0 }));
}

export function useApiKeys() {
  const { companyId } = useWorkspace();
  return useQuery(query.apiKeys.list.queryOptions({ input: { companyId }, staleTime: 0 }));
}

export function changingSecurity<Input extends unknown[], Output>(change: (...input: Input) => Promise<Output>) {
  return (...input: Input) =>
    change(...input).finally(() => queryClient.invalidateQueries({ queryKey: query.security.key() }));
}

export const signOutDevice = changingSecurity((id: string) => api.security.signOutDevice({ id }));
export const signOutOthers = changingSecurity(() => api.security.signOutOthers());

export const beginTwoStep = (password?: string) => api.twoStep.begin({ password });
export const renewRecoveryCodes = changingSecurity((code: string) => api.twoStep.renewCodes({ code }));
// These two give and take a manager's powers, where a company requires two steps.
export const confirmTwoStep = changingSetup(api.twoStep.confirm);
export const turnOffTwoStep = changingSetup(api.twoStep.turnOff);

export const setTwoStepRule = changingSetup(api.twoStep.setRule);
export const createApiKey = changingSetup(api.apiKeys.create);
export const revokeApiKey = changingSetup(api.apiKeys.revoke);
