import { type Instant, instantOf, localDate, localTime, MINUTE } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { Line, type PartProps, useExact } from './part';

const wallClock = (at: Instant, zone: string) => instantOf(localDate(at, zone), localTime(at, zone), 'UTC');

/** How far daylight saving moved the clocks between two instants, in minutes. */
function clockChange(from: Instant, to: Instant, zone: string): number {
  const elapsed = Math.floor(to / MINUTE) - Math.floor(from / MINUTE);
  return (wallClock(to, zone) - wallClock(from, zone)) / MINUTE - elapsed;
}

/** Each clock-in with its clock-out, what rounding did to them, and why they are under this date. */
export function Stints({ day }: PartProps) {
  const { t } = useTranslation('explain');
  const format = useFormat();
  const { time } = useExact(day);
  if (day.stints.length === 0) return null;
  const step = day.policy.roundToMin;
  return (
    <Section title={t('stints.title')}>
      {day.stints.map(({ inId, start, end }, index) => {
        const { datedBy, roundedIn, roundedOut } = day.bases[index] ?? {};
        const moved = end ? clockChange(Date.parse(start), Date.parse(end), day.timeZone) : 0;
        return (
          <Line
            key={inId}
            text={end ? t('stints.closed', { in: time(start), out: time(end) }) : t('stints.open', { in: time(start) })}
            notes={[
              roundedIn && t('stints.roundedIn', { time: time(roundedIn), step }),
              roundedOut && t('stints.roundedOut', { time: time(roundedOut), step }),
              moved !== 0 &&
                t(moved > 0 ? 'stints.clocksForward' : 'stints.clocksBack', { by: format.duration(Math.abs(moved)) }),
              !end && t('stints.unfinished'),
              datedBy && t(`stints.datedBy.${datedBy}`, { date: format.date(day.date) }),
            ]}
          />
        );
      })}
    </Section>
  );
}
