import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Inputs, Outputs } from '@timekeeping/contract';
import { api, query } from './api';
import { changingSetup } from './company';
import { useWorkspace } from './me';
import { keptOffline } from './offline-cache';
import { queryClient } from './query-client';
import { refreshRecords } from './record';

export type LeaveYear = Outputs['leave']['list'];
export type LeaveRequest = LeaveYear['requests'][number];
export type LeaveCost = Omit<Outputs['leave']['preview'], 'overlaps'>;
export type WaitingLeave = Outputs['leave']['waiting']['requests'][number];
export type MemberBalance = Outputs['leave']['balances']['members'][number];
export type LeaveSetup = Outputs['leave']['setup'];
export type LeaveType = LeaveSetup['types'][number];
export type LeaveDay = Outputs['history']['day']['leave'][number];
export type Holiday = Outputs['holidays']['list']['holidays'][number];
export type HolidayPlaces = Outputs['holidays']['places'];

const polled = { refetchInterval: 30_000 };

/** Only one's own is kept on the device. */
export function useLeaveYear(membershipId: string, year: number) {
  const own = useWorkspace().membershipId === membershipId;
  return useQuery(query.leave.list.queryOptions({ input: { membershipId, year }, ...polled, ...(own && keptOffline) }));
}

export function useLeavePreview(input: Inputs['leave']['preview'] | undefined) {
  return useQuery(query.leave.preview.queryOptions({ input: input ?? skipToken, placeholderData: keepPreviousData }));
}

export function useWaitingLeave() {
  const { companyId } = useWorkspace();
  return useQuery(query.leave.waiting.queryOptions({ input: { companyId }, ...polled }));
}

export function useBalances(year: number) {
  const { companyId } = useWorkspace();
  return useQuery(query.leave.balances.queryOptions({ input: { companyId, year } }));
}

export function useLeaveSetup() {
  const { companyId } = useWorkspace();
  return useQuery(query.leave.setup.queryOptions({ input: { companyId } }));
}

export function useHolidays(branchId: string, year: number) {
  const { companyId } = useWorkspace();
  return useQuery(query.holidays.list.queryOptions({ input: { companyId, branchId, year } }));
}

export function useHolidayPlaces(branchId: string) {
  const { companyId } = useWorkspace();
  return useQuery(query.holidays.places.queryOptions({ input: { companyId, branchId } }));
}

/** Also after a refusal, since that often means that someone else has changed the request. */
function changingLeave<Input, Output>(change: (input: Input) => Promise<Output>) {
  return async (input: Input): Promise<Output> => {
    try {
      return await change(input);
    } finally {
      refreshRecords();
      queryClient.invalidateQueries({ queryKey: query.schedules.key() });
      queryClient.invalidateQueries({ queryKey: query.leave.key() });
    }
  };
}

export const requestLeave = changingLeave(api.leave.create);
export const decideLeave = changingLeave(api.leave.decide);
export const withdrawLeave = changingLeave(api.leave.withdraw);
export const cancelLeave = changingLeave(api.leave.cancel);

export const setAllowance = changingSetup(api.leave.setAllowance);
export const configureLeave = changingSetup(api.leave.configure);
export const addLeaveType = changingSetup(api.leave.addType);
export const updateLeaveType = changingSetup(api.leave.updateType);
export const followCalendar = changingSetup(api.holidays.follow);
export const saveHoliday = changingSetup(api.holidays.save);
export const removeHoliday = changingSetup(api.holidays.remove);
