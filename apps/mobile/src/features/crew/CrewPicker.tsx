import { holdsWordsOf } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { useState } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import {
  Badge,
  Checkbox,
  type Column,
  DataTable,
  EmptyState,
  Lamp,
  Row,
  SearchField,
  Stack,
  Text,
  useIsWide,
} from '@/ui';
import { DeliveryBadge } from '../sync/DeliveryBadge';
import { isOverdue, type RosterRow } from './useRoster';

interface CrewPickerProps {
  roster: readonly RosterRow[];
  chosenIds: readonly string[];
  onChange: (chosenIds: string[]) => void;
}

const keyOf = ({ membershipId }: RosterRow) => membershipId;

export function CrewPicker({ roster, chosenIds, onChange }: CrewPickerProps) {
  const { t } = useTranslation(['crew', 'common']);
  const format = useFormat();
  const wide = useIsWide();
  const now = useNow(MINUTE);
  const [search, setSearch] = useState('');
  const isSought = holdsWordsOf(search);
  const rows = roster.filter(({ searchKey }) => isSought(searchKey));

  const shown = new Set(rows.map(keyOf));
  const keys = chosenIds.filter((id) => shown.has(id));
  // A search hides people, but never unticks them.
  const choose = (ids: string[]) => onChange([...chosenIds.filter((id) => !shown.has(id)), ...ids]);

  const state = (row: RosterRow) => (
    <Row wrap>
      <Lamp state={row.state} />
      {isOverdue(row, now) && <Badge tone="error" icon="warning" label={t('overdue')} />}
      {row.delivery && row.delivery !== 'synced' && <DeliveryBadge state={row.delivery} />}
    </Row>
  );
  const columns: Column<RosterRow>[] = [
    { title: t('common:word.name'), render: ({ name }) => <Text strong>{name}</Text> },
    { title: t('common:word.status'), render: state },
    {
      title: t('lastPunch'),
      width: 136,
      mono: true,
      optional: true,
      render: ({ lastPunchAt }) => (lastPunchAt === null ? '' : format.ago(lastPunchAt, now)),
    },
  ];

  return (
    <Stack gap={wide ? 16 : 8}>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      {!wide && rows.length > 0 && (
        <Stack style={{ paddingHorizontal: 17 }}>
          <Checkbox
            label={t(search.trim() ? 'allFound' : 'everyone', { count: rows.length })}
            value={keys.length === rows.length}
            onChange={(all) => choose(all ? [...shown] : [])}
          />
        </Stack>
      )}
      <DataTable
        label={t('members')}
        rows={rows}
        keyOf={keyOf}
        columns={columns}
        selection={{ keys, onChange: choose, nameOf: ({ name }) => name }}
        renderRow={(row) => (
          <Row justify="space-between" wrap>
            <Text strong style={{ flexShrink: 1 }}>
              {row.name}
            </Text>
            {state(row)}
          </Row>
        )}
        empty={<EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />}
      />
    </Stack>
  );
}
