import { type ReactNode, useId } from 'react';
import { Heading } from '../Heading';
import { Touchable } from '../Touchable';
import { radius, size } from '../theme';
import { Field, type FieldProps } from './Field';

export interface ToggleProps extends FieldProps {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
}

/** The row that a switch and a checkbox share: pressing anywhere on it flips the value. */
export function Toggle({
  kind,
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
  children,
}: ToggleProps & { kind: 'switch' | 'checkbox'; children: ReactNode }) {
  const hintId = useId();
  return (
    <Field hideLabel label={label} error={error}>
      {(aria) => (
        <Touchable
          {...aria}
          role={kind}
          aria-checked={Boolean(value)}
          aria-describedby={aria['aria-describedby'] ?? (hint ? hintId : undefined)}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={{
            flexDirection: kind === 'switch' ? 'row-reverse' : 'row',
            alignItems: 'center',
            gap: 12,
            minHeight: size.target,
            marginHorizontal: -8,
            paddingHorizontal: 8,
            paddingVertical: 4,
            borderRadius: radius.face,
          }}
        >
          {children}
          <Heading title={label} subtitle={hint} subtitleId={hintId} />
        </Touchable>
      )}
    </Field>
  );
}
