import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { query } from './api';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';

export type Company = Outputs['companies']['get'];

/** The active company, with the branches, sites, departments and teams in the user's scope. */
export function useCompany() {
  const { companyId } = useWorkspace();
  return useQuery(query.companies.get.queryOptions({ input: { companyId }, ...keptOffline }));
}
