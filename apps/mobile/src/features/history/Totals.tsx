import { totalsOf } from '@timekeeping/rules';
import { useState } from 'react';
import type { DateRange, HistoryDay } from '@/data/history';
import type { Adjustment } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { HoursBars, Row, Stack, Text } from '@/ui';
import { ExplainTotal } from '../explain/ExplainDialog';
import { type FigureKey, totalFiguresOf } from '../explain/figures';
import { MinuteFigure } from '../explain/MinuteFigure';
import { barsOf } from './period';

interface TotalsProps {
  /** With it, each figure opens onto its days. */
  membershipId?: string;
  days: readonly HistoryDay[];
  adjustments?: readonly Adjustment[];
  range: DateRange;
  barHeight?: number;
}

/** A period's sums, with a bar for each of its dates. The bars go beside the sums where there is room. */
export function Totals({ membershipId, days, adjustments = [], range, barHeight = 72 }: TotalsProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const [explained, setExplained] = useState<FigureKey>();
  const totals = totalsOf([...days, ...adjustments]);
  const facts = [
    format.dateRange(range.from, range.to),
    t('daysWorked', { count: days.filter(({ firstIn }) => firstIn !== null).length }),
    adjustments.length > 0 && t('adjustments.count', { count: adjustments.length }),
  ];
  return (
    <Row wrap gap={12} align="flex-start" style={{ columnGap: 48 }}>
      <Stack role="group" aria-label={t('totals')} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 300 }}>
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Row wrap gap={12} align="flex-start" justify="space-between" style={{ maxWidth: 440 }}>
          {totalFiguresOf(totals).map((figure) => (
            <MinuteFigure
              key={figure}
              of={totals}
              figure={figure}
              onExplain={membershipId ? setExplained : undefined}
            />
          ))}
        </Row>
      </Stack>
      {days.some(({ workedMin }) => workedMin > 0) && (
        <Stack style={{ flexGrow: 3, flexShrink: 1, flexBasis: 360 }}>
          <HoursBars days={barsOf(days, range)} height={barHeight} />
        </Stack>
      )}
      {membershipId && explained && (
        <ExplainTotal
          {...{ membershipId, range, days, adjustments }}
          figure={explained}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Row>
  );
}
