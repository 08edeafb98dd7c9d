import { useLocalSearchParams } from 'expo-router';
import { type PayPeriods, usePayPeriods, useTimesheet } from '@/data/periods';
import { refreshRecords, useOwnWorkspace } from '@/data/record';
import { useTranslation } from '@/i18n';
import { QueryView, Row, Screen } from '@/ui';
import { PeriodChoice, useChosenPeriod } from './PeriodChoice';
import { PeriodState } from './PeriodState';
import { TimesheetView } from './TimesheetView';

/** One member's timesheet as a page: the worker's own, or on a phone anyone's. */
export function TimesheetScreen() {
  const { t } = useTranslation('timesheets');
  const payPeriods = usePayPeriods();
  if (payPeriods.data) return <Page payPeriods={payPeriods.data} />;
  return (
    <Screen title={t('one')} back="/history">
      <QueryView query={payPeriods}>{() => null}</QueryView>
    </Screen>
  );
}

function Page({ payPeriods }: { payPeriods: PayPeriods }) {
  const { t } = useTranslation('timesheets');
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const period = useChosenPeriod(payPeriods);
  const own = useOwnWorkspace(membershipId);
  const sheet = useTimesheet(membershipId, period).data;
  return (
    <Screen
      title={own ? t('own') : (sheet?.name ?? t('one'))}
      subtitle={own?.branchName ?? sheet?.branchName}
      back={own ? '/history' : '/timesheets'}
      onRefresh={refreshRecords}
    >
      <Row wrap gap={12} justify="space-between">
        <PeriodChoice payPeriods={payPeriods} period={period} />
        <PeriodState period={period} locks={payPeriods.locks} />
      </Row>
      <TimesheetView membershipId={membershipId} period={period} />
    </Screen>
  );
}
