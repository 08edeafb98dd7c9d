import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { type Tone, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
  tone?: Tone;
}

const DIAL = 88;

export function EmptyState({ icon, title, message, action, tone = 'muted' }: EmptyStateProps) {
  const { colors } = useTheme();
  const scale = useTextScale();
  const marks = (count: number, length: number, color: string) => {
    const r = (DIAL - length) / 2;
    const dashes = [1.25, (2 * Math.PI * r) / count - 1.25];
    return (
      <Circle
        cx={DIAL / 2}
        cy={DIAL / 2}
        r={r}
        fill="none"
        stroke={color}
        strokeWidth={length}
        strokeDasharray={dashes}
      />
    );
  };
  return (
    <Stack align="center" justify="center" gap={16} style={{ paddingVertical: 40, paddingHorizontal: 24 / scale }}>
      <Stack aria-hidden align="center" justify="center" style={{ width: DIAL, height: DIAL }}>
        <View style={{ position: 'absolute' }}>
          <Svg width={DIAL} height={DIAL}>
            {marks(60, 4, colors.line)}
            {marks(12, 8, colors.edge)}
          </Svg>
        </View>
        <Icon name={icon} size={32} tone={tone} />
      </Stack>
      <Stack gap={4} style={{ width: '100%', maxWidth: 380 * scale }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Stack>
  );
}
