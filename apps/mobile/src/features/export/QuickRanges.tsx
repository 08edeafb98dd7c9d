import type { Period } from '@timekeeping/rules';
import { usePayPeriods } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Chips, Select } from '@/ui';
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
  const isChosen = ({ from, to }: Period) => from === value.from && to === value.to;
  return (
    <>
      <Chips
        label={t('period.label')}
        options={PERIODS.map((period) => ({ value: period, label: t(`period.${period}`) }))}
        value={PERIODS.find((period) => isChosen(periods[period]))}
        onChange={(period) => onChange(periods[period])}
      />
      {withPayPeriods && payPeriods.length > 0 && (
        <Select
          label={t('period.pay')}
          placeholder={t('period.choose')}
          options={payPeriods.map(({ from, to, locked }) => ({
            value: from,
            label: format.dateRange(from, to),
            detail: t(locked ? 'period.locked' : 'period.open'),
          }))}
          value={payPeriods.find(isChosen)?.from}
          onChange={(from) => onChange(payPeriods.find((period) => period.from === from) ?? value)}
        />
      )}
    </>
  );
}
