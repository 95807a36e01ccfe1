import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { Button, Row } from '../components/ui';
import { spacing, useColors } from '../theme';
import type { DateTimeInputProps } from '../types/device';
import { formatDate } from '../utils/dates';

// A time is edited on this date, which has no daylight saving transition.
const REFERENCE_DATE = '2001-01-01';

export function NativeDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  const colors = useColors();
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: parseISO(isDate ? value : `${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <Row>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.accent}
          accessibilityLabel={accessibilityLabel}
        />
      </Row>
    );
  }
  const text = isDate ? formatDate(value) : value;
  return (
    <Button
      variant="secondary"
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      label={text}
      aria-label={`${accessibilityLabel}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={{ paddingHorizontal: spacing.sm }}
    />
  );
}
