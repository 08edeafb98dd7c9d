import { useEffect, useMemo, useState } from 'react';
import { deviceTimeZone, errorMessage, useTranslation } from '@/i18n';
import type { FieldProps } from './Field';
import { loadZones } from './loadZones';
import { Select } from './Select';
import { type Zone, zoneOptions } from './zoneOptions';

interface TimeZoneFieldProps extends FieldProps {
  /** An IANA name. An empty value becomes the device's zone. */
  value: string | null | undefined;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange, error, ...field }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const [zones, setZones] = useState<Zone[]>([]);
  const [failure, setFailure] = useState<string>();
  const current = value || deviceTimeZone();
  const options = useMemo(() => zoneOptions(zones, current), [zones, current]);

  useEffect(() => {
    loadZones().then(setZones, (cause) => setFailure(errorMessage(cause)));
  }, []);

  useEffect(() => {
    if (!value) onChange(current);
  }, [value, current, onChange]);

  return (
    <Select
      {...field}
      error={error ?? failure}
      options={options}
      value={current}
      onChange={onChange}
      searchLabel={t('form.searchZones')}
    />
  );
}
