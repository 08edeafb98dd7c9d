import type { ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, size, useTheme } from './theme';

interface ButtonProps extends Pick<ViewProps, 'style' | 'aria-label' | 'testID'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
}

const INK = { primary: 'onTone', secondary: 'text', danger: 'error', quiet: 'action' } as const;

export function Button({ label, onPress, variant = 'secondary', icon, busy, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const ink = INK[variant];
  const { fill, border } = {
    primary: { fill: colors.action, border: colors.action },
    secondary: { fill: colors.face, border: colors.edge },
    danger: { fill: colors.face, border: colors.error },
    quiet: { fill: undefined, border: 'transparent' },
  }[variant];

  return (
    <Touchable
      {...props}
      fill={fill}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          minHeight: size.target,
          maxWidth: '100%',
          paddingVertical: 8,
          paddingHorizontal: variant === 'quiet' ? 12 : 16,
          borderRadius: radius.face,
          borderWidth: 1,
          borderColor: border,
          outlineOffset: 2,
        },
        style,
      ]}
    >
      {busy ? <Spinner size={18} tone={ink} /> : icon && <Icon name={icon} size={18} tone={ink} />}
      <Text strong align="center" style={{ color: colors[ink] }}>
        {label}
      </Text>
    </Touchable>
  );
}
