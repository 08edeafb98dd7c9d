import { DEFAULT_POLICY, derive, type Instant, type Punch } from '@timekeeping/rules';
import type { PunchChange } from '@/data/corrections';
import { timelineOf } from '@/features/record/timeline';
import { isStanding, type ShownDay } from '@/features/record/useShownDay';
import type { Outcome } from './ChangePreview';

const PLAIN = {
  branchId: '',
  serverTime: null,
  clockOffsetMs: null,
  source: 'correction',
  voided: false,
  hasFix: false,
  mocked: false,
  geofenceResult: 'none',
  afterRemoval: false,
} as const;

/**
 * What a change would do, for when the server cannot be asked. The device has neither the policy nor the days around
 * this one, so the minutes may differ.
 */
export function estimate(
  { record, date, timeZone, punches }: ShownDay,
  { voids, adds }: PunchChange,
  now: Instant,
): Outcome {
  const rulebook = new Map([
    [PLAIN.branchId, { timeZone, policies: [{ effectiveFrom: date, policy: DEFAULT_POLICY }] }],
  ]);
  const shifts = record ? timelineOf(record).shifts : [];
  function work(swipes: Pick<Punch, 'id' | 'type' | 'deviceTime' | 'restart'>[]) {
    const { days } = derive({ punches: swipes.map((swipe) => ({ ...swipe, ...PLAIN })), shifts: [], rulebook, now });
    return {
      shifts,
      stints: days.flatMap(({ stints }) => stints),
      workedMin: days.reduce((sum, { workedMin }) => sum + workedMin, 0),
      held: days.flatMap((day) => day.punches).filter(({ state }) => state === 'held'),
    };
  }

  const standing = punches
    .filter((punch) => isStanding(punch) && punch.state !== 'ignored')
    .map((punch) => ({ ...punch, deviceTime: punch.at }));
  const kept = standing.filter(({ id }) => !voids.some((voided) => voided.id === id));
  const restart = standing.some((punch) => punch.restart && !kept.includes(punch));
  const added = adds.map(({ type, time }, index) => ({
    id: `added-${index}`,
    type,
    deviceTime: Date.parse(time),
    restart,
  }));
  const [before, after] = [work(standing), work([...kept, ...added])];
  const newlyHeld = after.held.some(({ id }) => !before.held.some((punch) => punch.id === id));
  // With no record, the punch that makes the order possible may be on the server.
  return { days: [{ date, before, after }], obstacle: record && newlyHeld ? 'IMPOSSIBLE_SEQUENCE' : null };
}
