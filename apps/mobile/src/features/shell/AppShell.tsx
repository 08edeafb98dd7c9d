import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { EndOfAccess } from '@/features/auditor/EndOfAccess';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { useFormat, useTranslation } from '@/i18n';
import { keepWholeApp } from '@/platform/offline-app';
import { NavShell } from '@/ui';
import { AccountNotice } from './AccountNotice';
import { DeadEnd } from './DeadEnd';
import { Pages } from './Pages';
import { AUDITOR_PLACES, isAmong, places } from './places';
import { useNavItems } from './useNavItems';

export function AppShell() {
  const { t } = useTranslation(['local', 'auditor']);
  const { companyRole, companyName, branchName, auditor } = useWorkspace();
  const format = useFormat();
  const onDevice = useIsOnDevice();
  const needsWholeApp = onDevice || companyRole !== 'employee';
  useEffect(() => {
    if (needsWholeApp) keepWholeApp();
  }, [needsWholeApp]);
  const items = useNavItems();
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
