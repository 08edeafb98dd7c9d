import { type Instant, localDate } from '@timekeeping/rules';
import { useFormat } from '@/i18n';

export interface ZonedDay {
  date: string;
  timeZone: string;
}

/** Words a time as seen from one day: with its date only where that is another, and its year where that is too. */
export function useDayTime({ date, timeZone }: ZonedDay) {
  const format = useFormat();
  return (time: Instant | string): string => {
    const at = new Date(time).getTime();
    const on = localDate(at, timeZone);
    if (on === date) return format.time(at, timeZone);
    return `${format.date(on, on.slice(0, 4) === date.slice(0, 4) ? 'short' : 'withYear')}, ${format.time(at, timeZone)}`;
  };
}
