import { useState } from 'react';
import { useExports } from '@/data/exports';
import { useTranslation } from '@/i18n';
import { Columns, QueryView, Screen, Section, Stack } from '@/ui';
import { ExportForm } from './ExportForm';
import { ExportResult } from './ExportResult';
import { RecentExports } from './RecentExports';

export function ExportScreen() {
  const { t } = useTranslation('export');
  const list = useExports();
  const [queuedId, setQueuedId] = useState<string>();
  const queued = list.data?.exports.find(({ id }) => id === queuedId);
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={list.refetch}>
      <Columns minWidth={400} gap={16}>
        <ExportForm onQueued={setQueuedId} />
        {queued && (
          <Stack>
            <ExportResult file={queued} />
          </Stack>
        )}
      </Columns>
      <Section title={t('recent.title')} description={t('recent.kept')}>
        <QueryView query={list}>{({ exports }) => <RecentExports files={exports} />}</QueryView>
      </Section>
    </Screen>
  );
}
