import { View, type ViewStyle } from 'react-native';
import { Text } from '../Text';
import { radius, useTheme } from '../theme';

/** How many things wait behind a place in the navigation. */
export function Count({ count, style }: { count: number | undefined; style?: ViewStyle }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View
      style={[
        {
          minWidth: 18,
          paddingHorizontal: 4,
          paddingVertical: 1,
          borderRadius: radius.mark,
          backgroundColor: colors.caution,
        },
        style,
      ]}
    >
      <Text variant="caption" mono strong align="center" maxFontSizeMultiplier={1.3} style={{ color: colors.onTone }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
