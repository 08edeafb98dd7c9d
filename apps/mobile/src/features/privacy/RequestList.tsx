import type { DeletionRequest } from '@/data/privacy';
import { useTranslation } from '@/i18n';
import { useDateOf } from '@/i18n/useDateOf';
import { Avatar, EmptyState, Face, ListRow, Row, Stack, Text } from '@/ui';
import { StatusBadge } from './StatusBadge';

interface RequestListProps {
  requests: DeletionRequest[];
  onDecide: (request: DeletionRequest) => void;
}

export function RequestList({ requests, onDecide }: RequestListProps) {
  const { t } = useTranslation('privacy');
  if (requests.length === 0) {
    return (
      <Face padding={0}>
        <EmptyState icon="shield" title={t('requests.empty')} message={t('requests.emptyMessage')} />
      </Face>
    );
  }
  const openFirst = [...requests].sort((a, b) => Number(b.status === 'open') - Number(a.status === 'open'));
  return (
    <Face rows role="list" aria-label={t('requests.title')}>
      {openFirst.map((request) => (
        <Stack key={request.id} role="listitem">
          <RequestRow request={request} onPress={() => onDecide(request)} />
        </Stack>
      ))}
    </Face>
  );
}

function RequestRow({ request, onPress }: { request: DeletionRequest; onPress: () => void }) {
  const { t } = useTranslation('privacy');
  const { name, email, status, own, reason, purgeAt, decidedAt } = request;
  const dateOf = useDateOf(request.timeZone);
  const open = status === 'open';
  const facts = [
    decidedAt
      ? t('requests.decided', { name: request.decidedByName, date: dateOf(decidedAt) })
      : t('requests.asked', { date: dateOf(request.createdAt) }),
    purgeAt && t(request.purged ? 'requests.purged' : 'requests.keptUntil', { date: dateOf(purgeAt) }),
    open && own && t('requests.own'),
  ];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={email ?? undefined}
      onPress={open && !own ? onPress : undefined}
    >
      <Row wrap align="flex-start">
        <StatusBadge status={status} />
        <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
          {facts.filter(Boolean).join('\n')}
        </Text>
      </Row>
      {reason && <Text variant="small">{reason}</Text>}
    </ListRow>
  );
}
