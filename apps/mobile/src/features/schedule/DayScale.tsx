import { DAY, instantOf } from '@timekeeping/rules';
import { View } from 'react-native';
import { useTheme } from '@/ui';
import { isOvernight, type ShiftTimes } from './plan';

const MARKS = [0, 6, 12, 18, 24];

const percentOfDay = (time: string) => (instantOf('1970-01-01', time, 'UTC') / DAY) * 100;

/** Where a shift lies between midnight and midnight, so that early, late and night shifts differ at a glance. */
export function DayScale({ times }: { times: ShiftTimes }) {
  const { colors } = useTheme();
  const left = percentOfDay(times.startLocal);
  const right = isOvernight(times) ? 0 : 100 - percentOfDay(times.endLocal);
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
      <View
        style={{
          position: 'absolute',
          top: 1,
          bottom: -1,
          left: `${left}%`,
          right: `${right}%`,
          minWidth: 2,
          backgroundColor: colors.muted,
        }}
      />
    </View>
  );
}
