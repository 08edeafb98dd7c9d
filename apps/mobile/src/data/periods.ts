import { useQuery } from '@tanstack/react-query';
import { type Inputs, MAX_APPROVALS, type Outputs } from '@timekeeping/contract';
import { MINUTE, type Period } from '@timekeeping/rules';
import { api, query } from './api';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { refreshRecords, useOwnWorkspace } from './record';

export type PayPeriods = Outputs['periods']['list'];
export type Lock = PayPeriods['locks'][number];
export type Timesheet = Outputs['periods']['timesheet'];
export type Adjustment = Timesheet['adjustments'][number];

export function usePayPeriods() {
  const { companyId } = useWorkspace();
  return useQuery(query.periods.list.queryOptions({ input: { companyId }, ...keptOffline }));
}

/** Everyone in scope. It is a heavy read in a large company, so it is not polled. */
export function useTimesheets(period: Period) {
  const { companyId } = useWorkspace();
  return useQuery(query.periods.timesheets.queryOptions({ input: { companyId, ...period } }));
}

/** Only one's own stays on the device. */
export function useTimesheet(membershipId: string, period: Period) {
  const kept = useOwnWorkspace(membershipId) ? keptOffline : {};
  return useQuery(
    query.periods.timesheet.queryOptions({ input: { membershipId, ...period }, refetchInterval: MINUTE, ...kept }),
  );
}

/** A refusal refreshes too: it usually means that the screen was behind. */
const thenRefresh =
  <Input>(change: (input: Input) => Promise<unknown>) =>
  (input: Input) =>
    change(input).finally(refreshRecords);

type Input = Inputs['periods'];
export const setPaySchedule = thenRefresh((input: Input['setSchedule']) => api.periods.setSchedule(input));
export const answerTimesheet = thenRefresh((input: Input['answer']) => api.periods.answer(input));
export const lockPeriod = thenRefresh((input: Input['lock']) => api.periods.lock(input));
export const reopenPeriod = thenRefresh((input: Input['reopen']) => api.periods.reopen(input));

export const approveTimesheets = thenRefresh(async ({ timesheets, ...period }: Input['approve']) => {
  for (let done = 0; done < timesheets.length; done += MAX_APPROVALS) {
    const some = timesheets.slice(done, done + MAX_APPROVALS);
    await api.periods.approve({
      ...period,
      timesheets: some.map(({ membershipId, totals }) => ({ membershipId, totals })),
    });
  }
});
