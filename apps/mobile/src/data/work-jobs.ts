import { useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { api, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';
import { alwaysKeptOffline } from './offline-cache';
import { refreshRecords } from './record';

export type WorkJob = Outputs['workJobs']['list']['jobs'][number];

/** Pass whether the company has any, where that is known, so that one with none is never asked. */
export function useWorkJobs(enabled = true, ofCompany?: string) {
  const active = useWorkspace();
  const input = { companyId: ofCompany ?? active.companyId };
  return useQuery(
    query.workJobs.list.queryOptions({ input, enabled, refetchInterval: 10 * MINUTE, ...alwaysKeptOffline }),
  );
}

export const createWorkJob = changingSetup(api.workJobs.create);
export const updateWorkJob = changingSetup(api.workJobs.update);
export const removeWorkJob = changingSetup(api.workJobs.remove);
export const assignWorkJob = (input: Inputs['workJobs']['assign']) => api.workJobs.assign(input).then(refreshRecords);
