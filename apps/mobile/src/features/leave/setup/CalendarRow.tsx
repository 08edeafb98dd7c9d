import { HolidayCalendar } from '@timekeeping/contract';
import { useState } from 'react';
import { followCalendar, type HolidayPlaces } from '@/data/leave';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Face, FormDialog, ListRow, Select, Text, toast, useForm } from '@/ui';

interface CalendarProps {
  branchId: string;
  calendar: HolidayPlaces['suggested'];
  places: HolidayPlaces;
}

const optionsOf = (places: { code: string; name: string }[]) =>
  places.map(({ code, name }) => ({ value: code, label: name }));

function CalendarDialog({ branchId, calendar, places, onClose }: CalendarProps & { onClose: () => void }) {
  const { t } = useTranslation('leave');
  const { companyId } = useWorkspace();
  const form = useForm(HolidayCalendar, calendar.country ? calendar : places.suggested, async (chosen) => {
    await followCalendar({ companyId, branchId, ...chosen });
    toast.success(t('saved'));
    onClose();
  });
  const regions = places.countries.find(({ code }) => code === form.values.country)?.regions ?? [];
  return (
    <FormDialog form={form} title={t('calendar.title')} onClose={onClose}>
      <Select
        {...form.field('country')}
        label={t('calendar.country')}
        noneLabel={t('calendar.none')}
        options={optionsOf(places.countries)}
        onChange={(country: string | null) => {
          form.set('country', country);
          form.set('region', null);
        }}
      />
      {regions.length > 0 && (
        <Select
          {...form.field('region')}
          label={t('calendar.region')}
          noneLabel={t('calendar.national')}
          options={optionsOf(regions)}
        />
      )}
      <Text variant="small" tone="muted">
        {t('calendar.effect')}
      </Text>
    </FormDialog>
  );
}

/** Which country's holidays a branch follows. */
export function CalendarRow(props: CalendarProps) {
  const { t } = useTranslation('leave');
  const [open, setOpen] = useState(false);
  const { calendar, places } = props;
  const shown = calendar.country ? calendar : places.suggested;
  const country = places.countries.find(({ code }) => code === shown.country);
  const name = [country?.regions.find(({ code }) => code === shown.region)?.name, country?.name]
    .filter(Boolean)
    .join(', ');
  const words = calendar.country
    ? { title: name, subtitle: t('calendar.follows') }
    : { title: t('calendar.choose'), subtitle: name && t('calendar.suggested', { name }), tone: 'action' as const };
  return (
    <>
      <Face rows>
        <ListRow icon="globe" {...words} onPress={() => setOpen(true)} />
      </Face>
      {open && <CalendarDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
