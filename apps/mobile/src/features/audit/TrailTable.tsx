import { localDate } from '@timekeeping/rules';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TrailEntry } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Avatar, Badge, type Column, DataTable, Icon, Row, Stack, size, Text, Touchable } from '@/ui';
import { useEntryWords } from './useEntryWords';

function placeOf({ action, membershipId, from, to }: TrailEntry): Href | null {
  if (!membershipId || !from) return null;
  if (action.startsWith('timesheet.')) return `/timesheet/${membershipId}?from=${from}&to=${to}`;
  return `/record/${membershipId}/${from}`;
}

export function TrailTable({ entries, empty }: { entries: TrailEntry[]; empty: ReactNode }) {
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
      <Touchable
        aria-label={t('open', { days: daysOf(entry), name: entry.person?.name })}
        onPress={() => router.push(place)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 2,
          minHeight: size.target,
          maxWidth: '100%',
          marginVertical: -6,
        }}
      >
        <Text variant="small" strong tone="action">
          {daysOf(entry)}
        </Text>
        <Icon name="chevronRight" size={14} tone="action" />
      </Touchable>
    );
  };

  const columns: Column<TrailEntry>[] = [
    { title: t('column.when'), width: 104, render: (entry) => when(entry).join('\n') },
    {
      title: t('column.what'),
      flex: 2.4,
      render: (entry) => (
        <Row gap={12}>
          {entry.actor ? (
            <Avatar name={entry.actor.name} size={28} />
          ) : (
            <Stack align="center" style={{ width: 28 }}>
              <Icon name="server" tone="muted" />
            </Stack>
          )}
          <Stack grow gap={2}>
            {sentence(entry)}
            {remarks(entry)}
          </Stack>
        </Row>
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
