import type { LocalDate } from '@timekeeping/rules';
import type { Adjustment } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section, Text } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { useChangeWords } from '../explain/useChangeWords';

interface AdjustmentListProps {
  adjustments: readonly Adjustment[];
  onOpen: (date: LocalDate) => void;
}

export function AdjustmentList({ adjustments, onOpen }: AdjustmentListProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const wordsFor = useChangeWords();
  if (adjustments.length === 0) return null;
  return (
    <Section title={t('adjustments.title')} description={t('adjustments.hint')}>
      <Face rows>
        {adjustments.map((adjustment) => (
          <ListRow
            key={adjustment.date + adjustment.postedOn}
            title={format.date(adjustment.date)}
            subtitle={wordsFor(adjustment)}
            trailing={<Text mono>{signedMinutes(adjustment.workedMin)}</Text>}
            onPress={() => onOpen(adjustment.date)}
          />
        ))}
      </Face>
    </Section>
  );
}
