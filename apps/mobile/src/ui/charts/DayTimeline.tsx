import { HOUR, type Instant, localTime } from '@timekeeping/rules';
import { View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useFormat, useTranslation } from '@/i18n';
import { Stack } from '../layout';
import { useTextScale } from '../text-scale';
import { fonts, tint, useTheme } from '../theme';
import { useWidth } from '../useWidth';
import { Legend, SWATCH } from './Legend';
import { BandMark, Bracket } from './marks';
import { axisOf, type Band, bandsOf, hourMarks, type Span, type TimelineDay } from './timeline';

interface DayTimelineProps extends TimelineDay {
  timeZone: string;
  now: Instant;
  /** For list rows: low, with no labels. */
  compact?: boolean;
  /** From `sharedAxis`, so that rows line up. */
  axis?: Span;
  legend?: boolean;
}

const FULL = { bracket: 7, top: 12, band: 24, tick: 8, labels: 19 };
const COMPACT = { bracket: 4, top: 6, band: 10, tick: 3, labels: 0 };
const LABEL_WIDTH = 36;

export function DayTimeline({ stints, shifts, timeZone, now, compact, axis, legend }: DayTimelineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const scale = useTextScale();
  const { bracket, top, band, tick, labels } = compact ? COMPACT : FULL;
  const height = top + band + tick + 1 + labels * scale;
  const range = axis ?? axisOf({ stints, shifts }, now);
  const bands = bandsOf(stints, now);
  const hours = hourMarks(range, timeZone);

  const xOf = (at: Instant) => ((at - range.start) / (range.end - range.start)) * width;
  const across = ({ start, end }: Span) => ({ x: xOf(start), width: Math.max(2, xOf(end) - xOf(start)), colors });
  const hourWidth = xOf(range.start + HOUR);
  const labelEvery = [1, 2, 3, 4, 6, 12].find((step) => step * hourWidth >= LABEL_WIDTH * scale) ?? 24;
  const labelled = compact
    ? []
    : hours
        .map((at) => ({ x: xOf(at), hour: Number(localTime(at, timeZone).slice(0, 2)) }))
        .filter(({ x, hour }) => hour % labelEvery === 0 && x > 10 * scale && x < width - 10 * scale);
  const ticks = (xs: number[], length: number) =>
    xs.map((x) => `M${Math.round(x) + 0.5} ${top + band + 1}v${length}`).join('');
  const quarters =
    compact || hourWidth < 24
      ? []
      : [...hours, (hours.at(-1) ?? 0) + HOUR].flatMap((at) => [1, 2, 3].map((n) => xOf(at) - (n * hourWidth) / 4));
  const running = bands.find((each) => each.running);

  function describe({ kind, start, end, running }: Band) {
    const time = format.time(start, timeZone);
    if (kind === 'unclosed') return t('timeline.work', { span: t('timeline.unclosed', { time }) });
    return t(`timeline.${kind}`, {
      span: running ? t('timeline.running', { time }) : format.timeRange(start, end, timeZone),
    });
  }
  const description = [
    ...shifts.map(({ start, end }) => t('timeline.shift', { span: format.timeRange(start, end, timeZone) })),
    ...(bands.length > 0 ? bands.map(describe) : [t('timeline.empty')]),
  ].join('. ');

  return (
    <Stack gap={8}>
      <View accessible role="img" aria-label={description} onLayout={onLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            <Rect y={top} width={width} height={band} fill={tint(colors.muted, 0.12)} />
            {shifts.map((shift) => (
              <Bracket key={shift.start} {...across(shift)} height={bracket} />
            ))}
            {bands.map((each) => (
              <BandMark
                key={`${each.kind}${each.start}-${each.end}`}
                kind={each.kind}
                {...across(each)}
                y={top}
                height={band}
              />
            ))}
            <Path d={ticks(quarters, tick / 2)} stroke={colors.line} />
            <Path d={ticks(hours.map(xOf), tick)} stroke={colors.edge} />
            {running && <Rect x={xOf(running.end)} y={top - 3} width={2} height={band + 6} fill={colors.text} />}
            {labelled.map(({ x, hour }) => (
              <SvgText
                key={x}
                x={x}
                y={height - 4}
                textAnchor="middle"
                fontFamily={fonts.mono}
                fontSize={12 * scale}
                fill={colors.muted}
              >
                {format.hour(hour)}
              </SvgText>
            ))}
          </Svg>
        )}
      </View>
      {legend && (
        <Legend
          entries={[
            { label: t('timeline.legend.work'), swatch: <BandMark kind="work" {...SWATCH} colors={colors} /> },
            { label: t('timeline.legend.break'), swatch: <BandMark kind="break" {...SWATCH} colors={colors} /> },
            { label: t('timeline.legend.shift'), swatch: <Bracket {...SWATCH} y={2} height={6} colors={colors} /> },
          ]}
        />
      )}
    </Stack>
  );
}
