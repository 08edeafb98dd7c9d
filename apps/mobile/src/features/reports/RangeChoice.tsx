import { addDays, type LocalDate, type Period, startOfWeek, type Weekday } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { Select, Stack } from '@/ui';
import { periodsOn } from '../export/periods';
import { FILTER_SIZE } from '../schedule/PlaceFilters';
import { RangeDialog } from '../timesheets/RangeDialog';

const NAMES = ['fourWeeks', 'eightWeeks', 'quarter', 'year', 'thisMonth', 'lastMonth'] as const;
type Ranges = Record<(typeof NAMES)[number], Period>;

/** Each run of weeks ends with this one. */
export function rangesOn(today: LocalDate, weekStart: Weekday): Ranges {
  const weeks = (count: number) => ({ from: addDays(startOfWeek(today, weekStart), -7 * (count - 1)), to: today });
  const runs = { fourWeeks: weeks(4), eightWeeks: weeks(8), quarter: weeks(13), year: weeks(52) };
  return { ...runs, ...periodsOn(today, weekStart) };
}

export function RangeChoice({ ranges, period }: { ranges: Ranges; period: Period }) {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const datesOf = ({ from, to }: Period) => format.dateRange(from, to);
  const named = NAMES.find((name) => ranges[name].from === period.from && ranges[name].to === period.to);
  return (
    <Stack style={[FILTER_SIZE, !named && { flexBasis: 240 }]}>
      <Select
        hideLabel
        label={t('range.label')}
        options={[
          ...NAMES.map((name) => ({ value: name, label: t(`range.${name}`), detail: datesOf(ranges[name]) })),
          { value: 'custom' as const, label: named ? t('range.custom') : datesOf(period) },
        ]}
        value={named ?? 'custom'}
        onChange={(name) => (name === 'custom' ? setPicking(true) : router.setParams({ ...ranges[name] }))}
      />
      {picking && <RangeDialog period={period} onClose={() => setPicking(false)} />}
    </Stack>
  );
}
