import { DAY, instantOf } from '@timekeeping/rules';
import { View } from 'react-native';
import { tint, useTheme } from '@/ui';
import { isOvernight, type ShiftTimes } from './plan';

const MARKS = [0, 6, 12, 18, 24];

const percentOfDay = (time: string) => (instantOf('1970-01-01', time, 'UTC') / DAY) * 100;

/** A shift on a 24-hour scale, so that early, late and night shifts differ at a glance. The next morning is paler. */
export function DayScale({ times }: { times: ShiftTimes }) {
  const { colors } = useTheme();
  const [start, end] = [percentOfDay(times.startLocal), percentOfDay(times.endLocal)];
  const band = (from: number, to: number, backgroundColor: string) => (
    <View
      style={{ position: 'absolute', top: 1, bottom: -1, left: `${from}%`, width: `${to - from}%`, backgroundColor }}
    />
  );
  return (
    <View
      aria-hidden
      style={{
        height: 5,
        flexDirection: 'row',
        justifyContent: 'space-between',
        borderBottomWidth: 1,
        borderColor: colors.line,
      }}
    >
      {MARKS.map((hour) => (
        <View key={hour} style={{ width: 1, backgroundColor: colors.line }} />
      ))}
      {band(start, isOvernight(times) ? 100 : end, colors.muted)}
      {isOvernight(times) && band(0, end, tint(colors.muted, 0.4))}
    </View>
  );
}
