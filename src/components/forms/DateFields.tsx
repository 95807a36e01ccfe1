import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { DateTimeInputProps } from '../../types/device';
import type { DateRange } from '../../utils/dateRanges';
import { Column, Field, Row } from '../ui';

interface DateRangeFieldsProps extends Required<DateRange> {
  onChange: (range: Required<DateRange>) => void;
}

/** Moving one bound past the other moves both, so the range is never reversed. */
export function DateRangeFields({ fromDate, toDate, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Column style={styles.field}>
        <DateTimeField
          mode="date"
          label={t('reports.period.from')}
          value={fromDate}
          onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
        />
      </Column>
      <Column style={styles.field}>
        <DateTimeField
          mode="date"
          label={t('reports.period.to')}
          value={toDate}
          onChange={(date) =>
            onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })
          }
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '47%' },
});

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'accessibilityLabel'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
}

/** A labelled field that opens the platform's date or time picker. */
export function DateTimeField({ label, isLabelHidden, error, ...inputProps }: DateTimeFieldProps) {
  const { DateTimeInput } = useDependencies();
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error}>
      <DateTimeInput accessibilityLabel={label} {...inputProps} />
    </Field>
  );
}
