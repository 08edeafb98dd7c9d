import { LocalDate as DateSchema } from '@timekeeping/contract';
import { addDays, type LocalDate } from '@timekeeping/rules';
import * as v from 'valibot';
import { useTranslation } from '@/i18n';
import { DateField, FormDialog, useForm } from '@/ui';

interface OpenDayDialogProps {
  today: LocalDate;
  onOpen: (date: LocalDate) => void;
  onClose: () => void;
}

/** A day with no punches has no row, so this is the way to its record. */
export function OpenDayDialog({ today, onOpen, onClose }: OpenDayDialogProps) {
  const { t } = useTranslation(['history', 'common']);
  const schema = v.object({ date: v.pipe(DateSchema, v.maxValue(today, t('missed.future'))) });
  const form = useForm(schema, { date: addDays(today, -1) }, ({ date }) => {
    onClose();
    onOpen(date);
  });
  return (
    <FormDialog
      title={t('missed.title')}
      form={{ ...form, dirty: false }}
      submitLabel={t('missed.submit')}
      onClose={onClose}
    >
      <DateField label={t('common:word.date')} hint={t('missed.hint')} max={today} {...form.field('date')} />
    </FormDialog>
  );
}
