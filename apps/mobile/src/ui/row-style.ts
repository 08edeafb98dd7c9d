import type { ViewStyle } from 'react-native';
import { mix, size, useTheme } from './theme';

export const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: size.row,
  paddingHorizontal: 16,
  paddingVertical: 8,
} satisfies ViewStyle;

/** The chosen row has a bar at its edge, so that its tint does not have to tell alone. */
export function useActiveRow(active: boolean | undefined): { fill?: string; bar?: ViewStyle } {
  const { colors } = useTheme();
  if (!active) return {};
  return { fill: mix(colors.face, colors.action, 0.1), bar: { boxShadow: `inset 3px 0 0 ${colors.action}` } };
}
