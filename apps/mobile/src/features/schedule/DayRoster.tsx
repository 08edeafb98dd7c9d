import { datesIn, type LocalDate, weekdayOf } from '@timekeeping/rules';
import { useState } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import {
  choiceKeys,
  choiceTabStop,
  Divider,
  Face,
  Icon,
  LongList,
  mix,
  Row,
  radius,
  Stack,
  Text,
  Touchable,
  useTheme,
} from '@/ui';
import { HolidayNames } from '../leave/marks';
import { DaySlots } from './DaySlots';
import { Hours, PersonAndHours } from './Hours';
import { byFirstStart, totalOn } from './plan';
import type { WeekViewProps } from './WeekGrid';

/** The week on a phone: a strip of its days, and one day's people. */
export function DayRoster({ week, today, onPress }: WeekViewProps) {
  const { from, to, members } = week;
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const [weekday, setWeekday] = useState(weekdayOf(today));
  const dates = datesIn(from, to);
  const date = dates.find((day) => weekdayOf(day) === weekday) ?? from;
  const total = totalOn(members, date);

  return (
    <Stack grow gap={8}>
      <Row gap={0} role="tablist" {...choiceKeys} aria-label={t('week.days')}>
        {dates.map((day) => (
          <DayTab
            key={day}
            date={day}
            people={totalOn(members, day).people}
            isToday={day === today}
            selected={day === date}
            onPress={() => setWeekday(weekdayOf(day))}
          />
        ))}
      </Row>
      <Face grow padding={0} gap={0}>
        <Row wrap justify="space-between" style={{ paddingHorizontal: 12, paddingVertical: 8, rowGap: 0 }}>
          <Text variant="label" role="heading" aria-level={2}>
            {format.date(date)}
          </Text>
          <HolidayNames week={week} date={date} />
          <Hours forecast={total} />
        </Row>
        <Divider />
        <LongList
          data={byFirstStart(members, date)}
          keyExtractor={({ membershipId }) => membershipId}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: member }) => (
            <Row padding={6} style={{ paddingLeft: 12 }}>
              <Stack grow>
                <PersonAndHours member={member} words="inWeek" />
              </Stack>
              <Stack style={{ width: '42%' }}>
                <DaySlots member={member} date={date} onPress={onPress} />
              </Stack>
            </Row>
          )}
        />
      </Face>
    </Stack>
  );
}

interface DayTabProps {
  date: LocalDate;
  people: number;
  isToday: boolean;
  selected: boolean;
  onPress: () => void;
}

function DayTab({ date, people, isToday, selected, onPress }: DayTabProps) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const { colors } = useTheme();
  const day = Number(date.slice(8));
  const tone = isToday ? 'action' : undefined;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      {...choiceTabStop(selected)}
      aria-current={isToday ? 'date' : undefined}
      aria-label={t('week.day', { weekday: format.weekday(date), day, people: t('hours.people', { count: people }) })}
      onPress={onPress}
      fill={selected ? mix(colors.face, colors.action, 0.12) : undefined}
      style={{
        flex: 1,
        alignItems: 'center',
        paddingVertical: 4,
        borderRadius: radius.face,
        borderWidth: 2,
        borderColor: selected ? colors.action : 'transparent',
      }}
    >
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.1}>
        {format.weekday(date)}
      </Text>
      <Text
        variant="heading"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        style={isToday && { textDecorationLine: 'underline' }}
      >
        {day}
      </Text>
      <Row gap={2}>
        <Icon name="user" size={11} tone="muted" />
        <Text variant="caption" mono tone="muted" maxFontSizeMultiplier={1.1}>
          {people}
        </Text>
      </Row>
    </Touchable>
  );
}
