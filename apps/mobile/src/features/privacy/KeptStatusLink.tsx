import { router } from 'expo-router';
import { keptStatusToken } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';

/** On Sign-in, where someone whose account has been erased ends up. */
export function KeptStatusLink() {
  const { t } = useTranslation('privacy');
  const token = keptStatusToken();
  return (
    token && <Button icon="shield" label={t('page.open')} onPress={() => router.push(`/deletion#token=${token}`)} />
  );
}
