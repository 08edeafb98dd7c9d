import { LocalDate as DateSchema, MAX_PERIOD_DAYS } from '@timekeeping/contract';
import { daysBetween, type Period } from '@timekeeping/rules';
import { router } from 'expo-router';
import * as v from 'valibot';
import { useTranslation } from '@/i18n';
import { DateField, FormDialog, useForm } from '@/ui';

/** Puts any two dates in the address. */
export function RangeDialog({ period, onClose }: { period: Period; onClose: () => void }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const schema = v.pipe(
    v.object({ from: DateSchema, to: DateSchema }),
    v.forward(
      v.partialCheck(
        [['from'], ['to']],
        ({ from, to }) => from <= to && daysBetween(from, to) < MAX_PERIOD_DAYS,
        t('period.badRange'),
      ),
      ['to'],
    ),
  );
  const form = useForm(schema, period, (range) => {
    onClose();
    router.setParams(range);
  });
  return (
    <FormDialog
      title={t('period.customTitle')}
      form={{ ...form, dirty: false }}
      submitLabel={t('period.show')}
      onClose={onClose}
    >
      <DateField label={t('common:word.from')} {...form.field('from')} />
      <DateField label={t('common:word.to')} {...form.field('to')} />
    </FormDialog>
  );
}
