import { useTranslation } from '@/i18n';
import { Logo, Screen } from '@/ui';

export default function Index() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <Logo size={96} />
    </Screen>
  );
}
