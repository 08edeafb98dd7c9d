import { type Instant, type LocalDate, localDate } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useFormat } from '@/i18n';

/** Writes a time, with its date unless that is today. */
export function useWhen(today: LocalDate): (at: Instant) => string {
  const format = useFormat();
  const { timeZone } = useWorkspace();
  return (at) => (localDate(at, timeZone) === today ? format.time(at, timeZone) : format.dateTime(at, timeZone));
}
