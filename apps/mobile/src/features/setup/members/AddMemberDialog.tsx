import { NewMember } from '@timekeeping/contract';
import type { Company } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { addMember } from '@/data/members';
import { useTranslation } from '@/i18n';
import { FormDialog, Text, TextField, toast, useForm } from '@/ui';
import { BranchAndTeam, onlyTeamAt } from './PlaceFields';

export function AddMemberDialog({ company, onClose }: { company: Company; onClose: () => void }) {
  const { t } = useTranslation(['imports', 'common']);
  const { branchId } = useWorkspace();
  const blank = { name: '', employeeNumber: '', branchId, teamId: onlyTeamAt(company, branchId) };
  const form = useForm(NewMember, blank, async (member) => {
    await addMember({ companyId: company.id, ...member });
    toast.success(t('noEmail.added', { name: member.name }));
    onClose();
  });
  return (
    <FormDialog form={form} title={t('noEmail.title')} submitLabel={t('noEmail.submit')} onClose={onClose}>
      <Text>{t('noEmail.about')}</Text>
      <TextField {...form.field('name')} autoFocus kind="name" autoComplete="off" label={t('common:word.name')} />
      <TextField {...form.field('employeeNumber')} autoComplete="off" label={t('field.employeeNumber')} />
      <BranchAndTeam company={company} branches={company.branches} form={form} />
    </FormDialog>
  );
}
