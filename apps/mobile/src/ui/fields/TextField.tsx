import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  url: { ...verbatim, inputMode: 'url' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { ...verbatim, mono: true },
  digits: { ...verbatim, mono: true, inputMode: 'numeric' },
} satisfies Record<string, InputProps>;

interface TextFieldProps
  extends FieldProps,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'maxLength' | 'autoFocus' | 'autoComplete' | 'onBlur'> {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Enter, or the keyboard's return key, in a single-line field. */
  onSubmit?: () => void;
  /** Chooses the keypad, autofill and capitals. */
  kind?: keyof typeof KINDS;
  ref?: InputProps['ref'];
}

export function TextField({ label, hint, error, value, onChange, onSubmit, kind = 'text', ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const counter = props.multiline && props.maxLength ? `${value?.length ?? 0}/${props.maxLength}` : undefined;
  const reveal = secret && (
    <IconButton
      icon={revealed ? 'hide' : 'show'}
      tone="muted"
      label={t(revealed ? 'form.hidePassword' : 'form.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      {(aria) => (
        <Input
          {...aria}
          {...KINDS[kind]}
          {...props}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={props.multiline ? undefined : () => onSubmit?.()}
          secureTextEntry={secret && !revealed}
          trailing={reveal}
        />
      )}
    </Field>
  );
}
