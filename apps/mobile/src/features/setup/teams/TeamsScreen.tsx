import { useMemo, useState } from 'react';
import type { Company } from '@/data/company';
import { type Member, useMembers } from '@/data/members';
import { useFormat, useTranslation } from '@/i18n';
import { Button, EmptyState, Face, IconButton, ListRow, Section } from '@/ui';
import { nameOf } from '../parts';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';
import { DepartmentDialog } from './DepartmentDialog';
import { TeamDialog } from './TeamDialog';

type Team = Company['teams'][number];

function tallyTeams(members: readonly Member[]) {
  const tallies = new Map<string | null, { count: number; leads: string[] }>();
  for (const { teamId, status, role, name } of members) {
    if (status === 'removed') continue;
    const tally = tallies.get(teamId) ?? { count: 0, leads: [] };
    tally.count += 1;
    if (role === 'team_lead') tally.leads.push(name);
    tallies.set(teamId, tally);
  }
  return tallies;
}

export function TeamsScreen() {
  const { t } = useTranslation('setup');
  const { list } = useFormat();
  const members = useMembers().data;
  const tallies = useMemo(() => members && tallyTeams(members), [members]);
  const [openDepartment, setOpenDepartment] = useState<{ department?: Company['departments'][number] }>();
  const [openTeam, setOpenTeam] = useState<{ departmentId: string; team?: Team }>();

  function summaryOf(company: Company, team: Team) {
    const branch = nameOf(company.branches, team.branchId);
    if (!tallies) return branch;
    const { count = 0, leads = [] } = tallies.get(team.id) ?? {};
    const lead = leads.length > 0 ? t('teams.ledBy', { names: list(leads) }) : t('teams.noLead');
    return [branch, t('teams.members', { count }), lead].join(' · ');
  }

  return (
    <SectionScreen
      section="teams"
      actions={<Button icon="plus" label={t('teams.addDepartment')} onPress={() => setOpenDepartment({})} />}
    >
      <WithCompany>
        {(company) => (
          <>
            {company.departments.length === 0 && (
              <EmptyState icon="team" title={t('teams.noDepartments')} message={t('teams.noDepartmentsHint')} />
            )}
            {company.departments.map((department) => (
              <Section
                key={department.id}
                title={department.name}
                action={
                  <IconButton
                    icon="edit"
                    tone="muted"
                    label={t('teams.editNamed', { name: department.name })}
                    onPress={() => setOpenDepartment({ department })}
                  />
                }
              >
                <Face rows>
                  {company.teams
                    .filter(({ departmentId }) => departmentId === department.id)
                    .map((team) => (
                      <ListRow
                        key={team.id}
                        icon="team"
                        title={team.name}
                        subtitle={summaryOf(company, team)}
                        onPress={() => setOpenTeam({ departmentId: department.id, team })}
                      />
                    ))}
                  <ListRow
                    icon="plus"
                    tone="action"
                    title={t('teams.add')}
                    onPress={() => setOpenTeam({ departmentId: department.id })}
                  />
                </Face>
              </Section>
            ))}
            {openDepartment && <DepartmentDialog {...openDepartment} onClose={() => setOpenDepartment(undefined)} />}
            {openTeam && <TeamDialog {...openTeam} company={company} onClose={() => setOpenTeam(undefined)} />}
          </>
        )}
      </WithCompany>
    </SectionScreen>
  );
}
