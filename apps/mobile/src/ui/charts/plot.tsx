import type { ViewStyle } from 'react-native';
import { Rect } from 'react-native-svg';
import { mix, type Palette, type Tone, useTheme } from '../theme';
import { Legend, SWATCH } from './Legend';
import { Bracket } from './marks';
import { scaleMarks } from './scale';

/** One figure of a row, as a chart draws it and a table shows it. */
export interface Measure<Row> {
  label: string;
  value: (row: Row) => number;
  text: (row: Row) => string;
  tone?: Tone;
  /** An outline, so that it differs from its neighbour by more than colour. */
  hollow?: boolean;
}

export interface Plot<Row> {
  /** What the chart says, for those who cannot see it. */
  description: string;
  rows: readonly Row[];
  /** Stacked from the baseline on. */
  series: readonly Measure<Row>[];
  /** Drawn as a bracket, like a shift on a timeline. */
  target?: Measure<Row>;
  /** `per` is how much of a value makes one unit of the scale. */
  unit: { per: number; text: (units: number) => string };
  /** Written at the end of each bar. */
  note?: Measure<Row>;
}

type Look = Pick<Measure<never>, 'tone' | 'hollow'>;

export function fillOf({ tone = 'muted', hollow }: Look, colors: Palette) {
  const borderColor = colors[tone];
  const backgroundColor = hollow ? mix(colors.face, borderColor, 0.22) : borderColor;
  return { backgroundColor, borderColor, borderWidth: hollow ? 1 : 0 } satisfies ViewStyle;
}

export function Swatch(look: Look) {
  const { backgroundColor, borderColor } = fillOf(look, useTheme().colors);
  return <Rect {...SWATCH} fill={backgroundColor} stroke={borderColor} strokeWidth={2} />;
}

/** Adjustments can make a figure negative. It then draws nothing, and its text tells. */
export const drawnOf = <Row,>(series: Plot<Row>['series'], row: Row) => series.filter(({ value }) => value(row) > 0);

export const stackOf = <Row,>(series: Plot<Row>['series'], row: Row): number =>
  drawnOf(series, row).reduce((sum, { value }) => sum + value(row), 0);

/** The scale's marks, and the share of its length that a value takes. */
export function scaleOf<Row>({ rows, series, target, unit }: Plot<Row>) {
  const highest = Math.max(0, ...rows.map((row) => Math.max(stackOf(series, row), target?.value(row) ?? 0)));
  const marks = scaleMarks(highest / unit.per);
  const top = (marks.at(-1) as number) * unit.per;
  return { marks, shareOf: (value: number) => value / top };
}

/** With a row, the key also reads out its figures. */
export function PlotKey<Row>({ rows, series, target, row }: Plot<Row> & { row?: Row }) {
  const { colors } = useTheme();
  const labelOf = ({ label, text }: Measure<Row>) => (row ? `${label} ${text(row)}` : label);
  const entries = series
    .filter(({ value }) => rows.some((each) => value(each) !== 0))
    .map((measure) => ({ label: labelOf(measure), swatch: <Swatch {...measure} /> }));
  const bracket = target && {
    label: labelOf(target),
    swatch: <Bracket {...SWATCH} y={2} height={6} colors={colors} />,
  };
  return <Legend entries={bracket ? [...entries, bracket] : entries} />;
}
