import type { DeletionOutcome } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { Badge, type Tone } from '@/ui';

const TONES: Record<DeletionOutcome['status'], Tone> = {
  open: 'caution',
  withdrawn: 'muted',
  refused: 'error',
  erasing: 'action',
  done: 'success',
};

export function StatusBadge({ status }: Pick<DeletionOutcome, 'status'>) {
  const { t } = useTranslation('privacy');
  return <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
}
