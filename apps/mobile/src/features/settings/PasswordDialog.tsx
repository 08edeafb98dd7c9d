import { ChangePassword } from '@timekeeping/contract';
import { changePassword } from '@/data/account';
import { useTranslation } from '@/i18n';
import { FormDialog, Stack, Text, TextField, toast, useForm } from '@/ui';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useForm(ChangePassword, { currentPassword: '', password: '' }, async (passwords) => {
    await changePassword(passwords);
    toast.success(t('auth:passwordChanged'));
    onClose();
  });
  return (
    <FormDialog title={t('password.title')} form={form} onClose={onClose}>
      <Stack role="form" gap={16}>
        <Text tone="muted">{t('password.effect')}</Text>
        <TextField kind="password" label={t('password.current')} {...form.field('currentPassword')} />
        <TextField
          kind="newPassword"
          label={t('auth:newPassword')}
          hint={t('auth:passwordHint')}
          {...form.field('password')}
        />
      </Stack>
    </FormDialog>
  );
}
