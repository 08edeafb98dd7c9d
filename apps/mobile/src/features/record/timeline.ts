import { toSpan, toStint } from '@/data/instants';
import type { DayRecord } from '@/data/record';

/** A day from the API, as `DayTimeline` draws it. */
export const timelineOf = ({ stints, shifts }: Pick<DayRecord, 'stints' | 'shifts'>) => ({
  stints: stints.map(toStint),
  shifts: shifts.map(toSpan),
});
