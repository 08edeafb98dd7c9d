import { TeamFields } from '@timekeeping/contract';
import { type Company, createTeam, removeTeam, updateTeam } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { FormDialog, Select, TextField, toast, useForm } from '@/ui';
import { DeleteButton } from '../DeleteButton';
import { optionsOf } from '../parts';

interface TeamDialogProps {
  company: Company;
  team?: Company['teams'][number];
  departmentId: string;
  onClose: () => void;
}

export function TeamDialog({ company, team, departmentId, onClose }: TeamDialogProps) {
  const { t } = useTranslation(['setup', 'common']);
  const { companyId, branchId } = useWorkspace();
  const form = useForm(TeamFields, team ?? { name: '', branchId, departmentId }, async (fields) => {
    await (team ? updateTeam({ companyId, id: team.id, ...fields }) : createTeam({ companyId, ...fields }));
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t(team ? 'teams.edit' : 'teams.add')} onClose={onClose}>
      <TextField {...form.field('name')} autoFocus={!team} kind="name" label={t('common:word.name')} />
      <Select
        {...form.field('branchId')}
        label={t('common:word.branch')}
        hint={t('teams.branchFixed')}
        disabled={team !== undefined}
        options={optionsOf(company.branches)}
      />
      <Select
        {...form.field('departmentId')}
        label={t('common:word.department')}
        hint={t('teams.departmentHint')}
        options={optionsOf(company.departments)}
      />
      {team && (
        <DeleteButton
          kind="team"
          name={team.name}
          remove={() => removeTeam({ companyId, id: team.id })}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}
