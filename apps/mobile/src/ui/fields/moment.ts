import type { ControlAria } from './Field';

export interface MomentInputProps {
  mode: 'date' | 'time';
  aria: ControlAria;
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  disabled?: boolean;
}
