import { alertPath } from '@timekeeping/contract';
import { router } from 'expo-router';
import { type Alert, useAlerts, useMarkAlertRead, useMarkAllAlertsRead } from '@/data/alerts';
import { useWorkspace } from '@/data/me';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { Banner, Button, EmptyState, QueryView, Screen, useIsWide } from '@/ui';
import { AlertList } from './AlertList';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const list = useAlerts();
  const markRead = useMarkAlertRead();
  const markAll = useMarkAllAlertsRead();
  const alerts = list.data?.pages.flatMap((page) => page.alerts) ?? [];
  const [newest] = alerts;

  // A record is read by its membership, so one of another workspace opens without changing where punches go.
  function open(alert: Alert) {
    if (!alert.read) markRead.mutate(alert.id);
    router.push(alertPath(alert));
  }

  const markAllButton = newest && alerts.some(({ read }) => !read) && (
    <Button
      variant="quiet"
      label={t('markAllRead')}
      busy={markAll.isPending}
      onPress={() => markAll.mutate(newest.id)}
    />
  );

  return (
    <Screen title={t('title')} actions={markAllButton} scroll={!useIsWide()} onRefresh={list.refetch}>
      {markAll.error && <Banner kind="error" message={errorMessage(markAll.error)} />}
      <QueryView query={list}>
        {() => (
          <>
            {(list.isError || list.isPaused) && (
              <Banner
                kind="caution"
                icon="offline"
                message={t('stale', { time: format.dateTime(list.dataUpdatedAt, timeZone) })}
              />
            )}
            {newest ? (
              <AlertList alerts={alerts} onOpen={open} />
            ) : (
              <EmptyState icon="alerts" title={t('empty.title')} message={t('empty.message')} />
            )}
            {list.hasNextPage && (
              <Button label={t('older')} busy={list.isFetchingNextPage} onPress={() => list.fetchNextPage()} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
