import { type Day, distanceM, type FindingKind, type Geofence, type Instant, MINUTE } from '@timekeeping/rules';
import type { storedPunches } from '../punches/stored.ts';

export type StoredPunch = Awaited<ReturnType<typeof storedPunches>>[number];

function beyondFences({ lat, lng }: StoredPunch, fences: readonly Geofence[]): number | null {
  if (lat === null || lng === null || fences.length === 0) return null;
  const beyond = Math.min(...fences.map((fence) => distanceM({ lat, lng }, fence) - fence.radiusM));
  // The fence may have been moved since the punch was judged.
  return beyond > 0 ? Math.ceil(beyond) : null;
}

/** When the stint, the break or the gap began that a punch at `end` closed. */
function startOf(kind: FindingKind, { stints }: Day, end: Instant): Instant | null | undefined {
  if (kind === 'long_stint') return stints.find((stint) => stint.end === end)?.start;
  if (kind === 'long_break') return stints.flatMap(({ breaks }) => breaks).find((pause) => pause.end === end)?.start;
  if (kind === 'short_gap') return stints[stints.findIndex(({ start }) => start === end) - 1]?.end;
  return null;
}

export function evidenceOf(kind: FindingKind, day: Day, punch: StoredPunch, fences: readonly Geofence[]) {
  const start = startOf(kind, day, punch.deviceTime) ?? null;
  return {
    ...punch,
    outsideM: beyondFences(punch, fences),
    lengthMin: start === null ? null : Math.round((punch.deviceTime - start) / MINUTE),
  };
}
