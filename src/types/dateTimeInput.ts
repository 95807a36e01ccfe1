export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** 'yyyy-MM-dd' for a date, 'HH:mm' for a time. */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}
