/** Values are wall-clock text without a time zone: `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  minDate?: string;
  maxDate?: string;
  /** For a date that is usually years away, such as a birth date. */
  startsWithYear?: boolean;
  onSelect: (value: string) => void;
  onClose: () => void;
}
