import { View, type ViewProps, type ViewStyle } from 'react-native';
import { sharedStyle } from './shared-style';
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

const stackStyle = sharedStyle(
  (
    gap: number,
    padding?: number,
    alignItems?: StackProps['align'],
    justifyContent?: StackProps['justify'],
    grow?: boolean,
  ) => ({
    gap,
    padding,
    alignItems,
    justifyContent,
    ...(grow && { flex: 1, minWidth: 0, minHeight: 0 }),
  }),
);
const rowStyle = sharedStyle(
  (wrap?: boolean): ViewStyle => ({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }),
);
const dividerStyle = sharedStyle((backgroundColor: string) => ({ height: 1, backgroundColor }));

export function Stack({ gap = 12, padding, align, justify, grow, style, ...props }: StackProps) {
  return <View {...props} style={[stackStyle(gap, padding, align, justify, grow), style]} />;
}

export function Row({ gap = 8, align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack {...props} gap={gap} align={align} style={[rowStyle(wrap), style]} />;
}

export function Divider() {
  return <View style={dividerStyle(useTheme().colors.line)} />;
}
