import Constants from 'expo-constants';
import { useIsOnDevice } from '@/data/on-device';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Face, ListRow, Section } from '@/ui';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { account } = useSession();
  return (
    <Section title={t('about')}>
      <Face rows>
        {!useIsOnDevice() && <ListRow icon="server" title={t('server')} subtitle={account?.server} />}
        <ListRow icon="info" title={t('version')} trailing={Constants.expoConfig?.version} />
      </Face>
    </Section>
  );
}
