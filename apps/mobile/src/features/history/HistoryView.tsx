import { type LocalDate, localDate, MINUTE, periodHolding } from '@timekeeping/rules';
import { useState } from 'react';
import { useDays } from '@/data/history';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { useOutbox } from '@/sync';
import { Banner, EmptyState, Face, ListRow, QueryView, Readout, Stack, Text } from '@/ui';
import { BalanceRow } from '../balance/BalanceRow';
import { LeaveDays } from '../leave/LeaveDays';
import { WaitingList } from '../sync/WaitingList';
import { AdjustmentList } from './AdjustmentList';
import { DayList } from './DayList';
import { OpenDayDialog } from './OpenDayDialog';
import { openRecord } from './open-record';
import { PeriodPicker } from './PeriodPicker';
import { daysIn, monthFrom, type Period, rangeOf, startOfMonth } from './period';
import { TimesheetFileRow } from './TimesheetFileRow';
import { Totals } from './Totals';

interface HistoryViewProps {
  membershipId: string;
  /** Without it, a day opens as its own screen. */
  onOpenDay?: (date: LocalDate) => void;
  activeDate?: LocalDate | null;
}

/** Any member's days over a period. Its parent does the scrolling. */
export function HistoryView({ membershipId, onOpenDay, activeDate }: HistoryViewProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const workspace = useWorkspace();
  const onServer = !useIsOnDevice();
  const now = useNow(MINUTE);
  const { leftOn, auditor } = workspace;
  const [period, setPeriod] = useState<Period>(
    leftOn ? { days: 'month', monthStart: startOfMonth(leftOn) } : { days: 7 },
  );
  const [choosingDay, setChoosingDay] = useState(false);
  const earlierMonth = period.days === 'month' && period.monthStart ? monthFrom(period.monthStart) : undefined;
  const history = useDays(membershipId, earlierMonth, MINUTE);
  const unsent = useOutbox().items.filter(
    (item) => item.membershipId === membershipId && item.delivery.state !== 'synced',
  );

  const timeZone = history.data?.timeZone ?? workspace.timeZone;
  const today = localDate(now, timeZone);
  const range = rangeOf(period, today);
  const open = onOpenDay ?? ((date: LocalDate) => openRecord(membershipId, date));
  const pendingDates = unsent
    .filter(({ kind, delivery }) => kind === 'punch' && delivery.state === 'pending')
    .map(({ at }) => localDate(at, timeZone));

  return (
    <Stack gap={16}>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      <QueryView query={history}>
        {(data) => {
          const days = daysIn(data.days, range);
          const { locks, changedSinceLock } = data;
          const adjustments = data.adjustments.filter(({ postedOn }) => periodHolding([range], postedOn));
          const leave = data.leave.filter(({ date }) => periodHolding([range], date));
          return (
            <>
              {history.failureCount > 0 && (
                <Banner
                  icon="offline"
                  message={t('saved', { when: format.dateTime(history.dataUpdatedAt, timeZone) })}
                />
              )}
              <Readout>
                <Totals {...{ membershipId, days, adjustments, range }} />
              </Readout>
              {!leftOn && <BalanceRow membershipId={membershipId} />}
              <WaitingList items={unsent} />
              {days.length + leave.length + adjustments.length === 0 && (
                <Face padding={0}>
                  <EmptyState icon="history" title={t('empty')} message={leftOn ? undefined : t('emptyHint')} />
                </Face>
              )}
              <AdjustmentList adjustments={adjustments} onOpen={open} />
              <DayList {...{ days, timeZone, now, pendingDates, activeDate, locks, changedSinceLock }} onOpen={open} />
              <LeaveDays leave={leave} onOpen={open} />
              {timeZone !== workspace.timeZone && (
                <Text variant="small" tone="muted">
                  {t('otherZone', { zone: timeZone.replaceAll('_', ' ') })}
                </Text>
              )}
            </>
          );
        }}
      </QueryView>
      {!history.data && <WaitingList items={unsent} />}
      {!leftOn && (
        <Face rows>
          {!auditor && (
            <ListRow
              icon="calendar"
              title={t('missed.action')}
              subtitle={t('missed.about')}
              onPress={() => setChoosingDay(true)}
            />
          )}
          {onServer && <TimesheetFileRow membershipId={membershipId} range={range} />}
        </Face>
      )}
      {choosingDay && <OpenDayDialog today={today} onOpen={open} onClose={() => setChoosingDay(false)} />}
    </Stack>
  );
}
