import type { Period } from '@timekeeping/rules';
import { usePayPeriods } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Select } from '@/ui';
import { PERIODS, type periodsOn } from './periods';

interface QuickRangesProps {
  periods: ReturnType<typeof periodsOn>;
  value: Period;
  onChange: (period: Period) => void;
  withPayPeriods: boolean;
}

export function QuickRanges({ periods, value, onChange, withPayPeriods }: QuickRangesProps) {
  const { t } = useTranslation('export');
  const format = useFormat();
  const payPeriods = usePayPeriods().data?.periods ?? [];
  const datesOf = ({ from, to }: Period) => format.dateRange(from, to);
  const ranges = [
    ...PERIODS.map((name) => ({ range: periods[name], label: t(`period.${name}`), detail: datesOf(periods[name]) })),
    ...(withPayPeriods ? payPeriods : []).map((range) => ({
      range,
      label: datesOf(range),
      detail: t(range.locked ? 'period.locked' : 'period.open'),
    })),
  ].map((option, index) => ({ ...option, value: index }));
  return (
    <Select
      label={t('period.label')}
      placeholder={t('period.other')}
      options={ranges}
      value={ranges.find(({ range }) => range.from === value.from && range.to === value.to)?.value}
      onChange={(index) => onChange(ranges[index]?.range ?? value)}
    />
  );
}
