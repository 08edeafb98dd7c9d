import type { LocalTime } from '@timekeeping/rules';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';

interface TimeFieldProps extends FieldProps {
  value: LocalTime | null | undefined;
  /** Browsers give '' while the time is incomplete. */
  onChange: (time: LocalTime) => void;
}

export function TimeField(props: TimeFieldProps) {
  return <Field {...props}>{(aria) => <MomentInput {...props} mode="time" aria={aria} />}</Field>;
}
