import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { saveFile } from '@/platform/save-file';
import { api, query } from './api';
import { queryClient } from './query-client';

export type TrailEntry = Outputs['audit']['list']['entries'][number];
export type TrailFilter = Inputs['audit']['listFile'];
export type AuditReport = Outputs['audit']['report'];
export type AuditRange = Inputs['audit']['report'];
export type AuditFile = TrailFilter | Inputs['audit']['reportFile'];

// These can wait behind other long reads.
const context = { timeoutMs: 2 * MINUTE };

export const useTrail = (filter: TrailFilter, enabled = true) =>
  useInfiniteQuery(
    query.audit.list.infiniteOptions({
      input: (before: string | undefined) => ({ ...filter, before }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next ?? undefined,
      staleTime: 0,
      enabled,
    }),
  );

export const useAuditReport = (input: AuditRange) =>
  useQuery(query.audit.report.queryOptions({ input, context, staleTime: 0 }));

export const refreshAudit = () => queryClient.invalidateQueries({ queryKey: query.audit.key() });

const fileOf = (file: AuditFile) =>
  'part' in file ? api.audit.reportFile(file, { context }) : api.audit.listFile(file, { context });

export const useSaveAuditFile = (file: AuditFile, onError: (error: Error) => void) =>
  useMutation({ mutationFn: async () => saveFile(await fileOf(file)), onError });
