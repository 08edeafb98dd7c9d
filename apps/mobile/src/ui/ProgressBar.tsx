import { View } from 'react-native';
import { type Tone, useTheme } from './theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, tone = 'action' }: { value: number; label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: 1, overflow: 'hidden', backgroundColor: colors.line }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors[tone] }} />
    </View>
  );
}
