import { View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { useIsLargeText } from '../text-scale';
import { useTheme } from '../theme';
import { drawnOf, fillOf, type Measure, type Plot, PlotKey, scaleOf } from './plot';

export interface Naming<Item> {
  keyOf: (item: Item) => string;
  nameOf: (item: Item) => string;
  detailOf?: (item: Item) => string;
}

const BAR_HEIGHT = 12;
const percent = (share: number) => `${share * 100}%` as const;

/** A bar for each row under its name, so that long names take nothing from the scale. `aside` is written beside the note. */
export function RankedBars<Item>({ aside, ...plot }: Plot<Item> & Naming<Item> & { aside?: Measure<Item> }) {
  const { description, rows, series, target, unit, note, keyOf, nameOf, detailOf } = plot;
  const { colors } = useTheme();
  const { marks, shareOf } = scaleOf(plot);
  const large = useIsLargeText();
  const divisions = marks.slice(1);

  const bar = (item: Item) => (
    <Stack key={keyOf(item)} gap={4}>
      <Row align="flex-end">
        <Text variant="small" strong grow numberOfLines={2}>
          {nameOf(item)}
          <Text variant="caption" tone="muted">
            {detailOf?.(item) ? `  ${detailOf(item)}` : ''}
          </Text>
        </Text>
        {aside && aside.value(item) > 0 && (
          <Text variant="small" mono strong tone={aside.tone} style={{ marginRight: 8, flexShrink: 0 }}>
            {aside.text(item)}
          </Text>
        )}
        {note && (
          <Text variant="small" mono tone={note.tone} align="right" style={!large && { maxWidth: '60%' }}>
            {note.text(item)}
          </Text>
        )}
      </Row>
      {target && (
        <View
          style={{
            width: percent(shareOf(target.value(item))),
            height: 5,
            marginBottom: -2,
            borderWidth: target.value(item) > 0 ? 1.5 : 0,
            borderBottomWidth: 0,
            borderColor: colors.muted,
          }}
        />
      )}
      <Row gap={0} style={{ height: BAR_HEIGHT, backgroundColor: colors.ground }}>
        {drawnOf(series, item).map((measure) => (
          <View
            key={measure.label}
            style={[fillOf(measure, colors), { height: BAR_HEIGHT, width: percent(shareOf(measure.value(item))) }]}
          />
        ))}
      </Row>
    </Stack>
  );

  return (
    <Stack accessible role="img" aria-label={description} gap={12}>
      {rows.map(bar)}
      <Row gap={0} style={{ borderTopWidth: 1, borderColor: colors.edge }}>
        {divisions.map((mark) => (
          <Stack key={mark} grow gap={2} align="flex-end">
            <View style={{ width: 1, height: 6, backgroundColor: colors.edge }} />
            <Text variant="caption" mono tone="muted" maxFontSizeMultiplier={1.5}>
              {unit.text(mark)}
            </Text>
          </Stack>
        ))}
      </Row>
      <PlotKey {...plot} />
    </Stack>
  );
}
