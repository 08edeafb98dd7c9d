import { refreshRecords } from '@/data/record';
import { actionsOf, type ReviewItem } from '@/data/review';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Button, type Column, DataTable, EmptyState, Row, Stack, Text, useIsWide } from '@/ui';
import { ActionButton } from './ActionButton';
import { Evidence, KindBadge, useKindName } from './Evidence';
import type { Reviewer } from './useReviewer';

interface InboxTableProps {
  items: ReviewItem[];
  reviewer: Reviewer;
  openKey: string | undefined;
  onOpen: (item: ReviewItem) => void;
  selected: string[];
  onSelect: (keys: string[]) => void;
}

export function InboxTable({ items, reviewer, openKey, onOpen, selected, onSelect }: InboxTableProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const format = useFormat();
  const kindName = useKindName();
  const wide = useIsWide();
  const thisYear = String(new Date().getFullYear());
  const dateOf = ({ date }: ReviewItem) => format.date(date, date.startsWith(thisYear) ? 'medium' : 'withYear');

  function likeliest(item: ReviewItem) {
    const [type] = actionsOf(item);
    return type && <ActionButton type={type} item={item} reviewer={reviewer} />;
  }
  const open = (item: ReviewItem) => <Button variant="quiet" label={t('open')} onPress={() => onOpen(item)} />;
  const when = (item: ReviewItem) => (
    <Text variant="small" tone="muted">
      {dateOf(item)}
    </Text>
  );

  const columns: Column<ReviewItem>[] = [
    {
      title: t('column.who'),
      flex: 1.1,
      render: (item) => (
        <>
          <Text variant="small" strong>
            {item.name}
          </Text>
          {when(item)}
        </>
      ),
    },
    // Beside an open record there is no room for the kind to have a column.
    ...(openKey
      ? []
      : [{ title: t('column.kind'), flex: 1.1, render: ({ kind }: ReviewItem) => <KindBadge kind={kind} /> }]),
    {
      title: t('column.evidence'),
      flex: 2.4,
      render: (item) => (
        <Stack gap={4}>
          {openKey && <KindBadge kind={item.kind} />}
          <Evidence item={item} brief />
        </Stack>
      ),
    },
    { title: t('column.action'), width: 112, optional: true, render: (item) => likeliest(item) ?? open(item) },
  ];

  return (
    <DataTable
      fill
      label={t('title')}
      rows={items}
      keyOf={({ key }) => key}
      columns={columns}
      activeKey={openKey}
      // A row that can be pressed may hold no buttons, and on a phone the buttons matter more.
      onRowPress={wide ? onOpen : undefined}
      onRefresh={refreshRecords}
      selection={{
        keys: selected,
        onChange: onSelect,
        nameOf: (item) => [item.name, dateOf(item), kindName(item.kind)].join(', '),
      }}
      empty={<EmptyState icon="success" tone="success" title={t('empty.title')} message={t('empty.message')} />}
      renderRow={(item) => (
        <>
          <Row wrap justify="space-between">
            <Text strong>{item.name}</Text>
            {when(item)}
          </Row>
          <KindBadge kind={item.kind} />
          <Evidence item={item} brief />
          {!wide && (
            <Actions>
              {open(item)}
              {likeliest(item)}
            </Actions>
          )}
        </>
      )}
    />
  );
}
