import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { Badge } from '@/ui';

const LOOKS = {
  pending: { tone: 'caution', icon: 'clock' },
  synced: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'error' },
} as const;

export function DeliveryBadge({ state }: { state: keyof typeof LOOKS }) {
  const { t } = useTranslation('sync');
  // With no server, "Synced" would promise a copy that does not exist.
  const word = useIsOnDevice() && state === 'synced' ? 'saved' : state;
  return <Badge label={t(`state.${word}`)} {...LOOKS[state]} />;
}
