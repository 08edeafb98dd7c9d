import { foldForSearch, holdsWordsOf, MAX_BADGES_AT_ONCE } from '@timekeeping/contract';
import { useState } from 'react';
import type { Company } from '@/data/company';
import type { KeyHolder } from '@/data/kiosk/setup';
import { PersonCell } from '@/features/setup/members/PersonCell';
import { nameOf } from '@/features/setup/parts';
import { useTranslation } from '@/i18n';
import {
  Badge,
  Banner,
  Button,
  type Column,
  DataTable,
  EmptyState,
  Row,
  SearchField,
  Section,
  Stack,
  Text,
  useAttempt,
} from '@/ui';
import { KeysDialog } from './KeysDialog';
import { canPrint, printBadges } from './print-badges';

export function KeyHolders({ company, people }: { company: Company; people: KeyHolder[] }) {
  const { t } = useTranslation(['kiosk', 'common']);
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const { run, busy, failure } = useAttempt();
  const branchOf = ({ branchId }: KeyHolder) => nameOf(company.branches, branchId) ?? '';
  const detailOf = (holder: KeyHolder) => [holder.employeeNumber, branchOf(holder)].filter(Boolean).join(' · ');
  const isSought = holdsWordsOf(search);
  const rows = people.filter((one) => isSought(foldForSearch(`${one.name} ${detailOf(one)}`)));
  const badgeless = rows.filter(({ hasBadge }) => !hasBadge).slice(0, MAX_BADGES_AT_ONCE);
  const open = people.find(({ membershipId }) => membershipId === openId);

  const keysOf = ({ hasPin, hasBadge }: KeyHolder) => (
    <Row gap={4}>
      {hasPin && <Badge icon="key" label={t('keys.pin')} />}
      {hasBadge && <Badge icon="qr" label={t('keys.badge')} />}
      {!hasPin && !hasBadge && (
        <Text variant="small" tone="muted">
          {t('keys.neither')}
        </Text>
      )}
    </Row>
  );
  const columns: Column<KeyHolder>[] = [
    {
      title: t('common:word.name'),
      flex: 1.6,
      render: ({ name }) => <PersonCell name={name} />,
      sortBy: ({ name }) => name,
    },
    { title: t('number'), mono: true, render: ({ employeeNumber }) => employeeNumber ?? '' },
    { title: t('common:word.branch'), render: branchOf, sortBy: branchOf, optional: true },
    { title: t('keys.has'), width: 150, render: keysOf },
  ];

  return (
    <Section title={t('keys.title')} description={t('keys.description')}>
      <Row wrap>
        <Stack style={{ flexGrow: 1, flexBasis: 200 }}>
          <SearchField label={t('keys.search')} value={search} onChange={setSearch} />
        </Stack>
        {canPrint && badgeless.length > 0 && (
          <Button
            icon="qr"
            label={t('keys.missingBadges', { count: badgeless.length })}
            busy={busy}
            onPress={() => run(() => printBadges(company, badgeless))}
          />
        )}
      </Row>
      {failure && <Banner kind="error" message={failure} />}
      <DataTable
        label={t('keys.title')}
        rows={rows}
        keyOf={({ membershipId }) => membershipId}
        columns={columns}
        renderRow={(holder) => (
          <Row wrap>
            <PersonCell name={holder.name} detail={detailOf(holder)} />
            {keysOf(holder)}
          </Row>
        )}
        onRowPress={({ membershipId }) => setOpenId(membershipId)}
        empty={<EmptyState icon="search" title={t('keys.noMatch')} />}
      />
      {open && <KeysDialog company={company} holder={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
