import { useMutation, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { saveFile } from '@/platform/save-file';
import { api, query } from './api';
import { useWorkspace } from './me';
import { queryClient } from './query-client';

export type Export = Outputs['exports']['get'];

const CHECK_QUEUED_EVERY_MS = 700;

/** The user's exports, newest first. It follows those that are queued until they are ready. */
export function useExports() {
  const { companyId } = useWorkspace();
  return useQuery(
    query.exports.list.queryOptions({
      input: { companyId },
      refetchInterval: ({ state }) =>
        state.data?.exports.some(({ status }) => status === 'queued') ? CHECK_QUEUED_EVERY_MS : false,
    }),
  );
}

export async function createExport(request: Inputs['exports']['create']): Promise<Export> {
  const created = await api.exports.create(request);
  await queryClient.invalidateQueries({ queryKey: query.exports.key() });
  return created;
}

const saveExport = async (id: string) =>
  saveFile(await api.exports.file({ id }, { context: { timeoutMs: 10 * MINUTE } }));

export function useSaveExport(id: string, onError: (error: Error) => void) {
  return useMutation({ mutationFn: () => saveExport(id), onError });
}

/** Waits for the user's own evidence pack, and saves it. False where the server could not make it. */
export async function saveOwnPack(request: Inputs['exports']['create']): Promise<boolean> {
  let pack = await createExport({ ...request, format: 'evidence', own: true });
  while (pack.status === 'queued') {
    await new Promise((resume) => setTimeout(resume, CHECK_QUEUED_EVERY_MS));
    pack = await api.exports.get({ id: pack.id });
  }
  if (pack.status === 'ready') await saveExport(pack.id);
  return pack.status === 'ready';
}

export function useSaveTimesheet(onError: (error: Error) => void) {
  return useMutation({
    mutationFn: async (input: Inputs['exports']['timesheet']) =>
      saveFile(await api.exports.timesheet(input, { context: { timeoutMs: MINUTE } })),
    onError,
  });
}

export function usePayrollSettings() {
  const { companyId } = useWorkspace();
  // Not kept between visits: a form that started from an old copy would save it back.
  return useQuery(query.exports.settings.queryOptions({ input: { companyId }, gcTime: 0 }));
}

export async function savePayrollSettings(settings: Inputs['exports']['saveSettings']): Promise<void> {
  await api.exports.saveSettings(settings);
  await queryClient.invalidateQueries({ queryKey: query.exports.settings.key() });
}
