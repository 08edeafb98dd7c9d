import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Face, Row, Text } from '@/ui';
import type { Standing } from './use-standing';

const SHIFTS_SHOWN = 5;

export function ComingShifts({ standing: { clock, now } }: { standing: Standing }) {
  const { t } = useTranslation('punch');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const coming = clock.shifts.filter(({ start }) => start > now).slice(0, SHIFTS_SHOWN);
  if (coming.length === 0) return null;
  return (
    <Face padding={20}>
      <Text variant="label" role="heading" aria-level={2}>
        {t('shift.coming')}
      </Text>
      {coming.map(({ id, date, start, end }) => (
        <Row key={id} justify="space-between">
          <Text>{format.date(date)}</Text>
          <Text mono>{format.timeRange(start, end, timeZone)}</Text>
        </Row>
      ))}
    </Face>
  );
}
