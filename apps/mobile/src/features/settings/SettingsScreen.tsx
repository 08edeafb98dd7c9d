import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useIsOperator } from '@/data/operator';
import { DeviceSection } from '@/features/local/DeviceSection';
import { NotificationsSection } from '@/features/notifications/NotificationsSection';
import { YourDataSection } from '@/features/privacy/YourDataSection';
import { ServerLink } from '@/features/server/ServerLink';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { LanguageSection } from './LanguageSection';
import { WorkspaceSection } from './WorkspaceSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { auditor } = useWorkspace();
  return (
    <Screen title={t('title')} width="medium">
      {useIsOnDevice() ? (
        <DeviceSection />
      ) : (
        <>
          <WorkspaceSection />
          <AccountSection />
          {!auditor && <NotificationsSection />}
          <YourDataSection />
        </>
      )}
      <LanguageSection />
      {useIsOperator() && <ServerLink />}
      <AboutSection />
    </Screen>
  );
}
