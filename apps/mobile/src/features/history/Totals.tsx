import type { DateRange, HistoryDay } from '@/data/history';
import { useFormat, useTranslation } from '@/i18n';
import { Figure, HoursBars, Row, Stack, Text } from '@/ui';
import { barsOf, totalsOf } from './period';

interface TotalsProps {
  days: readonly HistoryDay[];
  range: DateRange;
  barHeight?: number;
}

/** A period's sums, with a bar for each of its dates. The bars go beside the sums where there is room. */
export function Totals({ days, range, barHeight = 72 }: TotalsProps) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const { workedMin, regularMin, overtimeMin, doubleTimeMin } = totalsOf(days);
  const worked = days.filter(({ firstIn }) => firstIn !== null).length;
  return (
    <Row wrap gap={12} align="flex-start" style={{ columnGap: 48 }}>
      <Stack role="group" aria-label={t('totals')} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 300 }}>
        <Text variant="small" tone="muted">
          {format.dateRange(range.from, range.to)} · {t('daysWorked', { count: worked })}
        </Text>
        <Row wrap gap={12} align="flex-start" justify="space-between" style={{ maxWidth: 440 }}>
          <Figure label={t('common:hours.worked')} value={format.duration(workedMin)} />
          <Figure
            label={t('common:hours.regular')}
            value={format.duration(regularMin)}
            tone={regularMin ? 'success' : 'muted'}
          />
          <Figure
            label={t('common:hours.overtime')}
            value={format.duration(overtimeMin)}
            tone={overtimeMin ? 'overtime' : 'muted'}
          />
          {doubleTimeMin > 0 && <Figure label={t('common:hours.doubleTime')} value={format.duration(doubleTimeMin)} />}
        </Row>
      </Stack>
      {workedMin > 0 && (
        <Stack style={{ flexGrow: 3, flexShrink: 1, flexBasis: 360 }}>
          <HoursBars days={barsOf(days, range)} height={barHeight} />
        </Stack>
      )}
    </Row>
  );
}
