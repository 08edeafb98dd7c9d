import type { Period } from '@timekeeping/rules';
import { router } from 'expo-router';
import type { AuditReport } from '@/data/audit';
import { useTranslation } from '@/i18n';
import { type Column, DataTable, EmptyState, Row, Stack, Text } from '@/ui';
import { useEntryWords } from './useEntryWords';

type Manager = AuditReport['managers'][number];

export const WAYS = ['direct', 'approved', 'selfDeclared'] as const;

export function ManagerTable({ managers, period }: { managers: Manager[]; period: Period }) {
  const { t } = useTranslation('audit');
  const { signed } = useEntryWords();

  const name = (manager: Manager) => (
    <Text variant="small" strong>
      {manager.name}
    </Text>
  );
  const minutes = ({ count, addedMin, removedMin }: Manager['direct']) => (
    <Stack gap={0} align="flex-end">
      <Row gap={12}>
        {(addedMin > 0 || removedMin === 0) && (
          <Text variant="small" mono tone={count > 0 ? 'text' : 'muted'}>
            {count > 0 ? signed(addedMin) : '–'}
          </Text>
        )}
        {removedMin > 0 && (
          <Text variant="small" mono tone="caution">
            {signed(-removedMin)}
          </Text>
        )}
      </Row>
      {count > 0 && (
        <Text variant="caption" tone="muted">
          {t('managers.count', { count })}
        </Text>
      )}
    </Stack>
  );

  const columns: Column<Manager>[] = [
    { title: t('managers.name'), flex: 1.4, sortBy: (manager) => manager.name, render: name },
    ...WAYS.map((way) => ({
      title: t(`managers.${way}`),
      flex: 1.4,
      align: 'right' as const,
      sortBy: (manager: Manager) => manager[way].addedMin - manager[way].removedMin,
      render: (manager: Manager) => minutes(manager[way]),
    })),
    ...(['rejected', 'people'] as const).map((field) => ({
      title: t(`managers.${field}`),
      width: 100,
      align: 'right' as const,
      mono: true,
      sortBy: (manager: Manager) => manager[field],
      render: (manager: Manager) => manager[field],
    })),
  ];
  const narrow = (manager: Manager) => (
    <>
      {name(manager)}
      {WAYS.filter((way) => manager[way].count > 0).map((way) => (
        <Row key={way} align="flex-start">
          <Text grow variant="small">
            {t(`managers.${way}`)}
          </Text>
          {minutes(manager[way])}
        </Row>
      ))}
      <Text variant="caption" tone="muted">
        {t('managers.summary', { people: manager.people, rejected: manager.rejected })}
      </Text>
    </>
  );
  return (
    <DataTable
      label={t('managers.title')}
      rows={managers}
      keyOf={({ personId }) => personId}
      columns={columns}
      renderRow={narrow}
      onRowPress={({ personId }) =>
        router.setParams({ ...period, view: 'trail', kind: 'corrections', actorId: personId, personId: undefined })
      }
      empty={<EmptyState icon="edit" title={t('managers.emptyTitle')} message={t('managers.emptyMessage')} />}
    />
  );
}
