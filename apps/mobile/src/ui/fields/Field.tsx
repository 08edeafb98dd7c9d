import { type ReactNode, useId } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { radius, size, useTheme } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** What ties a control to its label and to the hint or error under it. */
export interface ControlAria {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  /** Phones have no `aria-describedby`. */
  accessibilityHint?: string;
}

interface FrameProps extends FieldProps {
  /** Keeps the label for screen readers only, as in a toolbar. */
  hideLabel?: boolean;
  counter?: string;
  children: ReactNode | ((aria: ControlAria) => ReactNode);
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, hideLabel, counter, children }: FrameProps) {
  const noteId = useId();
  const aria = {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
    ...(Platform.OS !== 'web' && { accessibilityHint: error ?? hint }),
  };
  return (
    <Stack gap={6}>
      {!hideLabel && (
        <Row justify="space-between">
          <Text variant="small" strong>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" mono tone="muted">
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
      {typeof children === 'function' ? children(aria) : children}
      {error ? (
        <Row gap={6} align="flex-start">
          <Stack style={{ paddingTop: 2 }}>
            <Icon name="error" size={16} tone="error" />
          </Stack>
          <Text id={noteId} role="alert" aria-live="polite" variant="small" tone="error">
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The outline that all inputs share. */
export function useBoxStyle({ invalid, focused }: { invalid?: boolean; focused?: boolean }): ViewStyle {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.error : focused ? colors.action : colors.edge;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    borderWidth: 1,
    borderRadius: radius.face,
    borderColor,
    ...(focused && { outlineWidth: 1, outlineStyle: 'solid', outlineColor: borderColor }),
  };
}
