import type { WarningKind } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { Badge } from '@/ui';

export function WarningBadges({ warnings }: { warnings: readonly WarningKind[] }) {
  const { t } = useTranslation();
  return warnings.map((kind) => <Badge key={kind} icon="warning" tone="caution" label={t(`finding.${kind}`)} />);
}
