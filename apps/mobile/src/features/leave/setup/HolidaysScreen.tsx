import { useState } from 'react';
import { type Holiday, useHolidayPlaces, useHolidays } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { optionsOf } from '@/features/setup/parts';
import { SectionScreen } from '@/features/setup/SectionScreen';
import { WithCompany } from '@/features/setup/WithCompany';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Face, QueryView, Row, Select, Text } from '@/ui';
import { HolidayRows } from '../BranchHolidays';
import { useThisYear, YearPicker } from '../YearPicker';
import { CalendarRow } from './CalendarRow';
import { HolidayDialog } from './HolidayDialog';

export function HolidaysScreen() {
  const { t } = useTranslation(['leave', 'common']);
  const [branchId, setBranchId] = useState(useWorkspace().branchId);
  const [year, setYear] = useState(useThisYear());
  const [open, setOpen] = useState<{ holiday?: Holiday }>();
  const places = useHolidayPlaces(branchId).data;
  return (
    <SectionScreen section="holidays">
      <WithCompany>
        {({ branches }) =>
          branches.length > 1 && (
            <Select
              label={t('common:word.branch')}
              options={optionsOf(branches)}
              value={branchId}
              onChange={setBranchId}
            />
          )
        }
      </WithCompany>
      <QueryView query={useHolidays(branchId, year)}>
        {({ holidays, ...calendar }) => (
          <>
            {places && <CalendarRow branchId={branchId} calendar={calendar} places={places} />}
            <Row wrap justify="space-between">
              <YearPicker year={year} onChange={setYear} />
              <Button icon="plus" label={t('holidays.add')} onPress={() => setOpen({})} />
            </Row>
            {holidays.length > 0 ? (
              <HolidayRows holidays={holidays} onOpen={(holiday) => setOpen({ holiday })} />
            ) : (
              <Face>
                <EmptyState icon="calendar" title={t('holidays.empty', { year })} message={t('holidays.emptyHint')} />
              </Face>
            )}
            <Text variant="caption" tone="muted">
              {t('holidays.credit')}
            </Text>
          </>
        )}
      </QueryView>
      {open && <HolidayDialog {...open} branchId={branchId} onSaved={setYear} onClose={() => setOpen(undefined)} />}
    </SectionScreen>
  );
}
