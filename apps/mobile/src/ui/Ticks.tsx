import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { sharedStyle } from './shared-style';

interface TicksProps extends Pick<ViewProps, 'style'> {
  /** The number of spaces between marks. Every fifth mark is a long one. */
  count: number;
  color: string;
  from: 'top' | 'bottom';
}

const markStyle = sharedStyle((height: number, backgroundColor: string) => ({ width: 1, height, backgroundColor }));

/** The engraved scale along an instrument's edge. */
export function Ticks({ count, color, from, style }: TicksProps) {
  const marks = useMemo(
    () =>
      Array.from({ length: count + 1 }, (_, mark) => mark).map((mark) => (
        <View key={mark} style={markStyle(mark % 5 === 0 ? 9 : 5, color)} />
      )),
    [count, color],
  );
  return (
    <View
      aria-hidden
      style={[
        {
          position: 'absolute',
          [from]: 0,
          flexDirection: 'row',
          justifyContent: 'space-between',
          pointerEvents: 'none',
        },
        { alignItems: from === 'top' ? 'flex-start' : 'flex-end' },
        style,
      ]}
    >
      {marks}
    </View>
  );
}

/** A count that sets the marks about 10 points apart and ends on a long one. */
export const ticksAcross = (width: number): number => Math.max(1, Math.round(width / 50)) * 5;
