import type { LocalDate } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { refreshHistory } from '@/data/history';
import { useMe, useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { Button, IconButton, MasterDetail, Row, Screen, Select, Stack, Text, useIsSplit } from '@/ui';
import { OwnTrailLink } from '../audit/OwnTrailLink';
import { ReceiptAlarm } from '../receipts/ReceiptAlarm';
import { ReceiptsLink } from '../receipts/ReceiptsLink';
import { RecordView } from '../record/RecordView';
import { HistoryView } from './HistoryView';

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common']);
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

  if (!split) {
    return (
      <Screen title={t('title')} subtitle={branchName} actions={timesheet} onRefresh={refreshHistory}>
        <ReceiptAlarm />
        {branchPicker}
        <HistoryView membershipId={membershipId} />
        <ReceiptsLink />
        {onServer && <OwnTrailLink />}
      </Screen>
    );
  }

  const list = (
    <ScrollView>
      <Stack gap={16}>
        <ReceiptAlarm />
        {branchPicker}
        <HistoryView membershipId={membershipId} activeDate={date} onOpenDay={setDate} />
        <ReceiptsLink />
        {onServer && <OwnTrailLink />}
      </Stack>
    </ScrollView>
  );
  const record = date && (
    <>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {t('record')}
        </Text>
        <IconButton icon="close" label={t('common:action.close')} onPress={close} />
      </Row>
      <RecordView membershipId={membershipId} date={date} />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={branchName} actions={timesheet} scroll={false}>
      <MasterDetail master={list} detail={record} detailWidth="40%" onClose={close} />
    </Screen>
  );
}
