import { useState } from 'react';
import { Field, type FieldProps } from './Field';
import { OptionsDialog } from './OptionsDialog';
import type { Option } from './options';
import { PickerButton } from './PickerButton';

export interface SelectLook<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  hideLabel?: boolean;
  /** Shows initials beside each option. */
  people?: boolean;
  searchLabel?: string;
}

type SelectProps<Value> = SelectLook<Value> & { value: Value | null | undefined } & (
    | { noneLabel?: undefined; onChange: (value: NoInfer<Value>) => void }
    /** Adds a first option that means null, such as "All teams". */
    | { noneLabel: string; onChange: (value: NoInfer<Value> | null) => void }
  );

export function Select<Value extends string | number>(props: SelectProps<Value>) {
  const { label, value = null, noneLabel, placeholder, disabled, people, searchLabel } = props;
  const [open, setOpen] = useState(false);
  const options: readonly Option<Value | null>[] = noneLabel
    ? [{ value: null, label: noneLabel }, ...props.options]
    : props.options;

  function pick(picked: Value | null) {
    setOpen(false);
    if (picked !== null) props.onChange(picked);
    else if (props.noneLabel !== undefined) props.onChange(null);
  }

  return (
    <Field {...props}>
      {(aria) => (
        <>
          <PickerButton
            aria={aria}
            icon="chevronDown"
            text={options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            disabled={disabled}
            onPress={() => setOpen(true)}
          />
          {open && (
            <OptionsDialog
              title={label}
              options={options}
              chosen={[value]}
              people={people}
              searchLabel={searchLabel}
              onPick={pick}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </Field>
  );
}
