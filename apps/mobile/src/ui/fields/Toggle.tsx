import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../Text';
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
  return (
    <Field hideLabel label={label} error={error}>
      {(aria) => (
        <Touchable
          {...aria}
          role={kind}
          aria-checked={Boolean(value)}
          accessibilityHint={hint}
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
          <Stack grow gap={0}>
            <Text>{label}</Text>
            {hint ? (
              <Text variant="small" tone="muted">
                {hint}
              </Text>
            ) : null}
          </Stack>
        </Touchable>
      )}
    </Field>
  );
}
