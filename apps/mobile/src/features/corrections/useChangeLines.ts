import type { PunchType } from '@timekeeping/rules';
import type { PunchChange } from '@/data/corrections';
import { useDayTime, type ZonedDay } from '@/features/record/useDayTime';
import { useTranslation } from '@/i18n';

/** Each punch of a change with its old and its new time. A voided and an added punch of one type read as a move. */
export function pairPunches<Time>({ voids, adds }: Record<'voids' | 'adds', { type: PunchType; time: Time }[]>) {
  const unmatched = [...voids];
  const added = adds.map(({ type, time }) => {
    const index = unmatched.findIndex((voided) => voided.type === type);
    const [old] = index < 0 ? [] : unmatched.splice(index, 1);
    return { type, before: old?.time, after: time };
  });
  return [...added, ...unmatched.map(({ type, time }) => ({ type, before: time, after: undefined }))];
}

/** Words a change, a line for each punch. */
export function useChangeLines(day: ZonedDay) {
  const { t } = useTranslation('corrections');
  const timeOf = useDayTime(day);
  return (change: PunchChange): string[] =>
    pairPunches(change).map(({ type, before, after }) => {
      const punch = t(`noun.${type}`);
      const [from, time] = [before, after].map((each) => each && timeOf(each));
      if (!time) return t('line.void', { punch, time: from });
      return from ? t('line.move', { punch, from, time }) : t('line.add', { punch, time });
    });
}
