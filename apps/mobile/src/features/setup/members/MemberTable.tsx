import { MEMBERSHIP_STATUSES } from '@timekeeping/contract';
import { ROLES } from '@timekeeping/rules';
import { useDeferredValue, useMemo, useState } from 'react';
import type { Company } from '@/data/company';
import type { Member } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Banner, Button, type Column, DataTable, EmptyState, Row, SearchField, Select, Stack, Tabs } from '@/ui';
import { MemberBadges } from './MemberBadges';
import { PersonCell } from './PersonCell';
import { hasStatus, managesNobody, NO_FILTER, searchRoster } from './roster';

interface MemberTableProps {
  company: Company;
  members: Member[];
  onOpen: (membershipId: string) => void;
  onRefresh: () => Promise<unknown>;
}

const STATUS_TABS = ['current', ...MEMBERSHIP_STATUSES.filter((status) => status !== 'active')] as const;

export function MemberTable({ company, members, onOpen, onRefresh }: MemberTableProps) {
  const { t } = useTranslation(['setup', 'common']);
  const [filter, setFilter] = useState(NO_FILTER);
  const { search, role, status } = useDeferredValue(filter);
  const find = useMemo(() => searchRoster(members), [members]);
  const found = useMemo(() => find(search, role), [find, search, role]);
  const rows = useMemo(() => found.filter((member) => hasStatus(member, status)), [found, status]);
  const teamless = useMemo(() => members.filter((one) => hasStatus(one, 'current') && managesNobody(one)), [members]);
  const [firstTeamless] = teamless;

  const { columns, placeOf } = useMemo(() => {
    const names = new Map<string | null, string>(
      [...company.branches, ...company.teams].map(({ id, name }) => [id, name]),
    );
    const branchOf = (member: Member) => names.get(member.branchId) ?? '';
    const teamOf = (member: Member) => names.get(member.teamId) ?? '';
    const roleOf = (member: Member) => t(`common:role.${member.role}`);
    return {
      placeOf: (member: Member) => [roleOf(member), branchOf(member), teamOf(member)].filter(Boolean).join(' · '),
      columns: [
        {
          title: t('common:word.name'),
          flex: 2.2,
          render: ({ name, email, employeeNumber }) => (
            <PersonCell name={name} detail={email === name ? null : (email ?? employeeNumber)} />
          ),
          sortBy: ({ name }) => name,
        },
        { title: t('common:word.role'), render: roleOf, sortBy: (member) => ROLES.indexOf(member.role) },
        { title: t('common:word.branch'), render: branchOf, sortBy: branchOf },
        { title: t('common:word.team'), render: teamOf, sortBy: teamOf, optional: true },
        {
          title: t('common:word.status'),
          render: (member) => <MemberBadges member={member} />,
          sortBy: (member) => member.status,
        },
      ] satisfies Column<Member>[],
    };
  }, [company, t]);

  return (
    <>
      {firstTeamless && (
        <Banner
          kind="caution"
          message={t('members.teamless', { count: teamless.length, name: firstTeamless.name })}
          action={{ label: t('members.chooseTeam'), onPress: () => onOpen(firstTeamless.membershipId) }}
        />
      )}
      <Row>
        <Stack grow>
          <SearchField
            label={t('members.search')}
            value={filter.search}
            onChange={(text) => setFilter({ ...filter, search: text })}
          />
        </Stack>
        <Stack style={{ width: '38%', maxWidth: 220 }}>
          <Select
            hideLabel
            label={t('members.roleFilter')}
            noneLabel={t('members.allRoles')}
            options={ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
            value={filter.role}
            onChange={(chosen: Member['role'] | null) => setFilter({ ...filter, role: chosen })}
          />
        </Stack>
      </Row>
      <Tabs
        options={STATUS_TABS.map((value) => ({
          value,
          label: t(`members.status.${value}`),
          count: found.filter((member) => hasStatus(member, value)).length,
        }))}
        value={filter.status}
        onChange={(chosen) => setFilter({ ...filter, status: chosen })}
      />
      <DataTable
        fill
        label={t('section.members.title')}
        rows={rows}
        keyOf={({ membershipId }) => membershipId}
        columns={columns}
        renderRow={(member) => (
          <Row wrap>
            <PersonCell name={member.name} detail={placeOf(member)} />
            {member.status !== 'active' && <MemberBadges member={member} />}
          </Row>
        )}
        onRowPress={({ membershipId }) => onOpen(membershipId)}
        onRefresh={onRefresh}
        empty={
          <EmptyState
            icon="search"
            title={t('members.noMatch')}
            action={<Button label={t('members.showAll')} onPress={() => setFilter(NO_FILTER)} />}
          />
        }
      />
    </>
  );
}
