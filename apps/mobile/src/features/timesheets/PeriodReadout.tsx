import { type Period, totalsOf } from '@timekeeping/rules';
import { useMemo } from 'react';
import { useWorkspace } from '@/data/me';
import type { Lock, Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Figure, Icon, Readout, Row, Text } from '@/ui';
import { totalFiguresOf } from '../explain/figures';
import { MinuteFigure } from '../explain/MinuteFigure';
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

export function PeriodReadout({ sheets, ...state }: PeriodStateProps & { sheets: readonly Timesheet[] }) {
  const { t } = useTranslation('timesheets');
  const { totals, approved } = useMemo(
    () => ({ totals: totalsOf(sheets.map((sheet) => sheet.totals)), approved: sheets.filter(isApproved).length }),
    [sheets],
  );
  return (
    <Readout gap={12} role="group" aria-label={t('totals')}>
      <PeriodState {...state} />
      <Row wrap gap={12} align="flex-start" style={{ columnGap: 40 }}>
        {totalFiguresOf(totals).map((figure) => (
          <MinuteFigure key={figure} of={totals} figure={figure} />
        ))}
        <Figure label={t('approval.approved')} value={`${approved}/${sheets.length}`} />
      </Row>
    </Readout>
  );
}
