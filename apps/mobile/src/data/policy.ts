import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { changingSetup } from './company';
import { queryClient } from './query-client';

export type PolicyChange = Outputs['policies']['get']['changes'][number];
export type PolicyPreview = Outputs['policies']['preview'];

type PolicyKey = Inputs['policies']['get'];

export const usePolicy = (input: PolicyKey) => useQuery(query.policies.get.queryOptions({ input }));

/** Keeps the last date's policy while the next one loads, so that a form does not blink. */
export const usePolicyOnDate = (input: PolicyKey) =>
  useQuery(query.policies.get.queryOptions({ input, placeholderData: keepPreviousData }));

export const readPolicy = (input: PolicyKey) =>
  queryClient.fetchQuery(query.policies.get.queryOptions({ input, staleTime: 0, networkMode: 'always', retry: false }));

/** It derives a month for everyone, so it is asked once for each showing and never in the background. */
export const usePolicyPreview = (input: Inputs['policies']['preview']) =>
  useQuery(query.policies.preview.queryOptions({ input, staleTime: 'static', gcTime: 0 }));

export const changePolicy = changingSetup(api.policies.change);
