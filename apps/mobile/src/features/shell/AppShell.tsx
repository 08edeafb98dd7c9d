import { router, usePathname } from 'expo-router';
import { useUnreadAlertCount } from '@/data/alerts';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useInboxCount } from '@/data/review';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { useTranslation } from '@/i18n';
import { NavShell, useIsWide } from '@/ui';
import { AccountNotice } from './AccountNotice';
import { DeadEnd } from './DeadEnd';
import { Pages } from './Pages';
import { isOpenTo, ON_DEVICE_PLACES, type Place, type PlaceKey, placeAt, places } from './places';

const byTab = (a: Place, b: Place) => (a.tab ?? places.length) - (b.tab ?? places.length);

export function AppShell() {
  const { t } = useTranslation(['nav', 'local']);
  const { companyRole, companyName, branchName } = useWorkspace();
  const onDevice = useIsOnDevice();
  const badges: Partial<Record<PlaceKey, number>> = { alerts: useUnreadAlertCount(), inbox: useInboxCount() };
  const isOpen = (place: Place) => (onDevice ? ON_DEVICE_PLACES.includes(place.key) : isOpenTo(companyRole, place));
  const open = places.filter(isOpen);
  const items = (useIsWide() ? open : open.sort(byTab)).map((place) => ({
    ...place,
    label: t(`place.${place.key}`),
    group: onDevice || companyRole === 'employee' ? undefined : t(`group.${place.group}`),
    badge: badges[place.key],
  }));
  const workspace = onDevice
    ? { name: companyName, detail: t('local:title') }
    : { name: companyName, detail: branchName, onPress: () => router.push('/workspaces') };
  const here = placeAt(usePathname());
  return (
    <NavShell items={items} workspace={workspace}>
      <SyncNotices />
      <AccountNotice>
        {here && !isOpen(here) ? <DeadEnd reason={onDevice ? 'needsServer' : 'notForRole'} /> : <Pages />}
      </AccountNotice>
    </NavShell>
  );
}
