import { useMutation, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs, ReportFile } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { saveFile } from '@/platform/save-file';
import { api, query } from './api';
import { queryClient } from './query-client';

export type Summary = Outputs['reports']['summary'];
export type Outlook = Outputs['reports']['overtime']['people'][number];
export type SummaryRequest = Inputs['reports']['summary'];
export type OutlookRequest = Inputs['reports']['overtime'];
export type FileRequest = (SummaryRequest & { report: ReportFile }) | OutlookRequest;

// A year of a large company can wait behind other long reads.
const context = { timeoutMs: 2 * MINUTE };

/** These are heavy reads in a large company, so they are not polled. */
export const useSummary = (input: SummaryRequest) => useQuery(query.reports.summary.queryOptions({ input, context }));
export const useOutlook = (input: OutlookRequest) => useQuery(query.reports.overtime.queryOptions({ input, context }));

export const refreshReports = () => queryClient.invalidateQueries({ queryKey: query.reports.key() });

const fileOf = (request: FileRequest) =>
  'report' in request ? api.reports.summaryFile(request, { context }) : api.reports.overtimeFile(request, { context });

export const useSaveReport = (request: FileRequest, onError: (error: Error) => void) =>
  useMutation({ mutationFn: async () => saveFile(await fileOf(request)), onError });
