import { ForgotPassword } from '@timekeeping/contract';
import { useState } from 'react';
import { mailReset, useChannels } from '@/data/notifications';
import { useTranslation } from '@/i18n';
import { Banner, Dialog, FormActions, Text, TextField, useForm } from '@/ui';

/** Mails a link where the server can. Otherwise, and in case none comes, it says whom to ask. */
export function ForgotPasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['notifications', 'auth', 'common']);
  const canMail = useChannels().data?.channels.includes('email');
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(ForgotPassword, { email: '' }, async (input) => {
    await mailReset(input);
    setSentTo(input.email);
  });

  const asks = canMail && !sentTo;
  return (
    <Dialog
      title={t('auth:forgot.title')}
      onClose={onClose}
      footer={asks && <FormActions form={form} submitLabel={t('forgot.submit')} onCancel={onClose} />}
    >
      {asks && (
        <>
          <Text tone="muted">{t('forgot.how')}</Text>
          <TextField kind="email" autoComplete="username" label={t('common:word.email')} {...form.field('email')} />
        </>
      )}
      {sentTo && (
        <>
          <Banner icon="mail" title={t('forgot.sentTitle')} message={t('forgot.sent', { email: sentTo })} />
          <Text tone="muted">{t('forgot.noMail')}</Text>
        </>
      )}
      {!canMail && (
        <>
          <Text>{t('auth:forgot.member')}</Text>
          <Text tone="muted">{t('auth:forgot.operator')}</Text>
        </>
      )}
    </Dialog>
  );
}
