import { HOUR, type Instant, instantOf, type LocalDate, localTime, MINUTE } from '@timekeeping/rules';

export interface Span {
  start: Instant;
  end: Instant;
}

export interface TimelineStint {
  start: Instant;
  end: Instant | null;
  /** Once this has passed, an unclosed stint is drawn as broken off and not as running. */
  deadline?: Instant;
  breaks: readonly { start: Instant; end: Instant | null }[];
}

export interface TimelineDay {
  stints: readonly TimelineStint[];
  shifts: readonly Span[];
}

export interface Band extends Span {
  kind: 'work' | 'break' | 'unclosed';
  running: boolean;
}

const SHORTEST_AXIS = 8 * HOUR;

/** Each stint cut into its runs of work and its breaks. */
export function bandsOf(stints: readonly TimelineStint[], now: Instant): Band[] {
  return stints.flatMap(({ start, end, deadline, breaks }) => {
    const bands: Band[] = [];
    const add = (kind: 'work' | 'break', from: Instant, to: Instant | null) => {
      if (to !== null) bands.push({ kind, start: from, end: to, running: false });
      else if (deadline !== undefined && now >= deadline)
        bands.push({ kind: 'unclosed', start: from, end: from + HOUR, running: false });
      else bands.push({ kind, start: from, end: Math.max(from, now), running: true });
    };
    let from: Instant | null = start;
    for (const pause of breaks) {
      if (from !== null) add('work', from, pause.start);
      add('break', pause.start, pause.end ?? end);
      from = pause.end;
    }
    if (from !== null) add('work', from, end);
    return bands;
  });
}

function extentOf(spans: readonly Span[]): Span {
  const start = spans.reduce((least, span) => Math.min(least, span.start), Number.POSITIVE_INFINITY) - HOUR / 2;
  const end = spans.reduce((most, span) => Math.max(most, span.end), start) + HOUR / 2;
  return { start, end: Math.max(end, start + SHORTEST_AXIS) };
}

export function axisOf({ stints, shifts }: TimelineDay, now: Instant): Span {
  const spans = [...bandsOf(stints, now), ...shifts];
  return extentOf(spans.length > 0 ? spans : [{ start: now, end: now }]);
}

/** Gives each date an axis over the same hours of the day, so that the rows of a list can be compared. */
export function sharedAxis(
  days: readonly (TimelineDay & { date: LocalDate })[],
  timeZone: string,
  now: Instant,
): (date: LocalDate) => Span {
  // From noon, because clocks change at night and working hours should still line up on those dates.
  const noonOf = (date: LocalDate) => instantOf(date, '12:00', timeZone);
  const fromNoon = days.flatMap(({ date, stints, shifts }) => {
    const noon = noonOf(date);
    return [...bandsOf(stints, now), ...shifts].map(({ start, end }) => ({ start: start - noon, end: end - noon }));
  });
  const { start, end } = extentOf(fromNoon.length > 0 ? fromNoon : [{ start: -4 * HOUR, end: 4 * HOUR }]);
  return (date) => ({ start: noonOf(date) + start, end: noonOf(date) + end });
}

/** The instants at which the zone's clocks show a full hour. */
export function hourMarks({ start, end }: Span, timeZone: string): Instant[] {
  const minute = Math.ceil(start / MINUTE) * MINUTE;
  const first = minute + ((60 - Number(localTime(minute, timeZone).slice(3))) % 60) * MINUTE;
  return Array.from({ length: Math.max(0, Math.floor((end - first) / HOUR) + 1) }, (_, hour) => first + hour * HOUR);
}
