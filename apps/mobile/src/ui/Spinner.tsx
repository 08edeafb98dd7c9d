import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from './Icon';
import { type Tone, useTheme } from './theme';

/** Decoration, like an icon. It is a still hourglass for those who have asked for less motion. */
export function Spinner({ size, tone }: { size: number; tone: Tone | 'onTone' }) {
  const { colors } = useTheme();
  if (useReducedMotion()) return <Icon name="hourglass" size={size} tone={tone} />;
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[tone]} />
    </View>
  );
}
