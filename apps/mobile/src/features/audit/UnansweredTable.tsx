import { router } from 'expo-router';
import type { AuditReport } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { type Column, DataTable, EmptyState, Row, Text } from '@/ui';
import { openRecord } from '../history/open-record';
import { useEntryWords } from './useEntryWords';

type Request = AuditReport['unanswered'][number];

const OVERDUE_DAYS = 3;

export function UnansweredTable({ requests }: { requests: Request[] }) {
  const { t } = useTranslation(['audit', 'common']);
  const decides = useWorkspace().companyRole !== 'employee';
  const { daysOf } = useEntryWords();

  const about = (request: Request) => t(`unanswered.${request.kind}`, { days: daysOf(request) });
  const managers = ({ waitingFor }: Request) => waitingFor.map(({ name }) => name).join(', ') || t('unanswered.nobody');
  function age({ ageMin }: Request) {
    const hours = Math.floor(ageMin / 60);
    const days = Math.floor(hours / 24);
    return (
      <Text variant="small" strong={days >= OVERDUE_DAYS} tone={days >= OVERDUE_DAYS ? 'caution' : 'text'}>
        {days > 0 ? t('unanswered.days', { count: days }) : t('unanswered.today')}
      </Text>
    );
  }

  const columns: Column<Request>[] = [
    { title: t('common:word.person'), flex: 1.2, sortBy: ({ name }) => name, render: ({ name }) => name },
    { title: t('unanswered.request'), flex: 2, render: about },
    { title: t('unanswered.managers'), flex: 1.5, sortBy: managers, render: managers },
    { title: t('unanswered.age'), width: 110, align: 'right', sortBy: ({ ageMin }) => ageMin, render: age },
  ];
  const narrow = (request: Request) => (
    <>
      <Row>
        <Text grow variant="small" strong>
          {request.name}
        </Text>
        {age(request)}
      </Row>
      <Text variant="small">{about(request)}</Text>
      <Text variant="caption" tone="muted">
        {t('unanswered.waitingFor', { names: managers(request) })}
      </Text>
    </>
  );
  return (
    <DataTable
      label={t('unanswered.title')}
      rows={requests}
      keyOf={({ id }) => id}
      columns={columns}
      renderRow={narrow}
      onRowPress={({ kind, membershipId, from }) =>
        kind === 'leave' && decides ? router.push('/inbox') : openRecord(membershipId, from)
      }
      empty={<EmptyState icon="success" title={t('unanswered.emptyTitle')} message={t('unanswered.emptyMessage')} />}
    />
  );
}
