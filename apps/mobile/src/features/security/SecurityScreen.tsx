import { useSecurity } from '@/data/security';
import { useTranslation } from '@/i18n';
import { QueryView, Screen } from '@/ui';
import { DevicesSection } from './DevicesSection';
import { SsoSection } from './SsoSection';
import { TwoStepSection } from './TwoStepSection';

export function SecurityScreen() {
  const { t } = useTranslation('security');
  const security = useSecurity();
  return (
    <Screen title={t('title')} back="/settings" width="medium" onRefresh={security.refetch}>
      <QueryView query={security}>
        {({ hasPassword, twoStep, sso, devices }) => (
          <>
            <TwoStepSection twoStep={twoStep} hasPassword={hasPassword} />
            {sso && <SsoSection sso={sso} hasPassword={hasPassword} />}
            <DevicesSection devices={devices} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
