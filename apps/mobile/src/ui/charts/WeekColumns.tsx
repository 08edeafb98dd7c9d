import { daysBetween, type Period } from '@timekeeping/rules';
import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { useTextScale } from '../text-scale';
import { tint, useIsWide, useTheme } from '../theme';
import { useWidth } from '../useWidth';
import { drawnOf, fillOf, type Measure, type Plot, PlotKey, scaleOf, stackOf } from './plot';
import { CAPTION, WeekBand } from './WeekBand';

const LABEL_WIDTH = 56;
const CHARACTER_WIDTH = 7.5;
const HEADROOM = 20;

/** A column for each week. Pointing at one, or touching it, reads out its figures; part weeks are paler. */
export function WeekColumns<Week extends Period>({ band, ...plot }: Plot<Week> & { band?: Measure<Week> }) {
  const { description, rows, series, target, unit, note } = plot;
  const { colors } = useTheme();
  const format = useFormat();
  const height = useIsWide() ? 168 : 136;
  const [width, onLayout] = useWidth();
  const [pointed, setPointed] = useState<string>();
  const scale = useTextScale();
  const [labelWidth, headroom] = [LABEL_WIDTH * scale, HEADROOM * scale];

  const { marks, shareOf } = scaleOf(plot);
  const heightOf = (value: number) => shareOf(value) * height;
  const widestOf = (texts: string[]) => Math.max(0, ...texts.map(({ length }) => length)) * CHARACTER_WIDTH * scale + 6;
  const gutter = widestOf(marks.map(unit.text));
  const slot = Math.max(1, (width - gutter) / rows.length);
  const barWidth = Math.min(56, slot * (target ? 0.5 : 0.66));
  const labelEvery = Math.ceil(labelWidth / slot);
  const fits = ({ text }: Measure<Week>) => widestOf(rows.map(text)) <= slot + 4;
  const notesFit = note && fits(note);
  const shown = rows.find(({ from }) => from === pointed) ?? rows.findLast((week) => stackOf(series, week) > 0);

  const barOf = ({ from, to }: Week): ViewStyle => ({ width: barWidth, opacity: daysBetween(from, to) < 6 ? 0.55 : 1 });
  function slotOf(week: Week) {
    const point = () => setPointed(week.from);
    const style: ViewStyle = {
      flex: 1,
      alignItems: 'center',
      backgroundColor: tint(colors.text, week === shown ? 0.05 : 0),
    };
    return { style, onPointerEnter: point, onTouchStart: point };
  }

  function column(week: Week) {
    const { style, ...pointing } = slotOf(week);
    const aim = target?.value(week) ?? 0;
    const peak = Math.max(aim, stackOf(series, week));
    return (
      <View
        key={week.from}
        {...pointing}
        style={[style, { height: height + headroom, flexDirection: 'column-reverse' }]}
      >
        {drawnOf(series, week).map((measure) => (
          <View
            key={measure.label}
            style={[barOf(week), fillOf(measure, colors), { height: heightOf(measure.value(week)) }]}
          />
        ))}
        {aim > 0 && (
          <View
            style={{
              position: 'absolute',
              bottom: heightOf(aim) - 5,
              width: Math.min(barWidth + 14, slot * 0.86),
              height: 6,
              borderWidth: slot > 12 ? 2 : 1,
              borderBottomWidth: 0,
              borderColor: colors.text,
            }}
          />
        )}
        {notesFit && peak > 0 && (
          <Text {...CAPTION} mono strong tone={note.tone} style={{ position: 'absolute', bottom: heightOf(peak) + 3 }}>
            {note.text(week)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Stack accessible role="img" aria-label={description} gap={8} onLayout={onLayout}>
      <View style={{ paddingLeft: gutter }}>
        {marks.map((mark) => (
          <Row
            key={mark}
            gap={6}
            style={{
              position: 'absolute',
              left: 0,
              right: 0,
              top: headroom + height - heightOf(mark * unit.per) - 8 * scale,
            }}
          >
            <Text {...CAPTION} mono align="right" style={{ width: gutter - 6 }}>
              {unit.text(mark)}
            </Text>
            <View style={{ flex: 1, height: 1, backgroundColor: mark ? colors.line : colors.edge }} />
          </Row>
        ))}
        <Row gap={0}>{rows.map(column)}</Row>
        <Row gap={0} align="flex-start" style={{ height: 8 + 16 * scale }}>
          {rows.map(({ from }, index) => {
            const labelled = index % labelEvery === 0 && (rows.length - index - 0.5) * slot > labelWidth / 4;
            return (
              <Stack key={from} grow gap={2} align="center">
                <View style={{ width: 1, height: labelled ? 6 : 3, backgroundColor: colors.edge }} />
                {labelled && (
                  <Text {...CAPTION} align="center" style={{ width: labelWidth }}>
                    {format.date(from, 'short')}
                  </Text>
                )}
              </Stack>
            );
          })}
        </Row>
      </View>
      {band && <WeekBand {...{ rows, gutter, slotOf, barOf }} measure={band} noted={fits(band)} />}
      <Row wrap gap={2} style={{ columnGap: 16 }}>
        {shown && (
          <Text variant="caption" strong>
            {format.dateRange(shown.from, shown.to)}
          </Text>
        )}
        <View style={{ flexShrink: 1 }}>
          <PlotKey {...plot} row={shown} />
        </View>
      </Row>
    </Stack>
  );
}
