import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { Face, ListRow } from '@/ui';

export function ReceiptsLink() {
  const { t } = useTranslation('receipts');
  const { auditor } = useWorkspace();
  if (useIsOnDevice() || auditor) return null;
  return (
    <Face rows>
      <ListRow icon="shield" title={t('title')} subtitle={t('summary')} onPress={() => router.push('/receipts')} />
    </Face>
  );
}
