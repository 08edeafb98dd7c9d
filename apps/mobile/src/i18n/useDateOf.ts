import { localDate } from '@timekeeping/rules';
import { useFormat } from './format';

/** Words the day of an instant as the company counts days. */
export function useDateOf(timeZone: string) {
  const format = useFormat();
  return (time: string | null) => (time ? format.date(localDate(Date.parse(time), timeZone), 'withYear') : '');
}
