import { useTranslation } from '@/i18n';
import { Face, Text } from '@/ui';
import { daysIn, rangeOf } from '../history/period';
import { Totals } from '../history/Totals';
import type { Standing } from './use-standing';

export function PastWeek({ standing: { days, today } }: { standing: Standing }) {
  const { t } = useTranslation('punch');
  if (!days) return null;
  const range = rangeOf({ days: 7 }, today);
  return (
    <Face padding={20} gap={4}>
      <Text variant="label" role="heading" aria-level={2}>
        {t('week')}
      </Text>
      <Totals days={daysIn(days, range)} range={range} barHeight={112} />
    </Face>
  );
}
