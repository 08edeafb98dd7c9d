import { addDays, isLocalDate, type Period, payPeriodOf } from '@timekeeping/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { PayPeriods } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { IconButton, Row, Select, Stack } from '@/ui';
import { RangeDialog } from './RangeDialog';
import { useRangeParam } from './useRangeParam';

const CUSTOM = 'custom';
const keyOf = ({ from, to }: Period) => `${from}/${to}`;
const show = ({ from, to }: Period) => router.setParams({ from, to });

/** The range in the address. With only `from` it is the pay period of that date, and with neither the last that ended. */
export function useChosenPeriod({ schedule, periods }: PayPeriods): Period {
  const { from = '' } = useLocalSearchParams<{ from?: string }>();
  return useRangeParam() ?? payPeriodOf(isLocalDate(from) ? from : (periods[1]?.from ?? schedule.anchor), schedule);
}

interface PeriodChoiceProps {
  payPeriods: PayPeriods;
  period: Period;
  /** Offers any dates beside the pay periods. */
  anyRange?: boolean;
}

export function PeriodChoice({ payPeriods: { schedule, periods, locks }, period, anyRange }: PeriodChoiceProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const lockedKeys = [...periods.filter(({ locked }) => locked), ...locks].map(keyOf);
  const ranges = [...new Map([period, ...locks, ...periods].map((range) => [keyOf(range), range])).values()].sort(
    (a, b) => b.from.localeCompare(a.from),
  );
  const options = ranges.map((range) => ({
    value: keyOf(range),
    label: format.dateRange(range.from, range.to),
    detail: lockedKeys.includes(keyOf(range)) ? t('state.locked') : undefined,
  }));

  function pick(key: string) {
    const range = ranges.find((each) => keyOf(each) === key);
    if (range) show(range);
    else setPicking(true);
  }

  return (
    <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 400 }}>
      <IconButton
        outlined
        icon="chevronLeft"
        label={t('period.previous')}
        onPress={() => show(payPeriodOf(addDays(period.from, -1), schedule))}
      />
      <Stack grow>
        <Select
          hideLabel
          label={t('period.label')}
          options={anyRange ? [{ value: CUSTOM, label: t('period.custom') }, ...options] : options}
          value={keyOf(period)}
          onChange={pick}
        />
      </Stack>
      <IconButton
        outlined
        icon="chevronRight"
        label={t('period.next')}
        disabled={period.to >= (periods[0]?.to ?? '')}
        onPress={() => show(payPeriodOf(addDays(period.to, 1), schedule))}
      />
      {picking && <RangeDialog period={period} onClose={() => setPicking(false)} />}
    </Row>
  );
}
