import { useQuery } from '@tanstack/react-query';
import type { ImportKind, Inputs, Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { useEffect } from 'react';
import { saveFile } from '@/platform/save-file';
import { api, query } from './api';
import { useWorkspace } from './me';
import { queryClient } from './query-client';

export type Import = Outputs['imports']['get'];

const CHECK_RUNNING_EVERY_MS = 700;

export const isRunning = ({ status }: Import) => ['reading', 'importing', 'undoing'].includes(status);

/** Newest first. It follows those that are running, and then has the other screens read again. */
export function useImports() {
  const { companyId } = useWorkspace();
  const list = useQuery(
    query.imports.list.queryOptions({
      input: { companyId },
      refetchInterval: ({ state }) => (state.data?.imports.some(isRunning) ? CHECK_RUNNING_EVERY_MS : false),
    }),
  );
  const outcomes = list.data?.imports
    .filter(({ status }) => status === 'done')
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (outcomes !== undefined) queryClient.invalidateQueries();
  }, [outcomes]);
  return list;
}

const changing =
  <Input, Output>(change: (input: Input) => Promise<Output>) =>
  (input: Input) =>
    change(input).finally(() => queryClient.invalidateQueries({ queryKey: query.imports.key() }));

export const uploadImport = changing((input: Inputs['imports']['upload']) =>
  api.imports.upload(input, { context: { timeoutMs: 10 * MINUTE } }),
);
export const chooseForImport = changing(api.imports.choose);
export const discardImport = changing(api.imports.discard);
export const startImport = changing(api.imports.start);
export const undoImport = changing(api.imports.undo);
export const invitationsOf = (id: string, after?: string) => api.imports.invitations({ id, after });
export const saveTemplate = async (kind: ImportKind) => saveFile(await api.imports.template({ kind }));
