import { problem } from '@timekeeping/contract';
import { type Day, derive, type Instant, localDate, type Punch } from '@timekeeping/rules';
import { loadTimesheet } from '../days/timesheet.ts';
import type { Db } from '../db/database.ts';
import type { Member } from '../members/member.ts';
import { earliestOf } from './change.ts';
import { effectOf } from './effect.ts';
import type { Change } from './tables.ts';

const NO_EVIDENCE = {
  clockOffsetMs: null,
  hasFix: false,
  mocked: false,
  geofenceResult: 'none',
  afterRemoval: false,
} as const;

const placesOf = (days: Day[]) =>
  new Map(days.flatMap((day) => day.punches.map(({ id, state }) => [id, { state, day }] as const)));

/** A repeated swipe would count in place of the punch that it repeats, so it is voided with that punch. */
function withRepeats(ids: string[], days: Day[]): Set<string> {
  const all = new Set(ids);
  for (const day of days) {
    let repeated = '';
    for (const { id, state } of day.punches) {
      if (state === 'counted') repeated = id;
      if (state === 'ignored' && all.has(repeated)) all.add(id);
    }
  }
  return all;
}

/** Works out what a change would do to a member's days, and changes nothing. */
export async function tryChange(db: Db, member: Member, change: Change, now: Instant) {
  const { branchId } = member;
  const timesheet = await loadTimesheet(db, member, earliestOf(change), now);
  const outcomeOf = (punches: readonly Punch[]) => ({ punches, ...derive({ ...timesheet, punches }) });
  const daysOf = ({ days }: { days: Day[] }) => days.filter(({ date }) => date >= timesheet.fromDate);
  const unchanged = outcomeOf(timesheet.punches);
  const before = daysOf(unchanged);
  const proposed = { ...NO_EVIDENCE, serverTime: now, source: 'correction', voided: false } as const;
  const voidedIds = withRepeats(
    change.voids.map(({ id }) => id),
    before,
  );
  const added = change.adds.map(
    ({ type, time, restart }, index): Punch => ({
      ...proposed,
      // Sorts after any stored id, so that a proposed twin of a stored punch is the one that is ignored.
      id: `proposed-${index}`,
      branchId,
      type,
      deviceTime: time,
      restart,
    }),
  );
  const kept = timesheet.punches.map((punch) => (voidedIds.has(punch.id) ? { ...punch, voided: true } : punch));
  const changed = outcomeOf([...kept, ...added]);
  const after = daysOf(changed);
  const [was, is] = [placesOf(before), placesOf(after)];

  const voidedPlaces = change.voids.map(({ id }) => was.get(id));
  const addedPlaces = added.map(({ id }) => is.get(id));
  if (voidedPlaces.some((place) => place?.day.branchId !== branchId)) throw problem('NOT_FOUND');
  const newlyHeld = [...is].some(([id, { state }]) => state === 'held' && was.get(id)?.state !== 'held');

  const obstacle = () => {
    if (voidedPlaces.some((place) => place?.state === 'voided')) return 'ALREADY_VOIDED' as const;
    if (addedPlaces.some((place) => place?.day.branchId !== branchId)) return 'OTHER_BRANCH' as const;
    if (newlyHeld || addedPlaces.some((place) => place?.state !== 'counted')) return 'IMPOSSIBLE_SEQUENCE' as const;
    return null;
  };
  const here = (days: Day[]) => days.filter((day) => day.branchId === branchId);
  const shownUnder = (voidedPlaces[0] ?? addedPlaces[0])?.day.date;
  const clockOut = { ...proposed, id: 'proposed-end', type: 'out', deviceTime: now, restart: false } as const;
  return {
    before: here(before),
    after: here(after),
    voided: timesheet.punches.filter(({ id }) => voidedIds.has(id)),
    obstacle: obstacle(),
    measureEffect: () => effectOf(timesheet, unchanged, changed, clockOut),
    date: shownUnder ?? localDate(earliestOf(change), timesheet.rulebook.get(branchId).timeZone),
  };
}
