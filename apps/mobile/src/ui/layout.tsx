import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export interface StackProps extends ViewProps {
  /** In points, on the 4-point grid. */
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Stack({ gap = 12, padding, align, justify, grow, style, ...props }: StackProps) {
  const layout = { gap, padding, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1, minWidth: 0, minHeight: 0 }, style]} />;
}

export function Row({ gap = 8, align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
