import { type Period, totalsOf } from '@timekeeping/rules';
import { useMemo, useState } from 'react';
import { useWorkspace } from '@/data/me';
import type { Lock, Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Figure, Icon, Readout, Row, Text } from '@/ui';
import { type FigureKey, totalFiguresOf } from '../explain/figures';
import { MinuteFigure } from '../explain/MinuteFigure';
import { ExplainPeriod } from './ExplainPeriod';
import { locksOn } from './locks';
import { isApproved } from './standing';

interface PeriodStateProps {
  period: Period;
  locks: readonly Lock[];
  /** How many points keep it from being locked. */
  unresolved?: number;
}

export function PeriodState({ period, locks, unresolved = 0 }: PeriodStateProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const { touching, locked } = locksOn(locks, period);
  const last = touching.at(-1);
  const open = unresolved > 0 ? t('state.unresolved', { count: unresolved }) : t('state.open');
  return (
    <Row>
      <Icon name={last ? 'lock' : 'unlock'} size={16} tone={last ? 'action' : 'muted'} />
      <Text variant="small" strong>
        {last
          ? t(locked ? 'state.lockedBy' : 'state.partly', {
              name: last.lockedBy,
              time: format.dateTime(Date.parse(last.lockedAt), timeZone),
            })
          : open}
      </Text>
    </Row>
  );
}

interface PeriodReadoutProps extends PeriodStateProps {
  sheets: readonly Timesheet[];
  onOpen: (sheet: Timesheet) => void;
}

export function PeriodReadout({ sheets, onOpen, ...state }: PeriodReadoutProps) {
  const { t } = useTranslation('timesheets');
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
  return (
    <Readout gap={12} role="group" aria-label={t('totals')}>
      <PeriodState {...state} />
      <Row wrap gap={12} align="flex-start" style={{ columnGap: 40 }}>
        {totalFiguresOf(totals).map((figure) => (
          <MinuteFigure key={figure} of={totals} figure={figure} onExplain={setExplained} />
        ))}
        {leaveMin > 0 && <Figure label={t('leave')} value={format.duration(leaveMin)} />}
        <Figure label={t('approval.approved')} value={`${approved}/${sheets.length}`} />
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
