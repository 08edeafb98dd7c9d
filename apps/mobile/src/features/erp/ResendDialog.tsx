import { ErpResend } from '@timekeeping/contract';
import { localDate } from '@timekeeping/rules';
import { resendToErp } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { DateField, FormDialog, toast, useForm } from '@/ui';

export function ResendDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('erp');
  const { companyId, timeZone } = useWorkspace();
  const today = localDate(Date.now(), timeZone);
  const form = useForm(ErpResend, { from: `${today.slice(0, 8)}01` }, async ({ from }) => {
    await resendToErp({ companyId, from });
    toast.success(t('resend.started'));
    onClose();
  });
  return (
    <FormDialog form={form} title={t('resend.title')} submitLabel={t('resend.submit')} onClose={onClose}>
      <DateField {...form.field('from')} max={today} label={t('resend.from')} hint={t('resend.hint')} />
    </FormDialog>
  );
}
