import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { Row, Stack } from '../layout';
import { useTextScale } from '../text-scale';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface DurationFieldProps extends FieldProps, Pick<InputProps, 'ref'> {
  /** In minutes. */
  value: number | null | undefined;
  /** Null when both boxes are empty. */
  onChange: (minutes: number | null) => void;
  onSubmit?: () => void;
}

type Parts = { hours: string; minutes: string };

const totalOf = ({ hours, minutes }: Parts) => (hours || minutes ? Number(hours) * 60 + Number(minutes) : null);

const partsOf = (total: number | null): Parts =>
  total === null ? { hours: '', minutes: '' } : { hours: String(Math.floor(total / 60)), minutes: String(total % 60) };

export function DurationField({ value = null, onChange, onSubmit, ref, ...field }: DurationFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(partsOf(value));
  const scale = useTextScale();
  const parts = totalOf(typed) === value ? typed : partsOf(value);

  function type(part: keyof Parts, text: string) {
    if (!/^\d{0,3}$/.test(text)) return;
    const next = { ...parts, [part]: text };
    setTyped(next);
    onChange(totalOf(next));
  }

  return (
    <Field {...field}>
      {(aria) => (
        <Row>
          {(['hours', 'minutes'] as const).map((part) => (
            <Stack grow key={part} style={{ maxWidth: 160 * scale }}>
              <Input
                {...aria}
                ref={part === 'hours' ? ref : undefined}
                aria-label={t(`form.${part}Of`, { label: field.label })}
                mono
                selectTextOnFocus
                inputMode="numeric"
                disabled={field.disabled}
                unit={t(`form.${part}`)}
                value={parts[part]}
                onChangeText={(text) => type(part, text)}
                onSubmitEditing={() => onSubmit?.()}
              />
            </Stack>
          ))}
        </Row>
      )}
    </Field>
  );
}
