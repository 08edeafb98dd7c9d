import type { Period } from '@timekeeping/rules';
import { View, type ViewStyle } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { useTextScale } from '../text-scale';
import { useTheme } from '../theme';
import type { Measure } from './plot';

export const CAPTION = { variant: 'caption', tone: 'muted' } as const;
const HEIGHT = 56;
const NOTE_ROOM = 20;

interface WeekBandProps<Week> {
  rows: readonly Week[];
  measure: Measure<Week>;
  /** Whether each week's figure fits over its bar. If not, only the ends of the scale are written. */
  noted: boolean;
  gutter: number;
  slotOf: (week: Week) => { style: ViewStyle };
  barOf: (week: Week) => ViewStyle;
}

/** A figure too small to see beside the columns, under them on a scale of its own. It may fall below zero. */
export function WeekBand<Week extends Period>({ rows, measure, noted, gutter, slotOf, barOf }: WeekBandProps<Week>) {
  const { colors } = useTheme();
  const scale = useTextScale();
  const noteRoom = NOTE_ROOM * scale;
  const values = rows.map(measure.value);
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  if (least === most) return null;
  const heightOf = (value: number) => (Math.abs(value) / (most - least)) * HEIGHT;
  const zero = heightOf(least) + (least < 0 ? noteRoom : 0);
  const ends = [values.indexOf(most), values.indexOf(least)];

  function bar(week: Week, index: number) {
    const value = measure.value(week);
    const height = value === 0 ? 0 : Math.max(2, heightOf(value));
    const { style, ...pointing } = slotOf(week);
    // A figure that is wider than the last slot would stick out of the chart.
    const atEdge = !noted && index === rows.length - 1;
    const backgroundColor = colors[measure.tone ?? 'muted'];
    return (
      <View key={week.from} {...pointing} style={[style, { height: zero + heightOf(most) + noteRoom }]}>
        <View
          style={[
            barOf(week),
            { position: 'absolute', bottom: value < 0 ? zero - height : zero, height, backgroundColor },
          ]}
        />
        {value !== 0 && (noted || ends.includes(index)) && (
          <Text
            {...CAPTION}
            mono
            strong
            align={atEdge ? 'right' : 'center'}
            tone="text"
            style={{
              position: 'absolute',
              width: 80 * scale,
              right: atEdge ? 0 : undefined,
              bottom: value < 0 ? zero - height - 18 * scale : zero + height + 2,
            }}
          >
            {measure.text(week)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Stack gap={4}>
      <Text variant="label">{measure.label}</Text>
      <Row gap={0} style={{ marginLeft: gutter }}>
        <View
          style={{ position: 'absolute', left: 0, right: 0, bottom: zero - 1, height: 1, backgroundColor: colors.edge }}
        />
        {rows.map(bar)}
      </Row>
    </Stack>
  );
}
