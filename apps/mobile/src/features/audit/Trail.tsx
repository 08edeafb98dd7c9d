import { localDate } from '@timekeeping/rules';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TrailEntry, useTrail } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { Badge, Banner, Button, type Column, DataTable, EmptyState, QueryView, Row, Stack, Text } from '@/ui';
import { useEntryWords } from './useEntryWords';

const NO_FILTERS = { from: undefined, to: undefined, kind: undefined, actorId: undefined, personId: undefined };

function placeOf({ action, membershipId, from, to }: TrailEntry): Href | null {
  if (!membershipId || !from) return null;
  if (action.startsWith('timesheet.')) return `/timesheet/${membershipId}?from=${from}&to=${to}`;
  return `/record/${membershipId}/${from}`;
}

export function Trail({ query, filtered }: { query: ReturnType<typeof useTrail>; filtered: boolean }) {
  const { t } = useTranslation(['audit', 'timesheets']);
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
          <Entries entries={pages.flatMap(({ entries }) => entries)} empty={!query.hasNextPage && empty} />
          {query.error && <Banner kind="error" message={errorMessage(query.error)} />}
          {query.hasNextPage && (
            <Button label={t('older')} busy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
          )}
        </>
      )}
    </QueryView>
  );
}

function Entries({ entries, empty }: { entries: TrailEntry[]; empty: ReactNode }) {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const { sentenceOf, differencesOf, daysOf, signed } = useEntryWords();

  function when(entry: TrailEntry) {
    const at = Date.parse(entry.at);
    return [format.date(localDate(at, timeZone), 'withYear'), format.time(at, timeZone)];
  }
  const sentence = (entry: TrailEntry) => (
    <Text variant="small" strong>
      {sentenceOf(entry)}
    </Text>
  );
  const remarks = (entry: TrailEntry) =>
    (['reason', 'comment'] as const).map((remark) =>
      entry[remark] ? (
        <Text key={remark} variant="small" tone="muted">
          {t(`remark.${remark}`, { text: entry[remark] })}
        </Text>
      ) : null,
    );
  const differences = (entry: TrailEntry) =>
    differencesOf(entry).map(({ label, before, after }, index) => (
      // biome-ignore lint/suspicious/noArrayIndexKey: these lines never move, and hold no state.
      <Text key={index} variant="small">
        <Text variant="small" tone="muted">
          {[label && t('label', { label }), before && `${before} →`].map((part) => (part ? `${part} ` : '')).join('')}
        </Text>
        {after}
      </Text>
    ));
  const effect = ({ effectMin }: TrailEntry) =>
    effectMin ? (
      <Badge label={t('effect', { time: signed(effectMin) })} tone={effectMin < 0 ? 'caution' : 'muted'} />
    ) : null;
  const days = (entry: TrailEntry) => {
    const place = placeOf(entry);
    if (!place) return entry.from ? <Text variant="small">{daysOf(entry)}</Text> : null;
    return (
      <Row style={{ marginLeft: -12, marginVertical: -6 }}>
        <Button
          variant="quiet"
          label={daysOf(entry)}
          aria-label={t('open', { days: daysOf(entry), name: entry.person?.name })}
          onPress={() => router.push(place)}
        />
      </Row>
    );
  };

  const columns: Column<TrailEntry>[] = [
    { title: t('column.when'), width: 104, render: (entry) => when(entry).join('\n') },
    {
      title: t('column.what'),
      flex: 2.4,
      render: (entry) => (
        <Stack gap={2}>
          {sentence(entry)}
          {remarks(entry)}
        </Stack>
      ),
    },
    {
      title: t('column.change'),
      flex: 1.8,
      render: (entry) => (
        <Stack gap={2}>
          {differences(entry)}
          {effect(entry)}
        </Stack>
      ),
    },
    { title: t('column.days'), width: 190, render: days },
  ];
  const narrow = (entry: TrailEntry) => (
    <>
      <Text variant="caption" tone="muted">
        {when(entry).join(' · ')}
      </Text>
      {sentence(entry)}
      {differences(entry)}
      {remarks(entry)}
      {entry.from ? (
        <Row wrap>
          {days(entry)}
          {effect(entry)}
        </Row>
      ) : null}
    </>
  );
  return (
    <DataTable
      label={t('view.trail')}
      rows={entries}
      keyOf={({ chainId, seq }) => `${chainId} ${seq}`}
      columns={columns}
      renderRow={narrow}
      empty={empty}
    />
  );
}
