import { Holiday as HolidayFields } from '@timekeeping/contract';
import { type Holiday, removeHoliday, saveHoliday } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { DeleteButton } from '@/features/setup/DeleteButton';
import { useFormat, useTranslation } from '@/i18n';
import { DateField, FormDialog, TextField, toast, useForm } from '@/ui';

interface HolidayDialogProps {
  branchId: string;
  holiday?: Holiday;
  onSaved: (year: number) => void;
  onClose: () => void;
}

export function HolidayDialog({ branchId, holiday, onSaved, onClose }: HolidayDialogProps) {
  const { t } = useTranslation(['leave', 'common']);
  const format = useFormat();
  const branch = { companyId: useWorkspace().companyId, branchId };
  const form = useForm(HolidayFields, holiday ?? { name: '' }, async (fields) => {
    await saveHoliday({ ...branch, ...fields });
    toast.success(t('saved'));
    onSaved(Number(fields.date.slice(0, 4)));
    onClose();
  });
  return (
    <FormDialog
      form={form}
      title={t(holiday ? 'holidays.edit' : 'holidays.add')}
      subtitle={holiday && format.date(holiday.date, 'long')}
      width={420}
      onClose={onClose}
    >
      {!holiday && <DateField {...form.field('date')} label={t('common:word.date')} />}
      <TextField {...form.field('name')} label={t('common:word.name')} />
      {holiday && (
        <DeleteButton
          kind="holiday"
          name={holiday.name}
          remove={() => removeHoliday({ ...branch, date: holiday.date })}
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}
