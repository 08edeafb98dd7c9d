import type { PunchChange } from '@/data/corrections';
import { useDayTime, type ZonedDay } from '@/features/record/useDayTime';
import { useTranslation } from '@/i18n';

/** Words a change, a line for each punch. A voided and an added punch of one type read as a move. */
export function useChangeLines(day: ZonedDay) {
  const { t } = useTranslation('corrections');
  const timeOf = useDayTime(day);
  return ({ voids, adds }: PunchChange): string[] => {
    const unmatched = [...voids];
    const added = adds.map(({ type, time }) => {
      const words = { punch: t(`noun.${type}`), time: timeOf(time) };
      const index = unmatched.findIndex((voided) => voided.type === type);
      const [old] = index < 0 ? [] : unmatched.splice(index, 1);
      return old ? t('line.move', { ...words, from: timeOf(old.time) }) : t('line.add', words);
    });
    return [
      ...added,
      ...unmatched.map(({ type, time }) => t('line.void', { punch: t(`noun.${type}`), time: timeOf(time) })),
    ];
  };
}
