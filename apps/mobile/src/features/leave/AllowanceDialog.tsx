import { OwnAllowance } from '@timekeeping/contract';
import { type LeaveYear, setAllowance } from '@/data/leave';
import { useTranslation } from '@/i18n';
import { FormDialog, NumberField, toast, useForm } from '@/ui';

export interface MemberDialogProps {
  membershipId: string;
  leave: LeaveYear;
  onClose: () => void;
}

export function AllowanceDialog({ membershipId, leave: { name, balance }, onClose }: MemberDialogProps) {
  const { t } = useTranslation('leave');
  const defaults = { allowanceDays: balance.ownAllowance ? balance.allowanceDays : null };
  const form = useForm(OwnAllowance, defaults, async (fields) => {
    await setAllowance({ membershipId, ...fields });
    toast.success(t('saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t('allowance.open')} subtitle={name} width={420} onClose={onClose}>
      <NumberField
        {...form.field('allowanceDays')}
        kind="decimal"
        label={t('allowance.label')}
        hint={t('allowance.ownHint')}
      />
    </FormDialog>
  );
}
