import { isDatedAhead, MAX_STINT_MS } from './count-punches.ts';
import type { Instant, Punch, Rulebook } from './model.ts';
import { comparePunches } from './punch-order.ts';
import { EARLY_IN_MS, matchShift, type Schedule } from './schedule.ts';
import { countWhile } from './sorted.ts';
import { ownPlace, type Place, type PlacedStint, SAME_DAY_GAP_MS, SAME_DAY_SPAN_MS } from './stint-day.ts';

/** How long after a shift's end a voided `out` or break punch is still taken for that shift's. */
export const LATE_OUT_MS = SAME_DAY_GAP_MS;

/** The stint lacks its end, ended just before, or was closed by a manager who had this punch before them. */
function couldHaveClosed(punch: Punch, { stint, out }: PlacedStint): boolean {
  if (punch.deviceTime - stint.start > MAX_STINT_MS) return false;
  if (!out || punch.deviceTime - out.deviceTime < SAME_DAY_GAP_MS) return true;
  return out.source === 'correction' && (punch.serverTime ?? 0) <= (out.serverTime ?? 0);
}

/** A voided punch is shown with the stint or shift that it was made for, where a correction's reader will look. */
export function placeVoided(
  voided: readonly Punch[],
  stints: readonly PlacedStint[],
  schedule: Schedule,
  rulebook: Rulebook,
): { punch: Punch; place: Place }[] {
  /** The latest voided `in` that no stint took: the start of a stint that was voided whole. */
  let strayIn: { at: Instant; place: Place } | null = null;

  function byShift(punch: Punch, instant: Instant): Place {
    const shift = matchShift(schedule, instant, punch.branchId);
    return shift ? { branchId: punch.branchId, day: shift.day } : ownPlace(punch, rulebook);
  }

  function placeOf(punch: Punch): Place {
    if (isDatedAhead(punch)) return ownPlace(punch, rulebook);
    const at = punch.deviceTime;
    const begun = countWhile(stints, ({ stint }) => stint.start <= at);
    const previous = stints[begun - 1];
    const next = stints[begun];
    if (previous?.out && at < previous.out.deviceTime) return previous.terms;
    if (punch.type === 'in') {
      if (next && next.stint.start - at <= EARLY_IN_MS) return next.terms;
      if (previous && !previous.out && at < previous.stint.deadline) return previous.terms;
      strayIn = { at, place: byShift(punch, at) };
      return strayIn.place;
    }
    const isLatestIn = strayIn && (!previous || previous.stint.start < strayIn.at);
    if (strayIn && isLatestIn && at - strayIn.at <= SAME_DAY_SPAN_MS) return strayIn.place;
    if (previous && couldHaveClosed(punch, previous)) return previous.terms;
    return byShift(punch, at - LATE_OUT_MS);
  }

  return [...voided].sort(comparePunches).map((punch) => ({ punch, place: placeOf(punch) }));
}
