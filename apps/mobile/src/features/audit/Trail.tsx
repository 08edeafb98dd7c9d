import { router } from 'expo-router';
import type { useTrail } from '@/data/audit';
import { errorMessage, useTranslation } from '@/i18n';
import { Banner, Button, EmptyState, QueryView } from '@/ui';
import { TrailTable } from './TrailTable';

const NO_FILTERS = { from: undefined, to: undefined, kind: undefined, actorId: undefined, personId: undefined };

export function Trail({ query, filtered }: { query: ReturnType<typeof useTrail>; filtered: boolean }) {
  const { t } = useTranslation('audit');
  const clear = <Button label={t('noMatch.clear')} onPress={() => router.setParams(NO_FILTERS)} />;
  const empty = filtered ? (
    <EmptyState icon="filter" title={t('noMatch.title')} message={t('noMatch.message')} action={clear} />
  ) : (
    <EmptyState icon="shield" title={t('empty.title')} message={t('empty.message')} />
  );
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <>
          {query.fetchStatus === 'paused' && <Banner kind="caution" icon="offline" message={t('offline')} />}
          <TrailTable entries={pages.flatMap(({ entries }) => entries)} empty={!query.hasNextPage && empty} />
          {query.error && <Banner kind="error" message={errorMessage(query.error)} />}
          {query.hasNextPage && (
            <Button label={t('older')} busy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
          )}
        </>
      )}
    </QueryView>
  );
}
