import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const KINDS = {
  whole: { pattern: /^\d*$/, keypad: { inputMode: 'numeric' } },
  decimal: { pattern: /^\d*[.,]?\d*$/, keypad: { inputMode: 'decimal' } },
  // iOS's number pads have no minus sign.
  signed: {
    pattern: /^-?\d*[.,]?\d*$/,
    keypad: { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' },
  },
} satisfies Record<string, { pattern: RegExp; keypad: InputProps }>;

interface NumberFieldProps extends FieldProps, Pick<InputProps, 'unit' | 'placeholder' | 'ref'> {
  value: number | null | undefined;
  /** Null when the field is empty. */
  onChange: (value: number | null) => void;
  onSubmit?: () => void;
  kind?: keyof typeof KINDS;
}

function parseNumber(text: string): number | null {
  const value = Number.parseFloat(text.replace(',', '.'));
  return Number.isNaN(value) ? null : value;
}

export function NumberField({
  label,
  hint,
  error,
  value = null,
  onChange,
  onSubmit,
  kind = 'whole',
  ...props
}: NumberFieldProps) {
  // What was typed stays as it is ("1,", "-") for as long as it means the value.
  const [typed, setTyped] = useState('');
  const { decimalSign } = useFormat();
  const { pattern, keypad } = KINDS[kind];

  function type(text: string) {
    if (!pattern.test(text.trim())) return;
    setTyped(text.trim());
    onChange(parseNumber(text));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {(aria) => (
        <Input
          {...aria}
          {...keypad}
          {...props}
          mono
          value={parseNumber(typed) === value ? typed : String(value ?? '').replace('.', decimalSign)}
          onChangeText={type}
          onSubmitEditing={() => onSubmit?.()}
        />
      )}
    </Field>
  );
}
