import { useTranslation } from '@/i18n';
import type { Problem } from '@/receipts/report';
import { Badge, DataTable, Stack, Text } from '@/ui';
import { useProblemWords } from './useProblemWords';

export function ProblemList({ problems }: { problems: Problem[] }) {
  const { t } = useTranslation('receipts');
  const wordsOf = useProblemWords();
  const badge = ({ kind }: Problem) => <Badge tone="error" label={t(`kind.${kind}`)} />;
  return (
    <DataTable
      label={t('problems.title')}
      rows={problems}
      keyOf={({ punchId }) => punchId}
      columns={[
        { title: t('problems.kind'), render: badge, width: 150 },
        { title: t('problems.receipt'), render: (problem) => <Text strong>{wordsOf(problem).receipt}</Text>, flex: 1 },
        { title: t('problems.server'), render: (problem) => <Text>{wordsOf(problem).server}</Text>, flex: 1 },
      ]}
      renderRow={(problem) => (
        <Stack grow gap={8}>
          {badge(problem)}
          {(['receipt', 'server'] as const).map((side) => (
            <Stack key={side} gap={0}>
              <Text variant="label">{t(`problems.${side}`)}</Text>
              <Text strong={side === 'receipt'}>{wordsOf(problem)[side]}</Text>
            </Stack>
          ))}
        </Stack>
      )}
    />
  );
}
