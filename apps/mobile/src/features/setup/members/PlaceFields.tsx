import { ROLES } from '@timekeeping/rules';
import type { Company } from '@/data/company';
import type { Member } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Banner, Columns, Select } from '@/ui';
import { optionsOf } from '../parts';
import { managesNobody } from './roster';

/** Any form that has this field. */
interface Has<Name, Value> {
  field(name: Name): { value: Value | undefined; onChange: (value: Value) => void; error?: string };
}

interface PlaceProps {
  company: Company;
  /** The branches to choose from. With none, the branch stays as it is. */
  branches: Company['branches'];
  form: Has<'branchId', string> & Has<'teamId', string | null>;
}

/** A branch with a single team leaves nothing to decide. */
export function onlyTeamAt({ teams }: Company, branchId: string | undefined): string | null {
  const [only, second] = teams.filter((team) => team.branchId === branchId);
  return only && !second ? only.id : null;
}

export function BranchAndTeam({ company, branches, form }: PlaceProps) {
  const [branch, team] = [form.field('branchId'), form.field('teamId')];
  const { t } = useTranslation(['setup', 'common']);
  return (
    <Columns minWidth={180} gap={16}>
      {branches.length > 0 && (
        <Select
          {...branch}
          label={t('common:word.branch')}
          options={optionsOf(branches)}
          onChange={(branchId) => {
            branch.onChange(branchId);
            team.onChange(onlyTeamAt(company, branchId));
          }}
        />
      )}
      <Select
        {...team}
        label={t('common:word.team')}
        noneLabel={t('noTeam')}
        options={optionsOf(company.teams.filter(({ branchId }) => branchId === branch.value))}
      />
    </Columns>
  );
}

export function PlaceFields({ company, branches, form }: PlaceProps & { form: Has<'role', Member['role']> }) {
  const role = form.field('role');
  const { t } = useTranslation(['setup', 'common']);
  const chosenRole = role.value ?? 'employee';
  return (
    <>
      <Select
        {...role}
        label={t('common:word.role')}
        hint={t(`roleCan.${chosenRole}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:role.${value}`), detail: t(`roleCan.${value}`) }))}
      />
      <BranchAndTeam company={company} branches={branches} form={form} />
      {managesNobody({ role: chosenRole, teamId: form.field('teamId').value }) && (
        <Banner kind="caution" message={t('members.needsTeam')} />
      )}
    </>
  );
}
