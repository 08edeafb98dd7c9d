import { type Holiday, useHolidays } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section, Text } from '@/ui';

export function HolidayRows({ holidays, onOpen }: { holidays: Holiday[]; onOpen?: (holiday: Holiday) => void }) {
  const format = useFormat();
  return (
    <Face rows>
      {holidays.map((holiday) => (
        <ListRow
          key={holiday.date}
          title={holiday.name}
          trailing={
            <Text variant="small" mono tone="muted">
              {format.date(holiday.date)}
            </Text>
          }
          onPress={onOpen && (() => onOpen(holiday))}
        />
      ))}
    </Face>
  );
}

/** Beside one's own leave, for planning it. */
export function BranchHolidays({ year }: { year: number }) {
  const { t } = useTranslation('leave');
  const holidays = useHolidays(useWorkspace().branchId, year).data?.holidays;
  if (!holidays?.length) return null;
  return (
    <Section title={t('holidays.title')}>
      <HolidayRows holidays={holidays} />
    </Section>
  );
}
