import type { LocalDate } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Chips, IconButton, Row, Text } from '@/ui';
import { DAY_COUNTS, monthAfter, monthBefore, type Period, rangeOf, startOfMonth } from './period';

interface PeriodPickerProps {
  period: Period;
  today: LocalDate;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { from } = rangeOf(period, today);
  const thisMonth = startOfMonth(today);
  const show = (start: LocalDate) => onChange({ days: 'month', monthStart: start < thisMonth ? start : undefined });
  const options = [
    ...DAY_COUNTS.map((count) => ({ value: count, label: t('period.days', { count }) })),
    { value: 'month' as const, label: t('period.month') },
  ];
  return (
    <Row wrap justify="space-between">
      <Chips label={t('period.label')} options={options} value={period.days} onChange={(days) => onChange({ days })} />
      {period.days === 'month' && (
        <Row style={{ flexGrow: 1, flexBasis: 240, maxWidth: 360 }}>
          <IconButton outlined icon="chevronLeft" label={t('previousMonth')} onPress={() => show(monthBefore(from))} />
          <Text grow strong align="center" aria-live="polite">
            {format.date(from, 'month')}
          </Text>
          <IconButton
            outlined
            icon="chevronRight"
            label={t('nextMonth')}
            disabled={from >= thisMonth}
            onPress={() => show(monthAfter(from))}
          />
        </Row>
      )}
    </Row>
  );
}
