import type { Warning } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { Text } from '@/ui';

/** In a cell of the schedule, where only the names fit. The shift's dialog has the figures. */
export function PlannedWarnings({ warnings }: { warnings: readonly Warning[] }) {
  const { t } = useTranslation();
  return [...new Set(warnings.map(({ kind }) => kind))].map((kind) => (
    <Text key={kind} variant="caption" strong tone="caution">
      {t(`finding.${kind}`)}
    </Text>
  ));
}
