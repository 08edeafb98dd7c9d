import { datesIn, type LocalDate } from '@timekeeping/rules';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Week } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Face, LongList, mix, Row, Stack, Text, useTextScale, useTheme } from '@/ui';
import { HolidayNames } from '../leave/marks';
import { DaySlots } from './DaySlots';
import { Hours, PersonAndHours } from './Hours';
import { type Slot, totalOf, totalOn } from './plan';

export interface WeekViewProps {
  week: Week;
  today: LocalDate;
  /** Left out for someone who only reads. */
  onPress?: (slot: Slot) => void;
}

/** Below this the grid scrolls sideways. */
const MIN_WIDTH = 700;

export function WeekGrid({ week, today, onPress }: WeekViewProps) {
  const { from, to, members } = week;
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  // Where a scroll bar takes room from the rows, the headings and totals narrow with them.
  const [rowWidth, setRowWidth] = useState<number>();
  const frame = { dates: datesIn(from, to), today };
  const label = t('week.grid', { range: format.dateRange(from, to) });

  function heading(date: LocalDate) {
    const tone = date === today ? 'action' : undefined;
    return (
      <Stack gap={0}>
        <Text variant="label" tone={tone}>
          {date === today ? t('common:word.today') : format.weekday(date)}
        </Text>
        <Text strong tone={tone}>
          {format.date(date, 'short')}
        </Text>
        <HolidayNames week={week} date={date} />
      </Stack>
    );
  }

  function total(title: string, forecast: ReturnType<typeof totalOf>) {
    return (
      <Stack gap={0}>
        <Text variant="small" strong>
          {title}
        </Text>
        <Hours forecast={forecast} />
      </Stack>
    );
  }

  return (
    <Face grow padding={0}>
      <ScrollView horizontal contentContainerStyle={{ flex: 1, minWidth: MIN_WIDTH * useTextScale() }}>
        <View role="table" aria-label={label} style={{ flex: 1 }}>
          <GridRow
            {...frame}
            kind="head"
            width={rowWidth}
            first={<Text variant="label">{t('hours.people', { count: members.length })}</Text>}
            cell={heading}
          />
          <LongList
            data={members}
            keyExtractor={({ membershipId }) => membershipId}
            ListHeaderComponent={<View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)} />}
            renderItem={({ item: member }) => (
              <GridRow
                {...frame}
                kind="body"
                first={<PersonAndHours member={member} />}
                cell={(date) => <DaySlots member={member} date={date} onPress={onPress} />}
              />
            )}
          />
          <GridRow
            {...frame}
            kind="foot"
            width={rowWidth}
            first={total(t('common:word.total'), totalOf(members))}
            cell={(date) => {
              const day = totalOn(members, date);
              return total(t('hours.people', { count: day.people }), day);
            }}
          />
        </View>
      </ScrollView>
    </Face>
  );
}

interface GridRowProps {
  kind: 'head' | 'body' | 'foot';
  dates: LocalDate[];
  today: LocalDate;
  width?: number;
  first: ReactNode;
  cell: (date: LocalDate) => ReactNode;
}

function GridRow({ kind, dates, today, width, first, cell }: GridRowProps) {
  const { colors } = useTheme();
  const fill = kind === 'body' ? colors.face : mix(colors.face, colors.ground, 0.5);
  const rule = kind === 'foot' ? { borderTopWidth: 1 } : { borderBottomWidth: 1 };
  return (
    <Row role="row" gap={0} align="stretch" style={[rule, { width, borderColor: colors.line, backgroundColor: fill }]}>
      <View
        role={kind === 'head' ? 'columnheader' : 'rowheader'}
        style={{ width: '19%', justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 6 }}
      >
        {first}
      </View>
      {dates.map((date, column) => (
        <View
          // biome-ignore lint/suspicious/noArrayIndexKey: a column keeps its cells when the week changes
          key={column}
          role={kind === 'head' ? 'columnheader' : 'cell'}
          style={[
            { flex: 1, minWidth: 0, borderLeftWidth: 1, borderColor: colors.line },
            date === today && { backgroundColor: mix(fill, colors.action, 0.07) },
          ]}
        >
          <View style={{ flexGrow: 1, padding: kind === 'body' ? 4 : 8 }}>{cell(date)}</View>
        </View>
      ))}
    </Row>
  );
}
