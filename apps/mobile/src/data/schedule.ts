import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { useOnline } from '@/platform/signals';
import { api, query } from './api';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export type Week = Outputs['schedules']['week'];
export type PlannedMember = Week['members'][number];
export type PlannedDay = PlannedMember['days'][number];
export type PlannedShift = PlannedDay['shifts'][number];
export type BulkOutcome = Outputs['schedules']['fill'];
export type ComingShift = Outputs['schedules']['coming']['shifts'][number];

type Bulk<Name extends keyof Inputs['schedules']> = Omit<Inputs['schedules'][Name], 'companyId'>;

const BULK = { context: { timeoutMs: 2 * MINUTE } };

/** Not kept offline: a large company's week would push the user's own history out of the cache. */
export function useWeek(choice: Bulk<'week'>) {
  const { companyId } = useWorkspace();
  return useQuery(
    query.schedules.week.queryOptions({
      input: { companyId, ...choice },
      placeholderData: useOnline() ? keepPreviousData : undefined,
      refetchInterval: MINUTE,
    }),
  );
}

/** Shifts decide days, statuses and alerts too. A refusal may mean that another manager was first, so it also refreshes. */
const refreshing = <Result>(change: Promise<Result>) => change.finally(() => void queryClient.invalidateQueries());

export function useScheduleChanges() {
  const { companyId } = useWorkspace();
  return {
    add: (shift: Inputs['shifts']['create']) => refreshing(api.shifts.create(shift)),
    update: (shift: Inputs['shifts']['update']) => refreshing(api.shifts.update(shift)),
    remove: (id: string) => refreshing(api.shifts.remove({ id })),
    fill: (pattern: Bulk<'fill'>) => refreshing(api.schedules.fill({ companyId, ...pattern }, BULK)),
    copyWeek: (copy: Bulk<'copyWeek'>) => refreshing(api.schedules.copyWeek({ companyId, ...copy }, BULK)),
    clear: (range: Bulk<'clear'>) => refreshing(api.schedules.clear({ companyId, ...range }, BULK)),
  };
}

export function useComingShifts() {
  const { companyId } = useWorkspace();
  return useQuery(
    query.schedules.coming.queryOptions({ input: { companyId }, refetchInterval: 5 * MINUTE, ...keptOffline }),
  );
}

/** The server keeps no copy of a link, so only `make` ever gives its address. */
export function useCalendarLink() {
  const input = { companyId: useWorkspace().companyId };
  const options = query.schedules.calendarLink.queryOptions({ input, ...keptOffline });
  return {
    link: useQuery(options),
    async make() {
      const { url, createdAt } = await api.schedules.makeCalendarLink(input);
      queryClient.setQueryData(options.queryKey, { createdAt });
      return { url, createdAt };
    },
    async revoke() {
      await api.schedules.revokeCalendarLink(input);
      queryClient.setQueryData(options.queryKey, { createdAt: null });
    },
  };
}
