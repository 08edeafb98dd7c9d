import { ERP_LOG_KEPT_DAYS } from '@timekeeping/contract';
import { useState } from 'react';
import { type ErpConnection, replayErp, useErpLog } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Banner, Button, Chips, EmptyState, QueryView, Section, toast, useAttempt } from '@/ui';
import { LogTable } from './LogTable';

const FILTERS = ['error', 'retrying', 'pending', 'sent'] as const;

export function ErpLog({ counts }: Pick<ErpConnection, 'counts'>) {
  const { t } = useTranslation(['erp', 'common']);
  const { companyId } = useWorkspace();
  const [filter, setFilter] = useState<(typeof FILTERS)[number] | 'all'>('all');
  const log = useErpLog(filter === 'all' ? undefined : filter);
  const attempt = useAttempt();
  const replay = (id?: string) =>
    attempt.run(async () => toast.success(t('log.replayed', await replayErp({ companyId, id }))));
  const nothing = filter === 'all' ? 'empty' : 'noMatch';

  return (
    <Section
      title={t('log.title')}
      description={t('log.kept', { count: ERP_LOG_KEPT_DAYS })}
      action={
        counts.error + counts.retrying > 0 && (
          <Button icon="sync" label={t('log.replayAll')} busy={attempt.busy} onPress={() => replay()} />
        )
      }
    >
      {attempt.failure && <Banner kind="error" message={attempt.failure} />}
      <Chips
        label={t('log.filter')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: t('common:word.all') },
          ...FILTERS.map((value) => ({ value, label: t(`state.${value}`) })),
        ]}
      />
      <QueryView query={log}>
        {(entries) => (
          <LogTable
            entries={entries}
            onReplay={replay}
            empty={<EmptyState icon="sync" title={t(`log.${nothing}`)} message={t(`log.${nothing}Advice`)} />}
          />
        )}
      </QueryView>
      {log.hasNextPage && (
        <Button variant="quiet" label={t('log.more')} busy={log.isFetchingNextPage} onPress={log.fetchNextPage} />
      )}
    </Section>
  );
}
