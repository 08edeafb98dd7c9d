import { addDays, isLocalDate } from '@timekeeping/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { type DayKey, refreshRecords, useOwnWorkspace, useRecord } from '@/data/record';
import { DeadEnd } from '@/features/shell/DeadEnd';
import { useTranslation } from '@/i18n';
import { IconButton, Screen } from '@/ui';
import { RecordView } from './RecordView';

export function RecordScreen() {
  const { membershipId, date } = useLocalSearchParams<{ membershipId: string; date: string }>();
  return isLocalDate(date) ? <Day membershipId={membershipId} date={date} /> : <DeadEnd reason="notFound" />;
}

function Day(key: DayKey) {
  const { t } = useTranslation('record');
  const own = useOwnWorkspace(key.membershipId);
  const others = useWorkspace().auditor ? '/team' : '/inbox';
  const name = useRecord(key).data?.member.name;
  const turn = (days: number) => router.setParams({ date: addDays(key.date, days) });
  return (
    <Screen
      title={own ? t('ownTitle') : (name ?? t('title'))}
      back={own ? '/history' : others}
      onRefresh={refreshRecords}
      actions={
        <>
          <IconButton outlined icon="chevronLeft" label={t('previousDay')} onPress={() => turn(-1)} />
          <IconButton outlined icon="chevronRight" label={t('nextDay')} onPress={() => turn(1)} />
        </>
      }
    >
      <RecordView {...key} />
    </Screen>
  );
}
