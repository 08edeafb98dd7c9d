import type { LocalDate } from '@timekeeping/rules';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null | undefined;
  /** Browsers give '' while the date is incomplete. */
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
}

export function DateField(props: DateFieldProps) {
  return <Field {...props}>{(aria) => <MomentInput {...props} mode="date" aria={aria} />}</Field>;
}
