import type { ReviewKind } from '@timekeeping/contract';
import { useState } from 'react';
import { type ReviewItem, useInbox, useInboxCounts } from '@/data/review';
import { openRecord } from '@/features/history/open-record';
import { LeaveInbox } from '@/features/leave/LeaveInbox';
import { RecordView } from '@/features/record/RecordView';
import { useTranslation } from '@/i18n';
import { Avatar, Banner, Button, IconButton, MasterDetail, QueryView, Row, Screen, Text, useIsSplit } from '@/ui';
import { BulkBar } from './BulkBar';
import { Failures } from './Failures';
import { InboxTable } from './InboxTable';
import { KindFilter } from './KindFilter';
import { useReviewer } from './useReviewer';

const showRecord = ({ membershipId, date }: ReviewItem) => openRecord(membershipId, date);

export function InboxScreen() {
  const { t } = useTranslation(['inbox', 'common']);
  const split = useIsSplit();
  const reviewer = useReviewer();
  const counts = useInboxCounts().data;
  const [chosenKind, setKind] = useState<ReviewKind>();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const [opened, setOpened] = useState<ReviewItem>();
  // When the last item of a kind is dealt with, the list goes back to all that is left.
  const filter = counts?.kinds.find(({ kind }) => kind === chosenKind);
  const inbox = useInbox(filter?.kind);
  const items = inbox.data ?? [];
  const selected = items.filter(({ key }) => selectedKeys.includes(key));
  const open = split ? opened : undefined;

  const list = (
    <>
      <QueryView query={inbox}>
        {() => (
          <InboxTable
            items={items}
            reviewer={reviewer}
            openKey={open?.key}
            onOpen={split ? setOpened : showRecord}
            selected={selected.map(({ key }) => key)}
            onSelect={setSelectedKeys}
          />
        )}
      </QueryView>
      {inbox.hasNextPage && selected.length === 0 && (
        <Button
          variant="quiet"
          label={t('showMore', { shown: items.length, total: filter?.count ?? counts?.total })}
          busy={inbox.isFetchingNextPage}
          onPress={inbox.fetchNextPage}
        />
      )}
      {selected.length > 0 && (
        <BulkBar
          items={selected}
          reviewer={reviewer}
          onClear={() => setSelectedKeys([])}
          onSelectAll={selected.length < items.length ? () => setSelectedKeys(items.map(({ key }) => key)) : undefined}
        />
      )}
    </>
  );

  const record = open && (
    <>
      <Row gap={12}>
        <Avatar name={open.name} />
        <Text variant="heading" role="heading" aria-level={2} grow>
          {open.name}
        </Text>
        <IconButton icon="close" label={t('closeRecord')} onPress={() => setOpened(undefined)} />
      </Row>
      <RecordView membershipId={open.membershipId} date={open.date} />
    </>
  );

  return (
    <Screen title={t('title')} scroll={false} width="full">
      <LeaveInbox recordCount={counts?.total}>
        {counts && counts.total > 0 && <KindFilter counts={counts} value={filter?.kind} onChange={setKind} />}
        {inbox.data && inbox.failureCount > 0 && <Banner kind="caution" icon="offline" message={t('stale')} />}
        <Failures reviewer={reviewer} />
        <MasterDetail master={list} detail={record} onClose={() => setOpened(undefined)} />
      </LeaveInbox>
    </Screen>
  );
}
