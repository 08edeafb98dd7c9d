import { usePathname } from 'expo-router';
import { useUnreadAlertCount } from '@/data/alerts';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useOwnWorkspace } from '@/data/record';
import { useInboxCount } from '@/data/review';
import { useTranslation } from '@/i18n';
import { type NavItem, useIsWide } from '@/ui';
import { AUDITOR_PLACES, isOpenTo, ON_DEVICE_PLACES, type Place, type PlaceKey, places } from './places';

const byTab = (a: Place, b: Place) => (a.tab ?? places.length) - (b.tab ?? places.length);

/** The places that are open to the user, in the order of the sidebar or the tab bar. */
export function useNavItems(): NavItem[] {
  const { t } = useTranslation('nav');
  const { companyRole, auditor } = useWorkspace();
  const onDevice = useIsOnDevice();
  const wide = useIsWide();
  const badges: Partial<Record<PlaceKey, number>> = { alerts: useUnreadAlertCount(), inbox: useInboxCount() };
  const memberInPath = usePathname().split('/')[2];
  const isOwn = useOwnWorkspace(memberInPath ?? '') !== undefined;
  if (auditor) return AUDITOR_PLACES.map((place) => ({ ...place, label: t(`place.${place.key}`) }));

  const manages = !onDevice && companyRole !== 'employee';
  const open = places.filter((place) =>
    onDevice ? ON_DEVICE_PLACES.includes(place.key) : isOpenTo(companyRole, place),
  );
  return (wide ? open : open.sort(byTab)).map((place) => ({
    ...place,
    label: t(`place.${place.key}`),
    group: manages ? t(`group.${place.group}`) : undefined,
    badge: badges[place.key],
    // Someone else's record or timesheet belongs under the team's places, not under one's own History.
    ...(place.key === 'history' && manages && memberInPath && !isOwn && { alsoAt: [] }),
  }));
}
