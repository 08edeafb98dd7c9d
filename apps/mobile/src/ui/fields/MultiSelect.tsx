import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { Actions } from '../Actions';
import { Button } from '../Button';
import { toggled } from '../choices';
import { Field } from './Field';
import { OptionsDialog } from './OptionsDialog';
import type { Option } from './options';
import { PickerButton } from './PickerButton';
import type { SelectLook } from './Select';

interface MultiSelectProps<Value> extends SelectLook<Value> {
  value: readonly Value[] | undefined;
  onChange: (value: NoInfer<Value>[]) => void;
}

const NAMED_UP_TO = 2;

export function MultiSelect<Value extends string | number>({
  options,
  value = [],
  onChange,
  placeholder,
  people,
  searchLabel,
  ...field
}: MultiSelectProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const summary =
    value.length > NAMED_UP_TO
      ? t('form.chosen', { count: value.length })
      : options
          .filter((option) => value.includes(option.value))
          .map(({ label }) => label)
          .join(', ');

  const footer = (shown: readonly Option<Value>[]) => {
    const withShown = [...new Set([...value, ...shown.map((option) => option.value)])];
    const complete = withShown.length === value.length;
    return (
      <Actions>
        <Button
          label={t(complete ? 'action.clear' : 'action.selectAll')}
          onPress={() => onChange(complete ? [] : withShown)}
        />
        <Button variant="primary" label={t('action.done')} onPress={close} />
      </Actions>
    );
  };

  return (
    <Field {...field}>
      {(aria) => (
        <>
          <PickerButton
            aria={aria}
            icon="chevronDown"
            text={summary || undefined}
            placeholder={placeholder}
            disabled={field.disabled}
            onPress={() => setOpen(true)}
          />
          {open && (
            <OptionsDialog
              multiple
              title={field.label}
              options={options}
              chosen={value}
              people={people}
              searchLabel={searchLabel}
              onPick={(picked) => onChange(toggled(value, picked))}
              onClose={close}
              footer={footer}
            />
          )}
        </>
      )}
    </Field>
  );
}
