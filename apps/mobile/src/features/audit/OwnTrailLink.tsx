import { router } from 'expo-router';
import { useTranslation } from '@/i18n';
import { Face, ListRow } from '@/ui';

export function OwnTrailLink() {
  const { t } = useTranslation('audit');
  return (
    <Face rows>
      <ListRow
        icon="shield"
        title={t('own.title')}
        subtitle={t('own.subtitle')}
        onPress={() => router.push('/changes')}
      />
    </Face>
  );
}
