import type { LocalDate } from '@timekeeping/rules';
import type { LeaveDay } from '@/data/leave';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section, Text } from '@/ui';
import { useLeaveWords } from './useLeaveWords';

function Minutes({ minutes }: { minutes: number }) {
  return (
    <Text mono strong>
      {useFormat().duration(minutes)}
    </Text>
  );
}

/** A period's leave, the latest first, beside its worked days. */
export function LeaveDays({ leave, onOpen }: { leave: readonly LeaveDay[]; onOpen: (date: LocalDate) => void }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const words = useLeaveWords();
  if (leave.length === 0) return null;
  const totals = new Map<string, number>();
  for (const { typeName, minutes } of leave) totals.set(typeName, (totals.get(typeName) ?? 0) + minutes);
  return (
    <Section
      title={t('title')}
      description={[...totals].map(([name, sum]) => `${name} ${format.duration(sum)}`).join(' · ')}
    >
      <Face rows>
        {[...leave].reverse().map(({ date, part, typeName, minutes }) => (
          <ListRow
            key={date + part}
            icon="leave"
            title={words.when({ from: date, to: date, part })}
            subtitle={typeName}
            trailing={<Minutes minutes={minutes} />}
            onPress={() => onOpen(date)}
          />
        ))}
      </Face>
    </Section>
  );
}

/** One day's leave, with where its minutes come from. */
export function LeaveOnDay({ day: { leave } }: { day: { leave: readonly LeaveDay[] } }) {
  const { t } = useTranslation('leave');
  if (leave.length === 0) return null;
  return (
    <Section title={t('onLeave')}>
      <Face rows>
        {leave.map(({ part, basis, typeName, minutes, payCode, paid }) => (
          <ListRow
            key={part}
            icon="leave"
            title={`${typeName} · ${t(`part.${part}`)}`}
            subtitle={[
              t(`explain.${basis === 'scheduled' || basis === 'contract_day' ? basis : 'standard'}`, {
                context: part === 'whole' ? undefined : 'half',
              }),
              t(paid ? 'explain.paid' : 'explain.unpaid', { payCode }),
            ].join(' ')}
            trailing={<Minutes minutes={minutes} />}
          />
        ))}
      </Face>
    </Section>
  );
}
