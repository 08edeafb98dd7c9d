import { canChooseServer } from '@/data/session';
import { useTranslation } from '@/i18n';
import { Button, Face, ListRow } from '@/ui';

/** Shows where a password will go. In a browser the address bar does that. */
export function ServerLine({ server, onChange }: { server: string | null; onChange?: () => void }) {
  const { t } = useTranslation('auth');
  if (!canChooseServer || !server) return null;
  const encrypted = server.startsWith('https:');
  return (
    <Face rows>
      <ListRow
        icon={encrypted ? 'lock' : 'unlock'}
        tone={encrypted ? undefined : 'caution'}
        title={new URL(server).host}
        subtitle={t(encrypted ? 'server.name' : 'server.unencrypted')}
        trailing={onChange && <Button variant="quiet" label={t('server.change')} onPress={onChange} />}
      />
    </Face>
  );
}
