import { useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';
import { queryClient } from './query-client';

export type Auditor = Outputs['auditors']['list']['auditors'][number];

export function useAuditors() {
  const { companyId } = useWorkspace();
  return useQuery(query.auditors.list.queryOptions({ input: { companyId } }));
}

export const inviteAuditor = changingSetup(api.auditors.invite);
export const changeAuditor = changingSetup(api.auditors.change);
export const endAuditor = changingSetup(api.auditors.end);

/** Calls back whenever the server refuses a read because an auditor's access has ended. Gives the way to stop. */
export const onAccessEnded = (listener: () => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    const failure = event.type === 'updated' && event.action.type === 'error' && event.action.error;
    if (failure?.code === 'AUDITOR_ACCESS_ENDED') listener();
  });
