import { useState } from 'react';
import { useExports } from '@/data/exports';
import { useTranslation } from '@/i18n';
import { Columns, Dialog, EmptyState, QueryView, Screen, Section, useIsSplit } from '@/ui';
import { useRangeParam } from '../timesheets/useRangeParam';
import { ExportForm } from './ExportForm';
import { ExportResult } from './ExportResult';
import { RecentExports } from './RecentExports';

export function ExportScreen() {
  const { t } = useTranslation('export');
  const range = useRangeParam();
  const split = useIsSplit();
  const list = useExports();
  const [queuedId, setQueuedId] = useState<string>();
  const queued = list.data?.exports.find(({ id }) => id === queuedId);
  const close = () => setQueuedId(undefined);
  const result = queued && <ExportResult file={queued} onLeave={close} />;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={list.refetch}>
      <Columns minWidth={320} gap={16}>
        <ExportForm
          key={`${range?.from} ${range?.to}`}
          range={range}
          recent={list.data?.exports ?? []}
          onQueued={setQueuedId}
        />
        {split && (result ?? <EmptyState icon="export" title={t('contents.title')} message={t('contents.message')} />)}
      </Columns>
      {/* Under the form it would be out of sight. */}
      {!split && result && (
        <Dialog title={t('result')} onClose={close}>
          {result}
        </Dialog>
      )}
      <Section title={t('recent.title')} description={t('recent.kept')}>
        <QueryView query={list}>{({ exports }) => <RecentExports files={exports} onOpen={setQueuedId} />}</QueryView>
      </Section>
    </Screen>
  );
}
