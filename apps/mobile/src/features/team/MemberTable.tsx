import { MEMBER_STATUSES } from '@timekeeping/contract';
import { createContext, memo, use, useCallback, useMemo } from 'react';
import { useCompany } from '@/data/company';
import type { TeamMember } from '@/data/status';
import { useFormat, useTranslation } from '@/i18n';
import { Avatar, Badge, Button, type Column, DataTable, EmptyState, Row, Stack, Text, useIsWide } from '@/ui';
import { StatusLamp } from '../leave/marks';
import { mostUrgentFirst, NO_FILTER, useFilter } from './filter';

interface MemberTableProps {
  rows: readonly TeamMember[];
  activeId: string | undefined;
  onOpen: (member: TeamMember) => void;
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

/** The server's time. It moves with every event, and only these few words are drawn again for that. */
export const NowContext = createContext(0);

function Since({ member: { lastPunchAt } }: { member: TeamMember }) {
  const { t } = useTranslation('team');
  const format = useFormat();
  const now = use(NowContext);
  return lastPunchAt ? format.ago(Date.parse(lastPunchAt), now) : t('noPunches');
}

const Forgot = () => <Badge tone="error" icon="warning" label={useTranslation('team').t('forgot')} />;

const small = (text: string | null) => (
  <Text variant="small" tone="muted" numberOfLines={1}>
    {text}
  </Text>
);

const keyOf = ({ membershipId }: TeamMember) => membershipId;

export const MemberTable = memo(({ rows, activeId, onOpen }: MemberTableProps) => {
  const { t } = useTranslation(['team', 'common']);
  const placeName = usePlaceName();
  const wide = useIsWide();
  const ordered = useMemo(() => (wide ? rows : mostUrgentFirst(rows)), [wide, rows]);

  const columns = useMemo(
    (): Column<TeamMember>[] => [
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
            {member.forgotClockOut && <Forgot />}
          </Stack>
        ),
      },
      {
        title: t('lastPunch'),
        width: 136,
        sortBy: ORDERS.lastPunch,
        render: (member) => (
          <Text variant="small" mono numberOfLines={2}>
            <Since member={member} />
          </Text>
        ),
      },
      { title: t('common:word.team'), flex: 1.6, optional: true, render: (member) => small(placeName(member)) },
      { title: t('common:word.email'), flex: 2, optional: true, render: ({ email }) => small(email) },
    ],
    [t, placeName],
  );

  const renderRow = useCallback(
    (member: TeamMember) => (
      <Row gap={12}>
        <Stack grow gap={2}>
          <Text strong numberOfLines={2}>
            {member.name}
          </Text>
          {small(placeName(member) || member.email)}
          {member.forgotClockOut && <Forgot />}
        </Stack>
        <Stack gap={4} align="flex-end">
          <StatusLamp member={member} />
          <Text variant="caption" mono tone="muted">
            <Since member={member} />
          </Text>
        </Stack>
      </Row>
    ),
    [placeName],
  );

  return (
    <DataTable
      fill={wide}
      label={t('members')}
      rows={ordered}
      keyOf={keyOf}
      columns={columns}
      activeKey={activeId}
      onRowPress={onOpen}
      renderRow={renderRow}
      empty={<NoMatch />}
    />
  );
});

function NoMatch() {
  const { t } = useTranslation('team');
  const [, changeFilter] = useFilter();
  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={<Button label={t('noMatch.clear')} onPress={() => changeFilter(NO_FILTER)} />}
    />
  );
}
