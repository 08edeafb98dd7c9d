import { router } from 'expo-router';
import { useServerOverview } from '@/data/operator';
import { useTranslation } from '@/i18n';
import { Badge, Face, ListRow, Section } from '@/ui';

/** The operator's way in from Settings, which also tells of a failed backup. */
export function ServerLink() {
  const { t } = useTranslation('server');
  const failed = useServerOverview().data?.backups.some(({ failure }) => failure);
  return (
    <Section title={t('link.section')}>
      <Face rows>
        <ListRow icon="shield" title={t('title')} subtitle={t('link.summary')} onPress={() => router.push('/server')}>
          {failed && <Badge tone="error" icon="error" label={t('link.failed')} />}
        </ListRow>
      </Face>
    </Section>
  );
}
