import { CODED_KINDS, PayrollSettings } from '@timekeeping/contract';
import { savePayrollSettings, usePayrollSettings } from '@/data/exports';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Columns, Divider, Face, FormActions, QueryView, Section, Text, TextField, toast, useForm } from '@/ui';
import { PREMIUM_FIGURES } from '../../explain/figures';
import { SectionScreen } from '../../setup/SectionScreen';
import { ColumnsField } from './ColumnsField';
import { PayrollIdsRow } from './PayrollIds';

export function PayrollFilesScreen() {
  const query = usePayrollSettings();
  if (query.data) return <SettingsForm settings={query.data} />;
  return (
    <SectionScreen section="payroll-files">
      <QueryView query={query}>{() => null}</QueryView>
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
  const codes = (premium: boolean) => (
    <Columns minWidth={120}>
      {CODED_KINDS.filter((kind) => PREMIUM_FIGURES.includes(kind) === premium).map((kind) => (
        <TextField key={kind} kind="code" label={t(`field.${kind}`)} {...form.field(`payCodes.${kind}`)} />
      ))}
    </Columns>
  );
  return (
    <SectionScreen section="payroll-files" footer={<FormActions form={form} />}>
      <Section title={t('setup.codes')} description={t('setup.codesHint')}>
        <Face gap={16}>
          {codes(false)}
          <Divider />
          {codes(true)}
          <Text variant="small" tone="muted">
            {t('setup.premiumsHint')}
          </Text>
        </Face>
      </Section>
      <Section title={t('setup.providers')} description={t('setup.providersHint')}>
        <Face gap={16}>
          <Columns minWidth={200}>
            <TextField kind="code" label={t('setup.adpCompanyCode')} {...form.field('adpCompanyCode')} />
            <TextField kind="code" label={t('setup.paychexClientId')} {...form.field('paychexClientId')} />
          </Columns>
        </Face>
        <Face rows>
          <PayrollIdsRow />
        </Face>
      </Section>
      <Section title={t('setup.columns')} description={t('setup.columnsHint')}>
        <Face>
          <ColumnsField {...form.field('columns')} />
        </Face>
      </Section>
    </SectionScreen>
  );
}
