import { Platform } from 'react-native';
import { useTranslation } from '@/i18n';
import { Banner } from '@/ui';

export function OnlyHereNotice() {
  const { t } = useTranslation('local');
  return (
    <Banner
      icon="device"
      title={t('onlyHere.title')}
      message={t(Platform.OS === 'web' ? 'onlyHere.browser' : 'onlyHere.phone')}
    />
  );
}
