import {
  continueStint,
  HOUR,
  type Instant,
  type LocalDate,
  localDate,
  MINUTE,
  type Stint,
  workedMs,
} from '@timekeeping/rules';
import type { HistoryDay } from '@/data/history';
import type { OutboxItem } from '@/sync';

/** A night shift's day stays in view for this long after its clock-out. */
const JUST_ENDED_MS = 4 * HOUR;

interface Records {
  days: readonly Pick<HistoryDay, 'date' | 'stints' | 'workedMin'>[];
  /** When the server gave those days. */
  daysAt: Instant;
  items: readonly OutboxItem[];
  running: Stint | null;
}

/** The stints that have ended on this device since the server gave its days. */
function endedOnDevice({ days, daysAt, items }: Records): Stint[] {
  const latest = days.at(-1)?.stints.at(-1);
  const swipes = items
    .filter((item) => item.kind === 'punch')
    .filter(
      ({ delivery }) =>
        delivery.state === 'pending' || (delivery.state === 'synced' && !delivery.held && delivery.ackedAt > daysAt),
    )
    .map(({ id, type, at, restart }) => ({ id, type, deviceTime: at, restart }));
  return swipes.flatMap(({ type, deviceTime }, index) => {
    const stint = type === 'out' && continueStint(latest?.end === null ? latest : null, swipes.slice(0, index));
    return stint ? [{ ...stint, end: deviceTime }] : [];
  });
}

/** The day that Punch draws. A clock-out made offline must not make the hours before it vanish. */
export function workedDayOf(records: Records, now: Instant, timeZone: string) {
  const { days, running } = records;
  const dateOf = ({ inId, start }: Stint): LocalDate =>
    days.find(({ stints }) => stints.some((stint) => stint.inId === inId))?.date ?? localDate(start, timeZone);
  const served = days.slice(-3).flatMap(({ stints }) => stints.filter(({ end }) => end !== null));
  const unheard = endedOnDevice(records).filter(({ inId }) => !served.some((stint) => stint.inId === inId));
  const ended = [...served, ...unheard].filter(({ inId }) => inId !== running?.inId);

  const inView = running ?? ended.filter(({ end }) => now - (end ?? now) < JUST_ENDED_MS).at(-1);
  const date = inView ? dateOf(inView) : localDate(now, timeZone);
  const stints = ended.filter((stint) => dateOf(stint) === date);
  // Paid breaks and rounding are the server's to apply, so its figure is taken wherever it is complete.
  const workedMin = stints.some((stint) => unheard.includes(stint))
    ? Math.round(stints.reduce((sum, stint) => sum + workedMs(stint, now), 0) / MINUTE)
    : (days.find((day) => day.date === date)?.workedMin ?? 0);
  return { date, stints, workedMin, unheard: unheard.map((stint) => ({ ...stint, date: dateOf(stint) })) };
}
