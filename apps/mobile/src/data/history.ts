import { skipToken, useQuery } from '@tanstack/react-query';
import type { Outputs } from '@timekeeping/contract';
import { addDays, type LocalDate, localDate } from '@timekeeping/rules';
import { api, query } from './api';
import { instantOrNull, toSpan, toStint } from './instants';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const withInstants = ({ days, ...rest }: Outputs['history']['days']) => ({
  ...rest,
  days: days.map((day) => ({
    ...day,
    firstIn: instantOrNull(day.firstIn),
    lastOut: instantOrNull(day.lastOut),
    stints: day.stints.map(toStint),
    shifts: day.shifts.map(toSpan),
  })),
});

export type HistoryDay = ReturnType<typeof withInstants>['days'][number];

/** The longest month up to today and tomorrow's early shift, in whichever zone the member works. */
function recentRange(): DateRange {
  const today = localDate(Date.now(), 'UTC');
  return { from: addDays(today, -31), to: addDays(today, 2) };
}

/**
 * A member's days, oldest first: those of `range`, or else the recent ones. The recent days have no date in their key,
 * so that yesterday's answer is still found offline today. Only one's own are kept on the device.
 */
export function useDays(membershipId: string, range?: DateRange, refetchInterval?: number) {
  const own = useWorkspace().membershipId === membershipId;
  return useQuery({
    ...(own && keptOffline),
    queryKey: [...query.history.days.key({ input: { membershipId } }), range ?? 'recent'],
    queryFn: ({ signal }) => api.history.days({ membershipId, ...(range ?? recentRange()) }, { signal }),
    select: withInstants,
    refetchInterval,
  });
}

/** One's own punches and requests of a day, from every device. */
export function useOwnDay(date: LocalDate | undefined) {
  const { membershipId } = useWorkspace();
  return useQuery(query.history.day.queryOptions({ ...keptOffline, input: date ? { membershipId, date } : skipToken }));
}

export const refreshHistory = () => queryClient.invalidateQueries({ queryKey: query.history.key() });
