import { MEMBER_STATUSES } from '@timekeeping/contract';
import { useMemo } from 'react';
import { useCompany } from '@/data/company';
import type { TeamMember } from '@/data/status';
import { useFormat, useTranslation } from '@/i18n';
import { Avatar, Badge, Button, type Column, DataTable, EmptyState, Row, Stack, Text, useIsWide } from '@/ui';
import { StatusLamp } from '../leave/marks';
import { NO_FILTER, useFilter } from './filter';

interface MemberTableProps {
  rows: readonly TeamMember[];
  now: number;
  activeId: string | undefined;
  onOpen: (membershipId: string) => void;
}

// Defined once, since the table sorts again whenever a column's order is a new function.
const ORDERS = {
  name: ({ searchKey }: TeamMember) => searchKey,
  status: ({ status, forgotClockOut }: TeamMember) => (forgotClockOut ? -1 : MEMBER_STATUSES.indexOf(status)),
  lastPunch: ({ lastPunchAt }: TeamMember) => (lastPunchAt ? -Date.parse(lastPunchAt) : 0),
};

/** A member's team, and their branch where there are several. */
function usePlaceName() {
  const company = useCompany().data;
  return useMemo(() => {
    const { branches = [], teams = [] } = company ?? {};
    const names = new Map([...teams, ...(branches.length > 1 ? branches : [])].map(({ id, name }) => [id, name]));
    return ({ teamId, branchId }: TeamMember) =>
      [names.get(teamId ?? ''), names.get(branchId)].filter(Boolean).join(' · ');
  }, [company]);
}

export function MemberTable({ rows, now, activeId, onOpen }: MemberTableProps) {
  const { t } = useTranslation(['team', 'common']);
  const format = useFormat();
  const [, changeFilter] = useFilter();
  const placeName = usePlaceName();

  const since = ({ lastPunchAt }: TeamMember) =>
    lastPunchAt ? format.ago(Date.parse(lastPunchAt), now) : t('noPunches');
  const forgot = (member: TeamMember) =>
    member.forgotClockOut && <Badge tone="error" icon="warning" label={t('forgot')} />;
  const small = (text: string | null) => (
    <Text variant="small" tone="muted" numberOfLines={1}>
      {text}
    </Text>
  );

  const columns: Column<TeamMember>[] = [
    {
      title: t('common:word.name'),
      flex: 1.6,
      sortBy: ORDERS.name,
      render: ({ name }) => (
        <Row>
          <Avatar name={name} size={28} />
          <Text variant="small" strong numberOfLines={2}>
            {name}
          </Text>
        </Row>
      ),
    },
    {
      title: t('common:word.status'),
      width: 120,
      sortBy: ORDERS.status,
      render: (member) => (
        <Stack gap={2}>
          <StatusLamp member={member} />
          {forgot(member)}
        </Stack>
      ),
    },
    { title: t('lastPunch'), width: 136, mono: true, sortBy: ORDERS.lastPunch, render: since },
    { title: t('common:word.team'), flex: 1.6, optional: true, render: (member) => small(placeName(member)) },
    { title: t('common:word.email'), flex: 2, optional: true, render: ({ email }) => small(email) },
  ];

  return (
    <DataTable
      fill={useIsWide()}
      label={t('members')}
      rows={rows}
      keyOf={({ membershipId }) => membershipId}
      columns={columns}
      activeKey={activeId}
      onRowPress={({ membershipId }) => onOpen(membershipId)}
      renderRow={(member) => (
        <Row gap={12}>
          <Stack grow gap={2}>
            <Text strong numberOfLines={2}>
              {member.name}
            </Text>
            {small(member.email ?? placeName(member))}
            {forgot(member)}
          </Stack>
          <Stack gap={4} align="flex-end">
            <StatusLamp member={member} />
            <Text variant="caption" mono tone="muted">
              {since(member)}
            </Text>
          </Stack>
        </Row>
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={<Button label={t('noMatch.clear')} onPress={() => changeFilter(NO_FILTER)} />}
        />
      }
    />
  );
}
