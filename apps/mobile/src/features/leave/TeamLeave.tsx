import { foldForSearch, holdsWordsOf } from '@timekeeping/contract';
import { useState } from 'react';
import { type MemberBalance, useBalances } from '@/data/leave';
import { useFormat, useTranslation } from '@/i18n';
import { type Column, DataTable, EmptyState, MasterDetail, QueryView, Row, SearchField, Text } from '@/ui';
import { LeaveView } from './LeaveView';
import { useLeaveWords } from './useLeaveWords';

interface TeamLeaveProps {
  year: number;
  openId: string | undefined;
  onOpen: (membershipId?: string) => void;
}

const FIGURES = ['allowanceDays', 'approvedDays', 'leftDays'] as const;
// Defined once, since the table sorts again whenever a column's order is a new function.
const ORDERS = FIGURES.map((figure) => ({ figure, sortBy: (member: MemberBalance) => member[figure] ?? 0 }));

export function TeamLeave({ year, openId, onOpen }: TeamLeaveProps) {
  const { t } = useTranslation(['leave', 'common']);
  const format = useFormat();
  const words = useLeaveWords();
  const balances = useBalances(year);
  const [search, setSearch] = useState('');
  const isSought = holdsWordsOf(search);

  const columns: Column<MemberBalance>[] = [
    { title: t('common:word.name'), render: ({ name }) => name },
    ...ORDERS.map(({ figure, sortBy }) => ({
      title: t(`balance.${figure}`),
      width: 96,
      align: 'right' as const,
      mono: true,
      sortBy,
      render: ({ [figure]: days }: MemberBalance) => (days === null ? '–' : format.number(days)),
    })),
  ];

  const list = (
    <>
      <SearchField label={t('team.search')} value={search} onChange={setSearch} />
      <QueryView query={balances}>
        {({ members }) => (
          <DataTable
            fill
            label={t('team.table', { year })}
            rows={members.filter(({ name }) => isSought(foldForSearch(name)))}
            keyOf={({ membershipId }) => membershipId}
            columns={columns}
            activeKey={openId}
            onRowPress={({ membershipId }) => onOpen(membershipId)}
            renderRow={({ name, leftDays, approvedDays }) => (
              <Row>
                <Text strong grow>
                  {name}
                </Text>
                <Text variant="small" tone="muted">
                  {t(leftDays === null ? 'team.approved' : 'team.left', { days: words.days(leftDays ?? approvedDays) })}
                </Text>
              </Row>
            )}
            empty={<EmptyState icon="search" title={t('team.noMatch')} />}
          />
        )}
      </QueryView>
    </>
  );

  return (
    <MasterDetail
      master={list}
      detail={openId && <LeaveView key={openId} membershipId={openId} year={year} />}
      placeholder={<EmptyState icon="leave" title={t('team.choose')} message={t('team.chooseHint')} />}
      detailWidth="48%"
      onClose={() => onOpen(undefined)}
    />
  );
}
