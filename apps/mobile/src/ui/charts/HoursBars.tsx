import type { LocalDate, Minutes } from '@timekeeping/rules';
import { View, type ViewStyle } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTextScale } from '../text-scale';
import { radius, tint, useTheme } from '../theme';
import { useWidth } from '../useWidth';
import { Legend } from './Legend';
import { fillOf, Swatch } from './plot';

type BarDay = { date: LocalDate } & Pick<Minutes, 'regularMin' | 'overtimeMin' | 'doubleTimeMin'>;

interface HoursBarsProps {
  /** Every date of the period, oldest first. A date with no work leaves a gap. */
  days: readonly BarDay[];
  onPress?: (date: LocalDate) => void;
  selected?: LocalDate | null;
  height?: number;
}

const BUCKETS = [
  { name: 'regular', minutes: 'regularMin', tone: 'success', hollow: true },
  { name: 'overtime', minutes: 'overtimeMin', tone: 'overtime', hollow: false },
  { name: 'doubleTime', minutes: 'doubleTimeMin', tone: 'text', hollow: false },
] as const;

const SCALE_WIDTH = 28;
const LABEL_WIDTH = 32;
const totalOf = (day: BarDay) => day.regularMin + day.overtimeMin + day.doubleTimeMin;

export function HoursBars({ days, onPress, selected, height = 112 }: HoursBarsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const scale = useTextScale();
  const [scaleWidth, labelWidth] = [SCALE_WIDTH * scale, LABEL_WIDTH * scale];

  const topHours = Math.max(8, Math.ceil(Math.max(0, ...days.map(totalOf)) / 120) * 2);
  const step = Math.ceil(topHours / 16) * 4;
  const rules = Array.from({ length: Math.floor(topHours / step) + 1 }, (_, index) => index * step);
  const heightOf = (minutes: number) => (minutes / (topHours * 60)) * height;
  const slot = (width - scaleWidth) / days.length;
  const labelEvery = slot > 0 ? Math.ceil((labelWidth - 8 * scale) / slot) : 1;
  const column: ViewStyle = {
    flex: 1,
    height,
    alignItems: 'center',
    flexDirection: 'column-reverse',
    borderRadius: radius.mark,
  };

  function bar(day: BarDay) {
    const worked = BUCKETS.filter(({ minutes }) => day[minutes] > 0);
    if (worked.length === 0) return <View key={day.date} style={column} />;
    const label = [
      format.date(day.date),
      ...worked.map(({ name, minutes }) => `${t(`hours.${name}`)} ${format.duration(day[minutes])}`),
    ].join(', ');
    const parts = worked.map(({ name, minutes, ...look }, index) => (
      <View
        key={name}
        style={{
          width: '62%',
          maxWidth: 36,
          height: Math.max(1, heightOf(day[minutes]) - (index ? 1 : 0)),
          marginBottom: index ? 1 : 0,
          ...fillOf(look, colors),
        }}
      />
    ));
    if (!onPress)
      return (
        <View key={day.date} accessible role="img" aria-label={label} style={column}>
          {parts}
        </View>
      );
    return (
      <Touchable
        key={day.date}
        aria-label={label}
        aria-current={day.date === selected}
        onPress={() => onPress(day.date)}
        style={[
          column,
          day.date === selected && { backgroundColor: tint(colors.action, 0.2), boxShadow: `0 3px 0 ${colors.action}` },
        ]}
      >
        {parts}
      </Touchable>
    );
  }

  return (
    <Stack gap={8} onLayout={onLayout}>
      <View style={{ marginTop: 8, paddingLeft: scaleWidth }}>
        {rules.map((hours) => (
          <Row
            key={hours}
            aria-hidden
            gap={6}
            style={{ position: 'absolute', left: 0, right: 0, top: height - heightOf(hours * 60) - 8 * scale }}
          >
            <Text variant="caption" mono tone="muted" align="right" style={{ width: scaleWidth - 6 }}>
              {hours}
            </Text>
            <View style={{ flex: 1, height: 1, backgroundColor: hours ? colors.line : colors.edge }} />
          </Row>
        ))}
        <Row gap={0}>{days.map(bar)}</Row>
        <Row aria-hidden gap={0} align="flex-start" style={{ height: 8 + 16 * scale }}>
          {days.map(({ date }, index) => {
            const labelled = (days.length - 1 - index) % labelEvery === 0;
            return (
              <Stack key={date} grow gap={2} align="center">
                <View style={{ width: 1, height: labelled ? 6 : 3, backgroundColor: colors.edge }} />
                {labelled && (
                  <Text variant="caption" mono tone="muted" align="center" style={{ width: labelWidth }}>
                    {days.length <= 7 ? format.weekday(date) : Number(date.slice(8))}
                  </Text>
                )}
              </Stack>
            );
          })}
        </Row>
      </View>
      <Legend
        entries={BUCKETS.filter(({ minutes }) => days.some((day) => day[minutes] > 0)).map(({ name, ...look }) => ({
          label: t(`hours.${name}`),
          swatch: <Swatch {...look} />,
        }))}
      />
    </Stack>
  );
}
