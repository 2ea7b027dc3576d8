import type { FieldFrameProps } from './FieldFrame';

/** How each mode's value is written. It is always the estate's wall clock. */
export const TIME_FORMATS = { datetime: 'YYYY-MM-DDTHH:mm', date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface TimeFieldProps extends FieldFrameProps {
  label: string;
  mode?: keyof typeof TIME_FORMATS;
  value: string;
  onChange(value: string): void;
}
