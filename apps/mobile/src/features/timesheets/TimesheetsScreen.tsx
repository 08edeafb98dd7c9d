import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWorkspace } from '@/data/me';
import { type PayPeriods, type Timesheet, usePayPeriods, useTimesheets } from '@/data/periods';
import { refreshRecords } from '@/data/record';
import { useTranslation } from '@/i18n';
import { Banner, MasterDetail, QueryView, Row, Screen, useIsSplit } from '@/ui';
import { PAID_FIGURES } from '../explain/figures';
import { ApprovalBar } from './ApprovalBar';
import { PeriodActions } from './PeriodActions';
import { PeriodChoice, useChosenPeriod } from './PeriodChoice';
import { PeriodReadout } from './PeriodReadout';
import { TimesheetPane } from './TimesheetPane';
import { TimesheetTable } from './TimesheetTable';
import { useSheetFilter } from './useSheetFilter';

const NOBODY: Timesheet[] = [];

export function TimesheetsScreen() {
  const { t } = useTranslation('timesheets');
  const payPeriods = usePayPeriods();
  if (payPeriods.data) return <Close payPeriods={payPeriods.data} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={payPeriods}>{() => null}</QueryView>
    </Screen>
  );
}

function Close({ payPeriods }: { payPeriods: PayPeriods }) {
  const { t } = useTranslation('timesheets');
  const { auditor } = useWorkspace();
  const split = useIsSplit();
  const period = useChosenPeriod(payPeriods);
  const { locks } = payPeriods;
  const query = useTimesheets(period);
  const sheets = query.data?.timesheets ?? NOBODY;
  const { inBranch, rows, controls } = useSheetFilter(sheets);
  const [keys, setKeys] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string>();

  const figures = useMemo(
    () =>
      ['workedMin' as const, ...PAID_FIGURES].filter(
        (figure) => figure !== 'doubleTimeMin' || sheets.some(({ totals }) => totals[figure] !== 0),
      ),
    [sheets],
  );
  // Only what is in sight is approved.
  const chosen = new Set(keys);
  const selected = rows.filter(({ membershipId }) => chosen.has(membershipId));
  const open = split ? sheets.find(({ membershipId }) => membershipId === openId) : undefined;
  const show = ({ membershipId }: Timesheet) =>
    split ? setOpenId(membershipId) : router.push(`/timesheet/${membershipId}?from=${period.from}&to=${period.to}`);

  const table = (
    <TimesheetTable
      {...{ figures, sheets: rows, fill: split, openId: open?.membershipId }}
      onOpen={show}
      selection={auditor ? undefined : { keys, onChange: setKeys }}
    />
  );
  const detail = open && (
    <TimesheetPane
      {...{ period, sheets }}
      sheet={open}
      listed={rows}
      onOpen={show}
      onClose={() => setOpenId(undefined)}
    />
  );
  const bar = selected.length > 0 && (
    <ApprovalBar
      {...{ period, selected }}
      onSelectAll={selected.length < rows.length ? () => setKeys(rows.map((row) => row.membershipId)) : undefined}
      onClear={() => setKeys([])}
    />
  );

  const actions = <PeriodActions period={period} locks={locks} sheets={query.data?.timesheets} />;
  const unresolved = sheets.reduce((sum, sheet) => sum + sheet.unresolved.length, 0);
  // The screen opens on the last period that ended, which for a new company is from before its first punch.
  const [current] = payPeriods.periods;
  const isBlank =
    unresolved === 0 &&
    sheets.every(({ totals, leaveMin, adjustments }) => totals.workedMin === 0 && leaveMin + adjustments.length === 0);

  return (
    <Screen
      title={t('title')}
      width="full"
      scroll={!split}
      footer={bar}
      onRefresh={refreshRecords}
      actions={split && actions}
    >
      <Row>
        <PeriodChoice anyRange payPeriods={payPeriods} period={period} />
      </Row>
      <QueryView query={query}>
        {() => (
          <>
            {query.failureCount > 0 && <Banner kind="caution" icon="offline" message={t('stale')} />}
            {isBlank && current && period.to < current.from && (
              <Banner
                message={t('blank.message')}
                action={{
                  label: t('blank.action'),
                  onPress: () => router.setParams({ from: current.from, to: current.to }),
                }}
              />
            )}
            {!open && <PeriodReadout {...{ period, locks, unresolved }} sheets={inBranch} onOpen={show} />}
            {!split && actions}
            {controls}
            {split ? <MasterDetail master={table} detail={detail} onClose={() => setOpenId(undefined)} /> : table}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
