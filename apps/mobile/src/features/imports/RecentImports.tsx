import type { Import } from '@/data/imports';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, DataTable, EmptyState, Row, Stack, Text } from '@/ui';

export function RecentImports({ jobs, onOpen }: { jobs: Import[]; onOpen: (id: string) => void }) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const sent = ({ createdAt }: Import) => format.dateTime(Date.parse(createdAt), timeZone);
  const rows = ({ kind, newCount }: Import) => t(`count.${kind}`, { count: newCount, number: format.number(newCount) });
  const state = ({ status }: Import) => (
    <Row>
      <Badge label={t(`status.${status}`)} tone={status === 'failed' ? 'error' : 'muted'} />
    </Row>
  );
  return (
    <DataTable
      label={t('recent.title')}
      rows={jobs}
      keyOf={({ id }) => id}
      columns={[
        { title: t('recent.file'), render: ({ fileName }) => fileName, flex: 2 },
        { title: t('recent.rows'), render: rows },
        { title: t('recent.sent'), render: sent },
        { title: t('common:word.status'), render: state },
      ]}
      renderRow={(job) => (
        <Row grow>
          <Stack grow gap={0}>
            <Text strong>{job.fileName}</Text>
            <Text variant="small" tone="muted">{`${rows(job)} · ${sent(job)}`}</Text>
          </Stack>
          {state(job)}
        </Row>
      )}
      onRowPress={({ id }) => onOpen(id)}
      empty={<EmptyState icon="upload" title={t('recent.none')} message={t('recent.noneAdvice')} />}
    />
  );
}
