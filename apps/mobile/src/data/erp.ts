import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { useWorkspace } from './me';
import { queryClient } from './query-client';

export type ErpConnection = NonNullable<Outputs['erp']['get']['connection']>;
export type ErpEntry = Outputs['erp']['log']['entries'][number];

const polled = { refetchInterval: 3000 };
/** Longer than the server waits for the ERP. */
const TEST_TIMEOUT_MS = 25_000;

export function useErp() {
  const { companyId } = useWorkspace();
  return useQuery(query.erp.get.queryOptions({ input: { companyId }, ...polled }));
}

export function useErpLog(state: ErpEntry['state'] | undefined) {
  const { companyId } = useWorkspace();
  return useInfiniteQuery(
    query.erp.log.infiniteOptions({
      input: (after: string | undefined) => ({ companyId, state, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
      select: ({ pages }) => pages.flatMap(({ entries }) => entries),
      ...polled,
    }),
  );
}

async function refreshed<Answer>(call: Promise<Answer>): Promise<Answer> {
  const answer = await call;
  await queryClient.invalidateQueries({ queryKey: query.erp.key() });
  return answer;
}

export const connectErp = (input: Omit<Inputs['erp']['connect'], 'kind'>) =>
  refreshed(api.erp.connect({ kind: 'webhook', ...input }));
export const disconnectErp = (input: Inputs['erp']['disconnect']) => refreshed(api.erp.disconnect(input));
export const replayErp = (input: Inputs['erp']['replay']) => refreshed(api.erp.replay(input));
export const resendToErp = (input: Inputs['erp']['resend']) => refreshed(api.erp.resend(input));

export function useErpTest() {
  const { companyId } = useWorkspace();
  return useMutation({ mutationFn: () => api.erp.test({ companyId }, { context: { timeoutMs: TEST_TIMEOUT_MS } }) });
}
