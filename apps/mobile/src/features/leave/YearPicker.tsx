import { localDate } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { IconButton, Row, Text } from '@/ui';

export const useThisYear = () => Number(localDate(Date.now(), useWorkspace().timeZone).slice(0, 4));

export function YearPicker({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const { t } = useTranslation('leave');
  return (
    <Row>
      <IconButton outlined icon="chevronLeft" label={t('year.previous')} onPress={() => onChange(year - 1)} />
      <Text mono strong aria-live="polite">
        {year}
      </Text>
      <IconButton outlined icon="chevronRight" label={t('year.next')} onPress={() => onChange(year + 1)} />
    </Row>
  );
}
