import type { Period } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { Columns, Select } from '@/ui';

/** Earlier ones can still be given as dates. */
const YEARS_OFFERED = 12;

export const wholeYears = (first: number, last: number): Period => ({ from: `${first}-01-01`, to: `${last}-12-31` });

/** Sets a range to whole years. An end that lies inside a year shows as none. */
export function YearRange({ value, onChange }: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation('receipts');
  const thisYear = new Date().getFullYear();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back));
  const options = years.map((year) => ({ value: year, label: year }));
  const first = years.find((year) => value.from === `${year}-01-01`);
  const last = years.find((year) => value.to === `${year}-12-31`);
  return (
    <Columns minWidth={140}>
      <Select
        label={t('years.first')}
        placeholder={t('years.choose')}
        options={options}
        value={first}
        onChange={(year) => onChange(wholeYears(Number(year), Math.max(Number(year), Number(last ?? year))))}
      />
      <Select
        label={t('years.last')}
        placeholder={t('years.choose')}
        options={options}
        value={last}
        onChange={(year) => onChange(wholeYears(Math.min(Number(year), Number(first ?? year)), Number(year)))}
      />
    </Columns>
  );
}
