import { CODED_KINDS, PayrollSettings } from '@timekeeping/contract';
import { savePayrollSettings, usePayrollSettings } from '@/data/exports';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Columns, Face, FormActions, QueryView, Section, Stack, TextField, toast, useForm } from '@/ui';
import { SectionScreen } from '../../setup/SectionScreen';
import { ColumnsField } from './ColumnsField';

export function PayrollFilesScreen() {
  return (
    <SectionScreen section="payroll-files">
      <QueryView query={usePayrollSettings()}>{(settings) => <SettingsForm settings={settings} />}</QueryView>
    </SectionScreen>
  );
}

function SettingsForm({ settings }: { settings: PayrollSettings }) {
  const { t } = useTranslation(['export', 'setup']);
  const { companyId } = useWorkspace();
  const form = useForm(PayrollSettings, settings, async (changed) => {
    await savePayrollSettings({ companyId, ...changed });
    toast.success(t('setup:saved'));
  });
  return (
    <Stack gap={16}>
      <Section title={t('setup.codes')} description={t('setup.codesHint')}>
        <Face gap={16}>
          <Columns minWidth={140}>
            {CODED_KINDS.map((kind) => (
              <TextField key={kind} kind="code" label={t(`field.${kind}`)} {...form.field(`payCodes.${kind}`)} />
            ))}
          </Columns>
        </Face>
      </Section>
      <Section title={t('setup.providers')} description={t('setup.providersHint')}>
        <Face gap={16}>
          <Columns minWidth={200}>
            <TextField kind="code" label={t('setup.adpCompanyCode')} {...form.field('adpCompanyCode')} />
            <TextField kind="code" label={t('setup.paychexClientId')} {...form.field('paychexClientId')} />
          </Columns>
        </Face>
      </Section>
      <Section title={t('setup.columns')} description={t('setup.columnsHint')}>
        <Face>
          <ColumnsField {...form.field('columns')} />
        </Face>
      </Section>
      <FormActions form={form} />
    </Stack>
  );
}
