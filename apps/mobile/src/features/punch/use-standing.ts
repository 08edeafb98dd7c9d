import { localDate, MINUTE } from '@timekeeping/rules';
import { useEffect, useRef } from 'react';
import { refreshHistory, useDays, useOwnDay } from '@/data/history';
import { useMe, useWorkspace } from '@/data/me';
import { useNow } from '@/platform/use-now';
import { useClock, useOutbox } from '@/sync';
import { lastPunchOf, requestedOutOf } from './standing';
import { workedDayOf } from './worked-day';

export type Standing = ReturnType<typeof useStanding>;

/** What Punch shows of the active branch: the clock, with the recent days and the device's own items. */
export function useStanding() {
  const { membershipId, timeZone } = useWorkspace();
  const now = useNow(MINUTE);
  const clock = useClock();
  const items = useOutbox().items.filter((item) => item.membershipId === membershipId);
  const history = useDays(membershipId);
  const days = history.data?.days;
  const latestDay = useOwnDay(
    days?.filter(({ flags, firstIn }) => firstIn !== null || flags.includes('needs_review')).at(-1)?.date,
  ).data;

  // The clock is polled and the days are not, so it tells when another device or a manager has changed them.
  const seen = useRef(clock.servedPunches);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== clock.servedPunches) refreshHistory();
    seen.current = clock.servedPunches;
  }, [clock.servedPunches]);

  // Someone who was moved to this branch during a stint cannot switch back, and ends it here.
  const otherBranches = useMe().data?.workspaces.filter((workspace) => workspace.membershipId !== membershipId);
  const elsewhere = otherBranches?.find((workspace) => workspace.membershipId === clock.open?.membershipId) ?? null;
  const open = elsewhere ? null : clock.open;
  const requestedOut = open && requestedOutOf(open.stint.start, items, latestDay);
  // Once its clock-out has been asked for, a stint no longer runs.
  const running = requestedOut ? null : open;
  const records = { days: days ?? [], daysAt: history.dataUpdatedAt, items, running: running?.stint ?? null };

  return {
    clock,
    now,
    today: localDate(now, timeZone),
    days,
    /** The workspace in which the person is clocked in, where that is not this one. */
    elsewhere,
    running,
    day: workedDayOf(records, now, timeZone),
    requestedOut,
    lastPunch: lastPunchOf(items, latestDay, now),
  };
}
