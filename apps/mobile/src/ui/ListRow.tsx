import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { mix, size, type Tone, useTheme } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A string is shown as a muted value. A pressable row must not hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  active?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: size.row,
  paddingHorizontal: 16,
  paddingVertical: 8,
} satisfies ViewStyle;

export function useActiveFill(active: boolean | undefined): string | undefined {
  const { colors } = useTheme();
  return active ? mix(colors.face, colors.action, 0.1) : undefined;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress, active, children }: ListRowProps) {
  const fill = useActiveFill(active);
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <Stack grow gap={2}>
        <Text strong tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {typeof trailing === 'string' ? (
        <Text tone="muted" align="right" style={{ maxWidth: '50%' }}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={[rowLayout, { backgroundColor: fill }]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} fill={fill} aria-current={active} style={rowLayout}>
      {content}
      <Icon name="chevronRight" size={18} tone="muted" />
    </Touchable>
  );
}
