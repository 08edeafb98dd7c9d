import { totalsOf } from '@timekeeping/rules';
import { useMemo, useState } from 'react';
import type { Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { ProgressBar, Readout, Row, Stack, size, Text, Touchable, useIsWide } from '@/ui';
import { FIGURE_NAMES, type FigureKey, PREMIUM_FIGURES, totalFiguresOf } from '../explain/figures';
import { MinuteFigure } from '../explain/MinuteFigure';
import { FigureRow } from '../reports/FigureRow';
import { ExplainPeriod } from './ExplainPeriod';
import { PeriodState, type PeriodStateProps } from './PeriodState';
import { isApproved } from './standing';

interface PeriodReadoutProps extends PeriodStateProps {
  sheets: readonly Timesheet[];
  onOpen: (sheet: Timesheet) => void;
}

export function PeriodReadout({ sheets, onOpen, ...state }: PeriodReadoutProps) {
  const { t } = useTranslation(['timesheets', 'explain', 'common']);
  const format = useFormat();
  const [explained, setExplained] = useState<FigureKey>();
  const { totals, leaveMin, approved } = useMemo(
    () => ({
      totals: totalsOf(sheets.map((sheet) => sheet.totals)),
      leaveMin: sheets.reduce((sum, sheet) => sum + sheet.leaveMin, 0),
      approved: sheets.filter(isApproved).length,
    }),
    [sheets],
  );
  const wide = useIsWide();
  const tally = t('approvedOf', { approved, total: sheets.length });
  const figures = totalFiguresOf(totals);
  const paid = figures
    .filter((figure) => !PREMIUM_FIGURES.includes(figure))
    .map((figure) => <MinuteFigure key={figure} of={totals} figure={figure} onExplain={setExplained} />);
  const premiums = figures
    .filter((figure) => PREMIUM_FIGURES.includes(figure))
    .map((figure) => {
      const [label, value] = [t(`common:hours.${FIGURE_NAMES[figure]}`), format.duration(totals[figure])];
      return (
        <Touchable
          key={figure}
          aria-label={t('explain:open', { figure: `${label} ${value}` })}
          onPress={() => setExplained(figure)}
          style={{ minHeight: size.target, justifyContent: 'center' }}
        >
          <MinorFigure opens label={label} value={value} />
        </Touchable>
      );
    });

  return (
    <Readout gap={12} role="group" aria-label={t('totals')}>
      <Row wrap justify="space-between" style={{ columnGap: 16 }}>
        <PeriodState {...state} />
        <Row role="group" aria-label={tally}>
          <Text variant="small" tone="muted">
            {tally}
          </Text>
          <Stack style={{ width: wide ? 160 : 56 }}>
            <ProgressBar value={approved / sheets.length} label={tally} tone="success" />
          </Stack>
        </Row>
      </Row>
      <Row wrap gap={12} align="flex-start" justify="space-between">
        <FigureRow paired>{paid}</FigureRow>
        {(premiums.length > 0 || leaveMin > 0) && (
          <Row wrap gap={0} style={{ columnGap: wide ? 28 : 14, flexShrink: 1, alignSelf: 'flex-end' }}>
            {premiums}
            {leaveMin > 0 && <MinorFigure label={t('leave')} value={format.duration(leaveMin)} />}
          </Row>
        )}
      </Row>
      {explained && (
        <ExplainPeriod
          {...{ sheets, onOpen }}
          figure={explained}
          period={state.period}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Readout>
  );
}

/** Hours that lie within or beside the paid ones, and so must not look like a part of their sum. */
function MinorFigure({ label, value, opens }: { label: string; value: string; opens?: boolean }) {
  return (
    <Stack gap={2}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="small" mono strong tone={opens ? 'action' : 'text'}>
        {value}
      </Text>
    </Stack>
  );
}
