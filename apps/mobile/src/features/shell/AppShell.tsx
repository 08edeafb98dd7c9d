import { router, usePathname } from 'expo-router';
import { useUnreadAlertCount } from '@/data/alerts';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { NavShell, useIsWide } from '@/ui';
import { DeadEnd } from './DeadEnd';
import { Pages } from './Pages';
import { isOpenTo, type Place, type PlaceKey, placeAt, places } from './places';

const byTab = (a: Place, b: Place) => (a.tab ?? places.length) - (b.tab ?? places.length);

export function AppShell() {
  const { t } = useTranslation('nav');
  const { companyRole, companyName, branchName } = useWorkspace();
  const badges: Partial<Record<PlaceKey, number>> = { alerts: useUnreadAlertCount() };
  const open = places.filter((place) => isOpenTo(companyRole, place));
  const items = (useIsWide() ? open : open.sort(byTab)).map((place) => ({
    ...place,
    label: t(`place.${place.key}`),
    group: companyRole === 'employee' ? undefined : t(`group.${place.group}`),
    badge: badges[place.key],
  }));
  const here = placeAt(usePathname());
  return (
    <NavShell
      items={items}
      workspace={{ name: companyName, detail: branchName, onPress: () => router.push('/workspaces') }}
    >
      {here && !isOpenTo(companyRole, here) ? <DeadEnd reason="notForRole" /> : <Pages />}
    </NavShell>
  );
}
