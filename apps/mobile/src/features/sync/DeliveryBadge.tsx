import { useTranslation } from '@/i18n';
import { Badge } from '@/ui';

const LOOKS = {
  pending: { tone: 'caution', icon: 'clock' },
  synced: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'error' },
} as const;

export function DeliveryBadge({ state }: { state: keyof typeof LOOKS }) {
  const { t } = useTranslation('sync');
  return <Badge label={t(`state.${state}`)} {...LOOKS[state]} />;
}
