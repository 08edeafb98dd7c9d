import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export type Company = Outputs['companies']['get'];

/** The active company, with the branches, sites, departments and teams in the user's scope. */
export function useCompany() {
  const { companyId } = useWorkspace();
  return useQuery(query.companies.get.queryOptions({ input: { companyId }, ...keptOffline }));
}

export const weekStartAt = (company: Company | undefined, branchId: string) =>
  company?.branches.find(({ id }) => id === branchId)?.weekStart ?? 'monday';

export function useSetupProgress() {
  const { companyId } = useWorkspace();
  return useQuery(query.companies.progress.queryOptions({ input: { companyId }, staleTime: 0 }));
}

/** A change of set-up reaches nearly every answer: scopes, workspaces, days and the hub. So all are read again. */
export function changingSetup<Input, Output>(change: (input: Input) => Promise<Output>) {
  return async (input: Input): Promise<Output> => {
    const result = await change(input);
    queryClient.invalidateQueries();
    return result;
  };
}

export const updateCompany = changingSetup(api.companies.update);
export const createBranch = changingSetup(api.branches.create);
export const updateBranch = changingSetup(api.branches.update);
export const removeBranch = changingSetup(api.branches.remove);
export const createSite = changingSetup(api.sites.create);
export const updateSite = changingSetup(api.sites.update);
export const removeSite = changingSetup(api.sites.remove);
export const createDepartment = changingSetup(api.departments.create);
export const updateDepartment = changingSetup(api.departments.update);
export const removeDepartment = changingSetup(api.departments.remove);
export const createTeam = changingSetup(api.teams.create);
export const updateTeam = changingSetup(api.teams.update);
export const removeTeam = changingSetup(api.teams.remove);
