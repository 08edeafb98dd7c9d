import { type ReactNode, useState } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { mix, tint, useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** A solid `#RRGGBB` background. Without one, only hovering and pressing show a wash. */
  fill?: string;
  style?: ViewProps['style'];
  /** The place or the record that is open. */
  'aria-current'?: boolean | 'page' | 'date';
  children?: ReactNode;
}

// react-native-web presses only buttons with Space, but people expect it of these too.
const PRESSED_BY_SPACE: unknown[] = ['checkbox', 'switch', 'radio', 'tab', 'row'];

/** Phones know neither table rows nor `aria-current`. */
const forPhones = (role: PressableProps['role'], current: TouchableProps['aria-current']) => ({
  role: role === 'row' ? 'button' : role,
  'aria-selected': current === true || current === 'page' || undefined,
});

/** The base of everything that can be pressed, so that it all answers a finger, a mouse and a keyboard alike. */
export function Touchable({ fill, style, role = 'button', disabled, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);

  const pressBySpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || event.target !== event.currentTarget || disabled) return;
    event.preventDefault();
    (event.currentTarget as unknown as HTMLElement).click();
  };

  return (
    <Pressable
      {...(Platform.OS === 'web' ? { role } : forPhones(role, props['aria-current']))}
      disabled={disabled}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onKeyDown={Platform.OS === 'web' && PRESSED_BY_SPACE.includes(role) ? pressBySpace : undefined}
      {...props}
      style={({ pressed }) => {
        const wash = pressed ? 0.14 : hovered && !disabled ? 0.06 : 0;
        const backgroundColor = fill ? mix(fill, colors.text, wash) : tint(colors.text, wash);
        return [{ backgroundColor }, disabled && { opacity: 0.5 }, style];
      }}
    />
  );
}
