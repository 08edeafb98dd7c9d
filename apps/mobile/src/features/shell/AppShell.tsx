import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUnreadAlertCount } from '@/data/alerts';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useInboxCount } from '@/data/review';
import { EndOfAccess } from '@/features/auditor/EndOfAccess';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { useFormat, useTranslation } from '@/i18n';
import { keepWholeApp } from '@/platform/offline-app';
import { NavShell, useIsWide } from '@/ui';
import { AccountNotice } from './AccountNotice';
import { DeadEnd } from './DeadEnd';
import { Pages } from './Pages';
import { AUDITOR_PLACES, isAmong, isOpenTo, ON_DEVICE_PLACES, type Place, type PlaceKey, places } from './places';

const byTab = (a: Place, b: Place) => (a.tab ?? places.length) - (b.tab ?? places.length);

export function AppShell() {
  const { t } = useTranslation(['nav', 'local', 'auditor']);
  const { companyRole, companyName, branchName, auditor } = useWorkspace();
  const format = useFormat();
  const onDevice = useIsOnDevice();
  const needsWholeApp = onDevice || companyRole !== 'employee';
  useEffect(() => {
    if (needsWholeApp) keepWholeApp();
  }, [needsWholeApp]);
  const badges: Partial<Record<PlaceKey, number>> = { alerts: useUnreadAlertCount(), inbox: useInboxCount() };
  const isOpen = (place: Place) => (onDevice ? ON_DEVICE_PLACES.includes(place.key) : isOpenTo(companyRole, place));
  const open = places.filter(isOpen);
  const membersItems = (useIsWide() ? open : open.sort(byTab)).map((place) => ({
    ...place,
    label: t(`place.${place.key}`),
    group: onDevice || companyRole === 'employee' ? undefined : t(`group.${place.group}`),
    badge: badges[place.key],
  }));
  const items = auditor ? AUDITOR_PLACES.map((place) => ({ ...place, label: t(`place.${place.key}`) })) : membersItems;
  const detail = auditor ? t('auditor:until', { date: format.date(auditor.lastDate, 'withYear') }) : branchName;
  const workspace = onDevice
    ? { name: companyName, detail: t('local:title') }
    : { name: companyName, detail, onPress: () => router.push('/workspaces') };
  const pathname = usePathname();
  const closed = isAmong([...places, ...AUDITOR_PLACES], pathname) && !isAmong(items, pathname);
  return (
    <NavShell items={items} workspace={workspace}>
      <SyncNotices />
      {auditor && <EndOfAccess endsAt={auditor.endsAt} />}
      <AccountNotice>{closed ? <DeadEnd reason={onDevice ? 'needsServer' : 'notForRole'} /> : <Pages />}</AccountNotice>
    </NavShell>
  );
}
