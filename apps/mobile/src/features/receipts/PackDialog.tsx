import { Id, LocalDate } from '@timekeeping/contract';
import * as v from 'valibot';
import { saveOwnPack } from '@/data/exports';
import { useFormat, useTranslation } from '@/i18n';
import type { Report } from '@/receipts/report';
import { Columns, DateField, FormDialog, Select, Text, useForm } from '@/ui';
import { wholeYears, YearRange } from '../export/YearRange';

interface PackDialogProps extends Pick<Report, 'employers'> {
  companyId: string;
  onClose: () => void;
}

export function PackDialog({ companyId, employers, onClose }: PackDialogProps) {
  const { t } = useTranslation(['receipts', 'export', 'common']);
  const { languageTag: language } = useFormat();
  const thisYear = new Date().getFullYear();
  const schema = v.pipe(
    v.object({ companyId: Id, from: LocalDate, to: LocalDate }),
    v.forward(
      v.check(({ from, to }) => from <= to, t('export:backwards')),
      ['to'],
    ),
  );
  const form = useForm(schema, { companyId, ...wholeYears(thisYear, thisYear) }, async (request) => {
    if (!(await saveOwnPack({ ...request, language }))) throw new Error(t('export:advice.failed'));
    onClose();
  });
  return (
    <FormDialog title={t('pack.heading')} form={form} submitLabel={t('common:action.download')} onClose={onClose}>
      <Text tone="muted">{t('pack.explain')}</Text>
      {employers.length > 1 && (
        <Select
          label={t('pack.employer')}
          options={employers.map(({ companyId, companyName }) => ({ value: companyId, label: companyName }))}
          {...form.field('companyId')}
        />
      )}
      <YearRange
        value={form.values}
        onChange={({ from, to }) => {
          form.set('from', from);
          form.set('to', to);
        }}
      />
      <Columns minWidth={140}>
        <DateField label={t('common:word.from')} {...form.field('from')} />
        <DateField label={t('common:word.to')} {...form.field('to')} />
      </Columns>
    </FormDialog>
  );
}
