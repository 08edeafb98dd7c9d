import type { DaySheet } from './day-sheet.ts';
import { MINUTE } from './durations.ts';
import type { Finding, FindingKind, Instant, Punch, PunchSource } from './model.ts';
import { countWhile } from './sorted.ts';

const CLOCK_TOLERANCE_MS = 10 * MINUTE;
const FROM_A_DEVICE: PunchSource[] = ['self', 'kiosk', 'crew'];

/** A phone that was offline is told apart from one whose clock is wrong, since only the second casts doubt on hours. */
function clockFinding({ deviceTime, serverTime, clockOffsetMs }: Punch): FindingKind | null {
  const delay = (serverTime ?? deviceTime) - deviceTime;
  if (Math.abs(delay) <= CLOCK_TOLERANCE_MS) return null;
  return delay < 0 || Math.abs(clockOffsetMs ?? 0) > CLOCK_TOLERANCE_MS ? 'wrong_clock' : 'late_upload';
}

/** When each of the day's standing corrections was entered, earliest first. */
function correctionTimes({ punches }: DaySheet): Instant[] {
  const times: Instant[] = [];
  for (const { punch } of punches) {
    if (punch.source === 'correction' && !punch.voided && punch.serverTime !== null) times.push(punch.serverTime);
  }
  return times.sort((a, b) => a - b);
}

/** A manager corrected the day while this punch was still on its way, and so without knowing of it. */
function crossedCorrection({ deviceTime, serverTime }: Punch, corrections: readonly Instant[]): boolean {
  const next = corrections[countWhile(corrections, (enteredAt) => enteredAt <= deviceTime)];
  return next !== undefined && serverTime !== null && next < serverTime;
}

/** What each of a day's punches calls for a look at by itself. */
export function punchFindings(sheet: DaySheet): Finding[] {
  const findings: Finding[] = [];
  const corrections = correctionTimes(sheet);
  for (const { punch, state } of sheet.punches) {
    if (state === 'voided') continue;
    const punchId = punch.id;
    if (state === 'held') findings.push({ kind: 'held_punch', punchId });
    if (punch.geofenceResult === 'outside') findings.push({ kind: 'outside_geofence', punchId });
    if (punch.mocked) findings.push({ kind: 'mock_location', punchId });
    if (punch.afterRemoval) findings.push({ kind: 'after_removal', punchId });
    if (!FROM_A_DEVICE.includes(punch.source)) continue;
    const clock = clockFinding(punch);
    if (clock) findings.push({ kind: clock, punchId });
    const needsFix = punch.source !== 'kiosk' && (punch.type === 'in' || punch.type === 'out');
    if (needsFix && !punch.hasFix) findings.push({ kind: 'no_location', punchId });
    if (state !== 'ignored' && crossedCorrection(punch, corrections)) {
      findings.push({ kind: 'after_correction', punchId });
    }
  }
  return findings;
}
