import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '@/ui';

const SIZE = 360;
const CENTRE = SIZE / 2;
const MARKS = Array.from({ length: 60 }, (_, mark) => mark);
/** A working day on a twelve-hour face. */
const DAY = [
  { from: 8, to: 12, tone: 'success' },
  { from: 12.05, to: 12.7, tone: 'caution' },
  { from: 12.75, to: 16.75, tone: 'success' },
  { from: 16.8, to: 17.5, tone: 'overtime' },
] as const;

function pointAt(hour: number, radius: number): [number, number] {
  const angle = (hour / 6) * Math.PI;
  return [CENTRE + radius * Math.sin(angle), CENTRE - radius * Math.cos(angle)];
}

const ray = (hour: number, from: number, to: number) => {
  const [[x1, y1], [x2, y2]] = [pointAt(hour, from), pointAt(hour, to)];
  return { x1, y1, x2, y2 };
};

/** A clock's sixty marks, of which those up to `minute` are lit. */
export function Bezel({ minute = -1, children }: { minute?: number; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      {MARKS.map((mark) => (
        <Line
          key={mark}
          {...ray(mark / 5, mark % 5 ? 170 : 160, 178)}
          stroke={mark <= minute ? colors.action : mark % 5 ? colors.edge : colors.text}
          strokeWidth={mark % 5 && mark > minute ? 1 : 2}
        />
      ))}
      {children}
    </Svg>
  );
}

export function Dial() {
  const { colors } = useTheme();
  return (
    <Bezel>
      <Circle cx={CENTRE} cy={CENTRE} r={136} fill="none" stroke={colors.face} strokeWidth={14} />
      {DAY.map(({ from, to, tone }) => (
        <Path
          key={from}
          d={`M ${pointAt(from, 136)} A 136 136 0 0 1 ${pointAt(to, 136)}`}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={14}
        />
      ))}
      <Line {...ray(17.5, -22, 120)} stroke={colors.text} strokeWidth={3} />
      <Circle cx={CENTRE} cy={CENTRE} r={7} fill={colors.ground} stroke={colors.text} strokeWidth={3} />
    </Bezel>
  );
}
