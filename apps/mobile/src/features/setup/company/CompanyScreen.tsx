import { CompanyFields } from '@timekeeping/contract';
import * as v from 'valibot';
import { type Company, updateCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { Face, FormActions, TextField, toast, useForm } from '@/ui';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';

const NameForm = v.pick(CompanyFields, ['name']);

export function CompanyScreen() {
  return (
    <SectionScreen section="company">
      <WithCompany>{(company) => <CompanyName key={company.name} company={company} />}</WithCompany>
    </SectionScreen>
  );
}

function CompanyName({ company }: { company: Company }) {
  const { t } = useTranslation('setup');
  const form = useForm(NameForm, { name: company.name }, async ({ name }) => {
    await updateCompany({ companyId: company.id, name });
    toast.success(t('saved'));
  });
  return (
    <Face gap={16}>
      <TextField {...form.field('name')} kind="name" label={t('company.name')} hint={t('company.nameHint')} />
      <FormActions form={form} />
    </Face>
  );
}
