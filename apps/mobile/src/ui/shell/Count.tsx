import { View } from 'react-native';
import { Text } from '../Text';
import { radius, useTheme } from '../theme';

/** How many things wait behind a place in the navigation. */
export function Count({ count }: { count: number | undefined }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View
      style={{
        minWidth: 18,
        paddingHorizontal: 4,
        paddingVertical: 1,
        borderRadius: radius.mark,
        backgroundColor: colors.caution,
      }}
    >
      <Text variant="caption" mono strong align="center" style={{ color: colors.onTone }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
