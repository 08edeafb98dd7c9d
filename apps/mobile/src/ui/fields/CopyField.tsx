import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from '@/i18n';
import { IconButton } from '../IconButton';
import { toast } from '../toast';
import { Field } from './Field';
import { Input } from './Input';

export function CopyField({ label, hint, value }: { label: string; hint?: string; value: string }) {
  const { t } = useTranslation();

  async function copy() {
    if (await setStringAsync(value).catch(() => false)) toast.success(t('form.copied'));
    else toast.error(t('form.copyFailed'));
  }

  return (
    <Field label={label} hint={hint}>
      {(aria) => (
        <Input
          {...aria}
          mono
          readOnly
          selectTextOnFocus
          value={value}
          trailing={<IconButton icon="copy" tone="action" label={t('form.copyOf', { label })} onPress={copy} />}
        />
      )}
    </Field>
  );
}
