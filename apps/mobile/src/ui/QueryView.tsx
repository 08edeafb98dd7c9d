import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { errorMessage, useTranslation } from '@/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** After these answers a cached copy must not be shown either. */
const NO_LONGER_YOURS = [403, 404];

/** Shows a query's data, cached data included, or else why there is none. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const withdrawn = NO_LONGER_YOURS.includes(Object(query.error).status);
  if (query.data !== undefined && !withdrawn) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return <EmptyState icon="offline" title={t('query.offlineTitle')} message={t('query.offlineMessage')} />;
  }
  if (!query.error || query.fetchStatus === 'fetching') return <Loading />;
  return (
    <EmptyState
      icon="warning"
      tone="error"
      title={t('query.errorTitle')}
      message={errorMessage(query.error)}
      action={<Button icon="sync" label={t('action.retry')} onPress={() => query.refetch()} />}
    />
  );
}
