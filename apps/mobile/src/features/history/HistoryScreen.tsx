import type { LocalDate } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { refreshHistory } from '@/data/history';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { Button, IconButton, MasterDetail, Row, Screen, Text, useIsSplit } from '@/ui';
import { RecordView } from '../record/RecordView';
import { HistoryView } from './HistoryView';

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common']);
  const { membershipId, branchName } = useWorkspace();
  const split = useIsSplit();
  const [date, setDate] = useState<LocalDate | null>(null);
  const close = () => setDate(null);
  const timesheet = !useIsOnDevice() && (
    <Button icon="file" label={t('timesheet')} onPress={() => router.push(`/timesheet/${membershipId}`)} />
  );

  if (!split) {
    return (
      <Screen title={t('title')} subtitle={branchName} actions={timesheet} onRefresh={refreshHistory}>
        <HistoryView membershipId={membershipId} />
      </Screen>
    );
  }

  const list = (
    <ScrollView>
      <HistoryView membershipId={membershipId} activeDate={date} onOpenDay={setDate} />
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
