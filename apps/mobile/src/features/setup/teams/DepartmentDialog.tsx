import { DepartmentFields } from '@timekeeping/contract';
import { type Company, createDepartment, removeDepartment, updateDepartment } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { FormDialog, TextField, toast, useForm } from '@/ui';
import { DeleteButton } from '../DeleteButton';

export function DepartmentDialog({
  department,
  onClose,
}: {
  department?: Company['departments'][number];
  onClose: () => void;
}) {
  const { t } = useTranslation(['setup', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(DepartmentFields, { name: department?.name ?? '' }, async ({ name }) => {
    await (department
      ? updateDepartment({ companyId, id: department.id, name })
      : createDepartment({ companyId, name }));
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t(department ? 'teams.editDepartment' : 'teams.addDepartment')} onClose={onClose}>
      <TextField
        {...form.field('name')}
        autoFocus
        kind="name"
        label={t('common:word.name')}
        hint={t('teams.departmentHint')}
      />
      {department && (
        <DeleteButton
          kind="department"
          name={department.name}
          remove={() => removeDepartment({ companyId, id: department.id })}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}
