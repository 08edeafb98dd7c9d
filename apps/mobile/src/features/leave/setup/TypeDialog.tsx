import { LeaveTypeFields } from '@timekeeping/contract';
import { addLeaveType, type LeaveType, updateLeaveType } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { FormDialog, Switch, TextField, toast, useForm } from '@/ui';

const NEW_TYPE = { name: '', payCode: '', paid: true, usesAllowance: false, retired: false };

export function TypeDialog({ type, onClose }: { type?: LeaveType; onClose: () => void }) {
  const { t } = useTranslation(['leave', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(LeaveTypeFields, type ?? NEW_TYPE, async (fields) => {
    await (type ? updateLeaveType({ companyId, id: type.id, ...fields }) : addLeaveType({ companyId, ...fields }));
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t(type ? 'type.edit' : 'type.add')} onClose={onClose}>
      <TextField {...form.field('name')} autoFocus={!type} label={t('common:word.name')} />
      <TextField {...form.field('payCode')} label={t('type.payCode')} hint={t('type.payCodeHint')} />
      <Switch {...form.field('paid')} disabled={type !== undefined} label={t('type.paid')} hint={t('type.paidHint')} />
      <Switch {...form.field('usesAllowance')} label={t('type.usesAllowance')} hint={t('type.usesAllowanceHint')} />
      {type && (
        <Switch
          {...form.field('retired')}
          value={form.values.retired ?? false}
          label={t('type.retired')}
          hint={t('type.retiredHint')}
        />
      )}
    </FormDialog>
  );
}
