import { useTranslation } from '@/i18n';
import { copyText } from '../copyText';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { Input } from './Input';

export function CopyField({ label, hint, value }: { label: string; hint?: string; value: string }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint}>
      {(aria) => (
        <Input
          {...aria}
          mono
          readOnly
          selectTextOnFocus
          value={value}
          trailing={
            <IconButton icon="copy" tone="action" label={t('form.copyOf', { label })} onPress={() => copyText(value)} />
          }
        />
      )}
    </Field>
  );
}
