import type { Flag } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { Badge } from './Badge';
import { Row } from './layout';
import type { Tone } from './theme';

const FLAG_TONES: Partial<Record<Flag, Tone>> = {
  absent: 'error',
  missing_punch: 'error',
  mock_location: 'error',
  corrected: 'action',
};

/** A day's flags, in the same words and colours on every screen. */
export function FlagBadges({ flags }: { flags: readonly Flag[] }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <Row wrap gap={4} style={{ flexShrink: 1 }}>
      {flags.map((flag) => (
        <Badge key={flag} label={t(`flag.${flag}`)} tone={FLAG_TONES[flag] ?? 'caution'} />
      ))}
    </Row>
  );
}
