import type { DaySheet } from './day-sheet.ts';
import { HOUR, MINUTE } from './durations.ts';
import type { Finding, Instant } from './model.ts';
import type { PlacedStint } from './stint-day.ts';

/** The second test catches an evening stint that was closed only next morning. */
function isLongStint({ stint, terms }: PlacedStint, end: Instant): boolean {
  const length = end - stint.start;
  return length > terms.policy.longStintMin * MINUTE || (length > 13 * HOUR && end - stint.deadline > 4 * HOUR);
}

/** Someone forgot to end it. */
function isLongBreak({ terms }: PlacedStint, length: number): boolean {
  return length > 2 * HOUR && length > (terms.shift?.span.breakMin ?? 0) * MINUTE + HOUR;
}

/** Clocked as time off, but short enough to be a rest that is owed. */
function isShortGap({ terms }: PlacedStint, length: number): boolean {
  return length > MINUTE && length <= terms.policy.paidBreakUpToMin * MINUTE;
}

/** What the lengths of a day's stints, breaks and gaps call for a look at. Each names the punch that ended it. */
export function stintFindings({ punches }: DaySheet, latest: PlacedStint | undefined, now: Instant): Finding[] {
  const findings: Finding[] = [];
  let before: Instant = 0;
  let lastOut: Instant | null = null;
  for (const { punch, state, owner } of punches) {
    if (state !== 'counted' || !owner) continue;
    const { id: punchId, type, deviceTime } = punch;
    if (type === 'in') {
      if (!owner.out && (owner !== latest || now >= owner.stint.deadline)) {
        findings.push({ kind: 'missing_punch', punchId });
      }
      if (lastOut !== null && isShortGap(owner, deviceTime - lastOut)) findings.push({ kind: 'short_gap', punchId });
    }
    if (type === 'break_end' && isLongBreak(owner, deviceTime - before)) findings.push({ kind: 'long_break', punchId });
    if (type === 'out' && isLongStint(owner, deviceTime)) findings.push({ kind: 'long_stint', punchId });
    before = deviceTime;
    lastOut = type === 'out' ? deviceTime : null;
  }
  return findings;
}
