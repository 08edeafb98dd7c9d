import type { Export } from '@/data/exports';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Button, DataTable, EmptyState, Row, Stack, Text } from '@/ui';
import { ExportStatus, SaveButton, useCoverage } from './parts';

export function RecentExports({ files, onOpen }: { files: readonly Export[]; onOpen: (id: string) => void }) {
  const { t } = useTranslation(['export', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const coverageOf = useCoverage();
  const period = ({ from, to }: Export) => format.dateRange(from, to);
  const made = ({ createdAt }: Export) => format.dateTime(Date.parse(createdAt), timeZone);
  const status = (file: Export) => (
    <Row wrap gap={4}>
      <ExportStatus file={file} />
      {file.unresolvedDayCount ? (
        <Badge tone="caution" label={t('unresolvedCount', { count: file.unresolvedDayCount })} />
      ) : null}
    </Row>
  );
  const kind = (file: Export) => t(`format.${file.format}.name`);
  // A file with notices is reached through them, so that nobody uploads it unwarned.
  const action = (file: Export) =>
    file.notices.length > 0 ? (
      <Button variant="quiet" icon="warning" label={t('recent.details')} onPress={() => onOpen(file.id)} />
    ) : (
      <SaveButton file={file} />
    );
  return (
    <DataTable
      label={t('recent.title')}
      rows={files}
      keyOf={({ id }) => id}
      columns={[
        { title: t('period.label'), render: period, flex: 1.6 },
        { title: t('format.label'), render: kind, flex: 1.2 },
        { title: t('recent.covers'), render: coverageOf, flex: 1.2 },
        { title: t('recent.made'), render: made, width: 130, optional: true },
        {
          title: t('days'),
          render: ({ dayCount }) => dayCount ?? '',
          width: 110,
          mono: true,
          align: 'right',
          optional: true,
        },
        { title: t('common:word.status'), render: status, width: 190 },
        { title: t('recent.file'), render: action, width: 130, align: 'right' },
      ]}
      renderRow={(file) => (
        <Row grow>
          <Stack grow gap={4}>
            <Text strong>{period(file)}</Text>
            <Text variant="small" tone="muted">{`${kind(file)} · ${coverageOf(file)}\n${made(file)}`}</Text>
            {status(file)}
          </Stack>
          {action(file)}
        </Row>
      )}
      empty={<EmptyState icon="file" title={t('recent.none')} message={t('recent.noneAdvice')} />}
    />
  );
}
