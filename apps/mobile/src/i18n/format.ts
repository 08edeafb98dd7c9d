import { formatMinutes, type Instant, type LocalDate, type LocalTime, localDate, localTime } from '@timekeeping/rules';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useClockChoice } from './clock';
import { deviceUses24Hours, localeOf } from './device';
import { i18n } from './i18n';

const DATE_STYLES = {
  /** Jan 6 */
  short: { day: 'numeric', month: 'short' },
  /** Wed, Jan 6 */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday, January 6, 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Jan 6, 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A date's noon on the device's own clock, which formats and picks as that date with no zone arithmetic. */
export const noonOf = (date: LocalDate): Date => new Date(`${date}T12:00:00`);

export function createFormat(t: TFunction, locale: string, uses24Hours: boolean) {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const range = (from: string, to: string) => t('format.range', { from, to });

  function date(day: LocalDate, style: DateStyle = 'medium'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    return dateFormats[style].format(noonOf(day));
  }

  /** `HH:mm` as the device shows times. */
  function clock(time: LocalTime): string {
    if (uses24Hours) return time;
    const hour = Number(time.slice(0, 2));
    return t(hour < 12 ? 'format.am' : 'format.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
  }

  const time = (at: Instant, timeZone: string) => clock(localTime(at, timeZone));

  function distance(metres: number): string {
    if (metres < 1000) return t('format.metres', { value: Math.round(metres) });
    return t('format.kilometres', { value: numbers.format(metres / 1000) });
  }

  return {
    locale,
    uses24Hours,
    /** The locale and the clock in one tag, for the server's files and the system's pickers. */
    languageTag: `${locale}-u-hc-${uses24Hours ? 'h23' : 'h12'}`,
    decimalSign: numbers.format(1.5).charAt(1),
    date,
    clock,
    time,
    weekday: (day: LocalDate) => date(day, 'weekday'),
    dateTime: (at: Instant, timeZone: string) => `${date(localDate(at, timeZone), 'short')}, ${time(at, timeZone)}`,
    dateRange: (from: LocalDate, to: LocalDate) =>
      range(date(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'withYear'), date(to, 'withYear')),
    clockRange: (from: LocalTime, to: LocalTime) => range(clock(from), clock(to)),
    timeRange: (from: Instant, to: Instant, timeZone: string) => range(time(from, timeZone), time(to, timeZone)),
    /** Minutes as H:MM. */
    duration: formatMinutes,
    /** Minutes as "1 h 30 min", for a sentence, where H:MM would read as a time of day. */
    length(total: number): string {
      const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
      if (parts.hours === 0) return t('format.length.minutes', parts);
      return t(parts.minutes === 0 ? 'format.length.hours' : 'format.length.both', parts);
    },
    number: (value: number) => numbers.format(value),

    /** "Ana, Ben and Eva". Hermes has no Intl.ListFormat. */
    list: (items: readonly string[]): string =>
      items.length < 2
        ? items.join('')
        : t('format.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) }),

    /** An hour of the day, short enough for a scale. */
    hour(hour: number): string {
      if (uses24Hours) return twoDigits(hour);
      return t(hour < 12 ? 'format.hourAm' : 'format.hourPm', { hour: hour % 12 || 12 });
    },

    /** Milliseconds as hh:mm:ss. */
    timer(ms: number): string {
      const seconds = Math.max(0, Math.floor(ms / 1000));
      return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60].map(twoDigits).join(':');
    },

    ago(at: Instant, now: Instant): string {
      const minutes = Math.floor((now - at) / 60_000);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) return t('format.justNow');
      if (hours < 1) return t('format.minutesAgo', { count: minutes });
      if (hours < 24) return t('format.hoursAgo', { hours, minutes: minutes % 60 });
      return t('format.daysAgo', { count: Math.floor(hours / 24) });
    },

    distance,

    /** Coordinates, with their accuracy where it is given. */
    position({ lat, lng, accuracyM = null }: { lat: number; lng: number; accuracyM?: number | null }): string {
      const place = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
      return accuracyM === null ? place : `${place} ${t('map.accuracy', { distance: distance(accuracyM) })}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

// Intl formatters are slow to make, and every row of a table asks for them.
const formats = new Map<string, Format>();

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const clock = useClockChoice();
  const key = `${language} ${clock}`;
  const format =
    formats.get(key) ??
    createFormat(
      i18n.getFixedT(language),
      localeOf(language),
      clock === 'device' ? deviceUses24Hours() : clock === 'h23',
    );
  formats.set(key, format);
  return format;
}
