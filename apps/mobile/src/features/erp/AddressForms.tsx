import { ErpAddress } from '@timekeeping/contract';
import { connectErp } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Banner, Face, FormActions, FormDialog, Stack, Text, TextField, toast, useForm } from '@/ui';

export function ConnectForm({ onConnect }: { onConnect: (url: string) => Promise<void> }) {
  const { t } = useTranslation('erp');
  const form = useForm(ErpAddress, { url: '' }, ({ url }) => onConnect(url));
  return (
    <Face gap={16}>
      <Stack gap={4}>
        <Text strong>{t('intro.title')}</Text>
        <Text tone="muted">{t('intro.message')}</Text>
      </Stack>
      <TextField {...form.field('url')} kind="url" label={t('address.label')} hint={t('address.hint')} />
      <Banner icon="show" message={t('intro.shared')} />
      <FormActions form={form} submitLabel={t('address.connect')} />
    </Face>
  );
}

export function AddressDialog({ url, onClose }: { url: string; onClose: () => void }) {
  const { t } = useTranslation(['erp', 'setup']);
  const { companyId } = useWorkspace();
  const form = useForm(ErpAddress, { url }, async (address) => {
    await connectErp({ companyId, ...address, keepSecret: true });
    toast.success(t('setup:saved'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t('address.change')} onClose={onClose}>
      <TextField
        {...form.field('url')}
        autoFocus
        kind="url"
        label={t('address.label')}
        hint={t('address.changeHint')}
      />
    </FormDialog>
  );
}
