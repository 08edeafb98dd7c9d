import { useWorkspace } from '@/data/me';
import { useComingShifts } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { useOnline } from '@/platform/signals';
import { Banner, QueryView, Screen, Stack, useIsSplit } from '@/ui';
import { CalendarLink } from './CalendarLink';
import { ComingShifts } from './ComingShifts';

export function ShiftsScreen() {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const split = useIsSplit();
  const { timeZone } = useWorkspace();
  const coming = useComingShifts();
  const isStale = !useOnline() || coming.isError;
  return (
    <Screen title={t('mine.title')} onRefresh={coming.refetch}>
      {isStale && coming.data && (
        <Banner
          kind="caution"
          icon="offline"
          message={t('mine.saved', { time: format.dateTime(coming.dataUpdatedAt, timeZone) })}
        />
      )}
      <Stack gap={24} style={split && { flexDirection: 'row', alignItems: 'flex-start' }}>
        <Stack grow={split}>
          <QueryView query={coming}>{({ shifts }) => <ComingShifts shifts={shifts} />}</QueryView>
        </Stack>
        <Stack style={split && { width: 340 }}>
          <CalendarLink />
        </Stack>
      </Stack>
    </Screen>
  );
}
