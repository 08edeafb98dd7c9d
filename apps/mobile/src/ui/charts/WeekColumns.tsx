import { daysBetween, type Period } from '@timekeeping/rules';
import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { tint, useIsWide, useTheme } from '../theme';
import { useWidth } from '../useWidth';
import { drawnOf, fillOf, type Plot, PlotKey, scaleOf, stackOf } from './plot';

const LABEL_WIDTH = 56;
const CHARACTER_WIDTH = 7.5;
const HEADROOM = 20;
const CAPTION = { variant: 'caption', tone: 'muted', maxFontSizeMultiplier: 1 } as const;

/** A column for each week. Pointing at one, or touching it, reads out its figures; part weeks are paler. */
export function WeekColumns<Week extends Period>(plot: Plot<Week>) {
  const { description, rows, series, target, unit, note } = plot;
  const { colors } = useTheme();
  const format = useFormat();
  const height = useIsWide() ? 200 : 150;
  const [width, onLayout] = useWidth();
  const [pointed, setPointed] = useState<string>();

  const { marks, shareOf } = scaleOf(plot);
  const heightOf = (value: number) => shareOf(value) * height;
  const widestOf = (texts: string[]) => Math.max(0, ...texts.map(({ length }) => length)) * CHARACTER_WIDTH + 6;
  const gutter = widestOf(marks.map(unit.text));
  const slot = Math.max(1, (width - gutter) / rows.length);
  const barWidth = Math.min(56, slot * (target ? 0.5 : 0.66));
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const notesFit = note && widestOf(rows.map(note.text)) <= slot + 4;
  const shown = rows.find(({ from }) => from === pointed) ?? rows.findLast((week) => stackOf(series, week) > 0);

  function column(week: Week) {
    const point = () => setPointed(week.from);
    const aim = target?.value(week) ?? 0;
    const peak = Math.max(aim, stackOf(series, week));
    const bar: ViewStyle = { width: barWidth, opacity: daysBetween(week.from, week.to) < 6 ? 0.55 : 1 };
    return (
      <View
        key={week.from}
        onPointerEnter={point}
        onTouchStart={point}
        style={{
          flex: 1,
          height: height + HEADROOM,
          alignItems: 'center',
          flexDirection: 'column-reverse',
          backgroundColor: tint(colors.text, week === shown ? 0.05 : 0),
        }}
      >
        {drawnOf(series, week).map((measure) => (
          <View key={measure.label} style={[bar, fillOf(measure, colors), { height: heightOf(measure.value(week)) }]} />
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
          <Text
            {...CAPTION}
            mono
            strong
            tone={note.tone}
            style={{ position: 'absolute', bottom: heightOf(peak) + 3, backgroundColor: colors.face }}
          >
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
            style={{ position: 'absolute', left: 0, right: 0, top: HEADROOM + height - heightOf(mark * unit.per) - 8 }}
          >
            <Text {...CAPTION} mono align="right" style={{ width: gutter - 6 }}>
              {unit.text(mark)}
            </Text>
            <View style={{ flex: 1, height: 1, backgroundColor: mark ? colors.line : colors.edge }} />
          </Row>
        ))}
        <Row gap={0}>{rows.map(column)}</Row>
        <Row gap={0} align="flex-start" style={{ height: 24 }}>
          {rows.map(({ from }, index) => {
            const labelled = index % labelEvery === 0 && (rows.length - index - 0.5) * slot > LABEL_WIDTH / 4;
            return (
              <Stack key={from} grow gap={2} align="center">
                <View style={{ width: 1, height: labelled ? 6 : 3, backgroundColor: colors.edge }} />
                {labelled && (
                  <Text {...CAPTION} align="center" style={{ width: LABEL_WIDTH }}>
                    {format.date(from, 'short')}
                  </Text>
                )}
              </Stack>
            );
          })}
        </Row>
      </View>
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
