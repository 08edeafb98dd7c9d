import type { Warning } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { Icon, Row, Stack, Text } from '@/ui';
import { useWarningWords } from './useWarningWords';

/** Each warning by name, with its figure and its limit. */
export function WarningLines({ warnings = [] }: { warnings: readonly Warning[] | undefined }) {
  const { t } = useTranslation();
  const words = useWarningWords();
  return warnings.map((warning) => (
    <Row key={words(warning)} align="flex-start">
      <Stack style={{ paddingTop: 2 }}>
        <Icon name="warning" size={16} tone="caution" />
      </Stack>
      <Stack grow gap={0}>
        <Text variant="small" strong tone="caution">
          {t(`finding.${warning.kind}`)}
        </Text>
        <Text variant="small">{words(warning)}</Text>
      </Stack>
    </Row>
  ));
}
