import { API_PREFIX } from '@timekeeping/contract';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useApiKeys } from '@/data/security';
import { useSession } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Face, ListRow, QueryView } from '@/ui';
import { SectionScreen } from '../SectionScreen';
import { ApiKeyRow } from './ApiKeyRow';
import { NewKeyDialog } from './NewKeyDialog';

export function ApiKeysScreen() {
  const { t } = useTranslation('security');
  const list = useApiKeys();
  const docs = `${useSession().server}${API_PREFIX}/docs`;
  const [making, setMaking] = useState(false);
  return (
    <SectionScreen
      section="api-keys"
      onRefresh={list.refetch}
      actions={<Button variant="primary" icon="plus" label={t('keys.new')} onPress={() => setMaking(true)} />}
    >
      <QueryView query={list}>
        {({ keys }) => (
          <Face rows>
            {keys.length === 0 && <EmptyState icon="key" title={t('keys.none')} message={t('keys.noneAdvice')} />}
            {keys.map((apiKey) => (
              <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
            ))}
          </Face>
        )}
      </QueryView>
      <Face rows>
        <ListRow icon="external" title={t('keys.docs')} subtitle={docs} onPress={() => Linking.openURL(docs)} />
      </Face>
      {making && <NewKeyDialog onClose={() => setMaking(false)} />}
    </SectionScreen>
  );
}
