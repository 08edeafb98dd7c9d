import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { noonOf, twoDigits } from '@/i18n/format';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme';
import type { MomentInputProps } from './moment';
import { PickerButton } from './PickerButton';

// The system's pickers deal in instants. Here those only carry wall-clock digits, read and written on the device's
// own clock, and a time sits on a day when no zone changed its clocks.
const MODES = {
  date: {
    toPicker: noonOf,
    fromPicker: (at: Date) => `${at.getFullYear()}-${twoDigits(at.getMonth() + 1)}-${twoDigits(at.getDate())}`,
  },
  time: {
    toPicker: (time: string) => new Date(`2021-06-15T${time}:00`),
    fromPicker: (at: Date) => `${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`,
  },
};

export function MomentInput({ mode, aria, value, onChange, min, max, disabled }: MomentInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState<Date>();
  const { toPicker, fromPicker } = MODES[mode];
  const limits = {
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };

  function pick(at: Date) {
    setDraft(undefined);
    onChange(fromPicker(at));
  }

  function open() {
    const start = toPicker(value || fromPicker(new Date()));
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: start,
      is24Hour: format.uses24Hours,
      onValueChange: (_, at) => pick(at),
    });
  }

  const text = value ? (mode === 'date' ? format.date(value, 'withYear') : format.clock(value)) : undefined;
  return (
    <>
      <PickerButton
        aria={aria}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        text={text}
        disabled={disabled}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={aria['aria-label']}
          width={400}
          onClose={() => setDraft(undefined)}
          footer={<Button variant="primary" label={t('action.done')} onPress={() => pick(draft)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            locale={format.languageTag}
            accentColor={colors.action}
            onValueChange={(_, at) => setDraft(at)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
