import { MemberChange } from '@timekeeping/contract';
import type { Company } from '@/data/company';
import { type Member, updateMember } from '@/data/members';
import { useTranslation } from '@/i18n';
import { Banner, Columns, FormDialog, TextField, toast, useForm } from '@/ui';
import { nameOf } from '../parts';
import { onlyTeamAt, PlaceFields } from './PlaceFields';

interface ChangeMemberDialogProps {
  company: Company;
  member: Member;
  /** Offers the other branches in place of the name. */
  moving: boolean;
  onClose: () => void;
}

export function ChangeMemberDialog({ company, member, moving, onClose }: ChangeMemberDialogProps) {
  const { t } = useTranslation(['setup', 'common', 'export']);
  const { membershipId, name, role, employeeNumber, payrollId } = member;
  const branches = moving ? company.branches.filter(({ id }) => id !== member.branchId) : [];
  const branchId = branches[0]?.id ?? member.branchId;
  const teamId = moving ? onlyTeamAt(company, branchId) : member.teamId;
  const form = useForm(MemberChange, { name, role, branchId, teamId, employeeNumber, payrollId }, async (change) => {
    await updateMember({ membershipId, ...change });
    toast.success(t(moving ? 'member.moved' : 'saved', { name }));
    onClose();
  });

  return (
    <FormDialog
      form={form}
      title={t(moving ? 'member.move' : 'member.edit')}
      subtitle={name}
      submitLabel={moving ? t('member.moveSubmit') : undefined}
      onClose={onClose}
    >
      {moving ? (
        <Banner message={t('member.moveEffect', { branch: nameOf(company.branches, member.branchId) })} />
      ) : (
        <TextField {...form.field('name')} kind="name" label={t('common:word.name')} />
      )}
      <PlaceFields company={company} branches={branches} form={form} />
      {!moving && (
        <Columns minWidth={180}>
          <TextField
            {...form.field('employeeNumber')}
            kind="code"
            label={t('export:field.employeeNumber')}
            hint={t('export:numbers.numberHint')}
          />
          <TextField
            {...form.field('payrollId')}
            kind="code"
            label={t('export:field.payrollId')}
            hint={t('export:numbers.payrollIdHint')}
          />
        </Columns>
      )}
    </FormDialog>
  );
}
