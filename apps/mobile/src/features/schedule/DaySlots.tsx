import type { LocalDate, LocalTime } from '@timekeeping/rules';
import type { PlannedMember, PlannedShift } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Icon, Row, radius, Stack, size, Text, Touchable, useTheme } from '@/ui';
import { AwayBadge, awayOn } from '../leave/marks';
import { PlannedWarnings } from '../warnings/PlannedWarnings';
import { DayScale } from './DayScale';
import { Premium } from './Hours';
import { dayOf, isOvernight, type Slot } from './plan';

interface DaySlotsProps {
  member: PlannedMember;
  date: LocalDate;
  onPress?: (slot: Slot) => void;
}

/** One person's day: its shifts, or else the place to add one. */
export function DaySlots({ member, date, onPress }: DaySlotsProps) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const { colors } = useTheme();
  const day = dayOf(member, date);
  if (day) {
    return (
      <Stack gap={4}>
        <AwayBadge member={member} date={date} />
        {day.shifts.map((shift) => (
          <ShiftBlock key={shift.id} member={member} date={date} shift={shift} onPress={onPress} />
        ))}
        <Premium forecast={day} />
        <PlannedWarnings warnings={day.warningDetails} />
      </Stack>
    );
  }
  if (!onPress || awayOn(member, date) === 'whole') return <AwayBadge member={member} date={date} />;
  if (member.removed) return null;
  return (
    <>
      <AwayBadge member={member} date={date} />
      <Touchable
        aria-label={t('shift.addFor', { name: member.name, date: format.date(date) })}
        onPress={() => onPress({ member, date })}
        style={{
          flexGrow: 1,
          minHeight: size.target,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.face,
        }}
      >
        <Text aria-hidden variant="heading" style={{ color: colors.edge }}>
          +
        </Text>
      </Touchable>
    </>
  );
}

function ShiftBlock({ member, date, shift, onPress }: DaySlotsProps & { shift: PlannedShift }) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const { colors } = useTheme();
  const overnight = isOvernight(shift);
  const struck =
    awayOn(member, date) === 'whole' && ({ textDecorationLine: 'line-through', color: colors.muted } as const);
  /** "9a" for "9:00 AM", which would not fit in a cell. */
  function short(time: LocalTime) {
    if (format.uses24Hours) return time;
    const hour = Number(time.slice(0, 2));
    const minutes = time.endsWith(':00') ? '' : time.slice(2);
    return t(hour < 12 ? 'common:format.hourAm' : 'common:format.hourPm', { hour: `${hour % 12 || 12}${minutes}` });
  }
  const [from, to] = [short(shift.startLocal), short(shift.endLocal)];
  const range = t('common:format.range', { from, to });
  const times = overnight ? t('shift.overnight', { times: range }) : range;
  const frame = {
    minHeight: size.target,
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: radius.face,
    borderWidth: 1,
    borderColor: colors.line,
  } as const;
  const content = (
    <>
      <Row wrap gap={0}>
        <Text variant="small" mono strong style={struck}>
          {from}–
        </Text>
        <Text variant="small" mono strong style={struck}>
          {to}
        </Text>
      </Row>
      <Row gap={4}>
        <Stack grow>
          <DayScale times={shift} />
        </Stack>
        {overnight && (
          <Row gap={1} style={{ marginVertical: -5 }}>
            <Icon name="night" size={12} tone="muted" />
            <Text variant="caption" mono tone="muted">
              {t('shift.nextDay')}
            </Text>
          </Row>
        )}
      </Row>
    </>
  );
  if (!onPress) return <Stack style={[frame, { backgroundColor: colors.ground }]}>{content}</Stack>;
  return (
    <Touchable
      aria-label={t('shift.describe', { name: member.name, date: format.date(date), times })}
      onPress={() => onPress({ member, date, shift })}
      fill={colors.ground}
      style={frame}
    >
      {content}
    </Touchable>
  );
}
