import { MAX_STINT_MS } from './count-punches.ts';
import type { DaySheet, DaySheets } from './day-sheet.ts';
import { roundToMinutes } from './durations.ts';
import { type Instant, PAY_RULES, type PayPiece } from './model.ts';
import { paidStretches } from './paid-time.ts';
import { compareText, countWhile } from './sorted.ts';
import type { PlacedStint } from './stint-day.ts';
import type { JobMinutes, JobPart, JobSwitch } from './work-jobs.ts';

const within = <T extends { at: Instant }>(sorted: readonly T[], from: Instant, until: Instant) =>
  sorted.slice(
    countWhile(sorted, ({ at }) => at < from),
    countWhile(sorted, ({ at }) => at < until),
  );

/** `replaced` are the voided clock-ins that the stint's own stands in for: what was chosen at one moves with it. */
function partsOf({ stint }: PlacedStint, switches: readonly JobSwitch[], replaced: readonly Instant[]): JobPart[] {
  const parts: JobPart[] = [];
  const begin = (start: Instant, jobId: string | null) => {
    if (parts.at(-1)?.start === start) parts.pop();
    if (parts.at(-1)?.jobId !== jobId) parts.push({ inId: stint.inId, jobId, start, end: null, minutes: 0 });
  };
  const first = switches[0]?.at;
  const startsAt = first !== undefined && replaced.includes(first) ? Math.max(first, stint.start) : stint.start;
  begin(stint.start, null);
  for (const { at, jobId } of switches) begin(at <= startsAt ? stint.start : at, jobId);
  return parts.map((part, index) => ({ ...part, end: parts[index + 1]?.start ?? stint.end }));
}

function partsOfDay(sheet: DaySheet, switches: readonly JobSwitch[], endOf: ReadonlyMap<PlacedStint, Instant>) {
  const clockIns = sheet.punches.map(({ punch }) => punch).filter(({ type }) => type === 'in');
  const corrected = new Set(clockIns.filter(({ source }) => source === 'correction').map(({ id }) => id));
  const voided = clockIns.filter(({ voided }) => voided).map(({ deviceTime }) => ({ at: deviceTime }));
  let previousEnd = Number.NEGATIVE_INFINITY;
  let paidMs = 0;

  return sheet.stints.flatMap((placed) => {
    const { inId, start } = placed.stint;
    const end = endOf.get(placed) as Instant;
    const replaced = corrected.has(inId) ? within(voided, previousEnd, end).map(({ at }) => at) : [];
    previousEnd = end;
    const parts = partsOf(placed, within(switches, Math.min(start, replaced[0] ?? start), end), replaced);
    for (const stretch of paidStretches(placed)) {
      // Time that rounding adds at a stint's ends goes to its first and last part.
      let index = Math.max(0, countWhile(parts, (part) => part.start <= stretch.start) - 1);
      for (let from = stretch.start; from < stretch.end; index++) {
        const cut = Math.min(stretch.end, parts[index + 1]?.start ?? stretch.end);
        // Differences of the rounded running total, as for pay, so that the parts add up to the day.
        (parts[index] as JobPart).minutes += roundToMinutes(paidMs + cut - from) - roundToMinutes(paidMs);
        paidMs += cut - from;
        from = cut;
      }
    }
    return parts;
  });
}

/** Notes the parts of each day's stints, on the days that have a job. A switch outside every stint does nothing. */
export function splitJobs(stints: readonly PlacedStint[], switches: readonly JobSwitch[], sheets: DaySheets): void {
  if (switches.length === 0) return;
  const sorted = [...switches].sort((a, b) => a.at - b.at || a.chosenAt - b.chosenAt || compareText(a.id, b.id));
  const endOf = new Map(
    stints.map((placed, index) => {
      const { start, end } = placed.stint;
      const next = stints[index + 1]?.stint.start ?? Number.POSITIVE_INFINITY;
      return [placed, end ?? Math.min(next, start + MAX_STINT_MS)];
    }),
  );
  for (const sheet of sheets.all()) {
    const parts = partsOfDay(sheet, sorted, endOf);
    if (parts.some(({ jobId }) => jobId !== null)) sheet.jobParts = parts;
  }
}

/** The parts and the pay pieces are the same minutes in the same order, so laying one along the other splits the pay. */
export function minutesByJob(parts: readonly JobPart[], pay: readonly PayPiece[]): JobMinutes[] {
  const totals = new Map<string | null, Omit<JobMinutes, 'jobId'>>();
  let [index, used] = [0, 0];
  for (const { jobId, minutes } of parts) {
    for (let left = minutes; left > 0; ) {
      const piece = pay[index] as PayPiece;
      const taken = Math.min(left, piece.minutes - used);
      const total = totals.get(jobId) ?? { minutes: 0, overtimeMin: 0, doubleTimeMin: 0 };
      const bucket = PAY_RULES[piece.rule];
      total.minutes += taken;
      if (bucket !== 'regularMin') total[bucket] += taken;
      totals.set(jobId, total);
      left -= taken;
      [index, used] = used + taken === piece.minutes ? [index + 1, 0] : [index, used + taken];
    }
  }
  return [...totals].flatMap(([jobId, total]) => (jobId === null ? [] : [{ jobId, ...total }]));
}
