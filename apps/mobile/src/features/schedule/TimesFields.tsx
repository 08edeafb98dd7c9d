import type { ComponentProps } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { Chips, Columns, Field, NumberField, TimeField } from '@/ui';
import { isOvernight, keyOfTimes, type ShiftTimes } from './plan';

type Bound<Props> = Omit<Props, 'label'>;

interface TimesFieldsProps {
  start: Bound<ComponentProps<typeof TimeField>>;
  end: Bound<ComponentProps<typeof TimeField>>;
  pause: Bound<ComponentProps<typeof NumberField>>;
  /** Offered at one press each. */
  usual: ShiftTimes[];
}

export function TimesFields({ start, end, pause, usual }: TimesFieldsProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const times = { startLocal: start.value ?? '', endLocal: end.value ?? '', breakMin: pause.value ?? 0 };
  const overnight = times.endLocal !== '' && isOvernight(times);

  function labelOf({ startLocal, endLocal, breakMin }: ShiftTimes) {
    const range = format.clockRange(startLocal, endLocal);
    const isAmbiguous =
      usual.filter((other) => other.startLocal === startLocal && other.endLocal === endLocal).length > 1;
    return isAmbiguous ? `${range}, ${t('shift.breakOf', { count: breakMin })}` : range;
  }

  function pick(key: string) {
    const picked = usual.find((other) => keyOfTimes(other) === key) ?? times;
    start.onChange(picked.startLocal);
    end.onChange(picked.endLocal);
    pause.onChange(picked.breakMin);
  }

  return (
    <>
      {usual.length > 0 && (
        <Field label={t('shift.usual')}>
          <Chips
            label={t('shift.usual')}
            options={usual.map((option) => ({ value: keyOfTimes(option), label: labelOf(option) }))}
            value={keyOfTimes(times)}
            onChange={pick}
          />
        </Field>
      )}
      <Columns minWidth={130}>
        <TimeField label={t('common:word.start')} {...start} />
        <TimeField label={t('common:word.end')} hint={overnight ? t('shift.endsNextDay') : undefined} {...end} />
        <NumberField label={t('shift.break')} unit={t('common:form.minutes')} {...pause} />
      </Columns>
    </>
  );
}
