import { type LocalDate, MINUTE, type Period } from '@timekeeping/rules';
import { useDays } from '@/data/history';
import { type Timesheet, useTimesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Banner, QueryView, Readout, Section, Stack } from '@/ui';
import { TimesheetFileButton } from '../export/TimesheetFileButton';
import { AdjustmentList } from '../history/AdjustmentList';
import { DayList } from '../history/DayList';
import { openRecord } from '../history/open-record';
import { Totals } from '../history/Totals';
import { LeaveDays } from '../leave/LeaveDays';
import { OpenPoints } from './OpenPoints';
import { Signatures } from './Signatures';

/** One member's period, for a page or a pane. The worker and payroll see the same. */
export function TimesheetView({ membershipId, period }: { membershipId: string; period: Period }) {
  return (
    <QueryView query={useTimesheet(membershipId, period)}>
      {(sheet) => <Sheet sheet={sheet} period={period} />}
    </QueryView>
  );
}

function Sheet({ sheet, period }: { sheet: Timesheet; period: Period }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const now = useNow(MINUTE);
  const { membershipId, unresolved, lateUploads, silentDevices } = sheet;
  const history = useDays(membershipId, period, MINUTE);
  const open = (date: LocalDate) => openRecord(membershipId, date);
  return (
    <QueryView query={history}>
      {({ days, leave, adjustments, timeZone, locks, changedSinceLock, totals }) => (
        <Stack gap={16}>
          {history.failureCount > 0 && <Banner kind="caution" icon="offline" message={t('stale')} />}
          <Readout>
            <Totals {...{ membershipId, days, adjustments }} range={period} />
          </Readout>
          {/* The figures that are signed are the ones in the readout. */}
          <Signatures sheet={{ ...sheet, totals }} period={period} timeZone={timeZone} />
          {silentDevices.map(({ kind, id, name, lastSeenAt }) => (
            <Banner
              key={id}
              kind="caution"
              icon="offline"
              message={t(`silent.${kind}`, {
                name,
                time: lastSeenAt && format.dateTime(Date.parse(lastSeenAt), timeZone),
              })}
            />
          ))}
          {unresolved.length > 0 && (
            <Section title={t('section.unresolved')} description={t('section.unresolvedHint')}>
              <OpenPoints points={unresolved.map((point) => ({ ...point, membershipId }))} />
            </Section>
          )}
          {lateUploads.length > 0 && (
            <Section title={t('section.late')} description={t('section.lateHint')}>
              <OpenPoints points={lateUploads.map((date) => ({ membershipId, date, kind: 'late_upload' }))} />
            </Section>
          )}
          <AdjustmentList adjustments={adjustments} onOpen={open} />
          <DayList {...{ days, timeZone, now, locks, changedSinceLock }} pendingDates={[]} onOpen={open} />
          <LeaveDays leave={leave} onOpen={open} />
          <TimesheetFileButton membershipId={membershipId} period={period} />
        </Stack>
      )}
    </QueryView>
  );
}
