import type { LocalDate } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { refreshHistory } from '@/data/history';
import { useMe, useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { Button, MasterDetail, Screen, Select, useIsSplit } from '@/ui';
import { OwnTrailLink } from '../audit/OwnTrailLink';
import { ReceiptAlarm } from '../receipts/ReceiptAlarm';
import { ReceiptsLink } from '../receipts/ReceiptsLink';
import { HistoryView } from './HistoryView';
import { RecordPane } from './RecordPane';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const active = useWorkspace();
  const former = useMe().data?.formerWorkspaces?.filter(({ companyId }) => companyId === active.companyId) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const { membershipId, branchName } = former.find((workspace) => workspace.membershipId === chosenId) ?? active;
  const split = useIsSplit();
  const [date, setDate] = useState<LocalDate | null>(null);
  const close = () => setDate(null);
  const onServer = !useIsOnDevice();
  const timesheet = onServer && (
    <Button icon="file" label={t('timesheet')} onPress={() => router.push(`/timesheet/${membershipId}`)} />
  );

  // A branch that the user has left is not among their workspaces, so this is the only way to its days.
  const branchPicker = former.length > 0 && (
    <Select
      label={t('branch')}
      options={[active, ...former].map((workspace) => ({
        value: workspace.membershipId,
        label: workspace === active ? workspace.branchName : t('formerBranch', { name: workspace.branchName }),
      }))}
      value={membershipId}
      onChange={(id: string) => {
        setChosenId(id);
        close();
      }}
    />
  );

  const list = (
    <>
      <ReceiptAlarm />
      {branchPicker}
      <HistoryView membershipId={membershipId} {...(split && { activeDate: date, onOpenDay: setDate })} />
      <ReceiptsLink />
      {onServer && <OwnTrailLink />}
    </>
  );
  return (
    <Screen title={t('title')} subtitle={branchName} actions={timesheet} scroll={!split} onRefresh={refreshHistory}>
      {split ? (
        <MasterDetail
          master={<ScrollView contentContainerStyle={{ gap: 16 }}>{list}</ScrollView>}
          detail={date && <RecordPane membershipId={membershipId} date={date} onClose={close} />}
          detailWidth="40%"
          onClose={close}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
