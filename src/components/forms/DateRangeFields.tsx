import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeField } from './DateTimeField';
import type { DateRange } from '../../utils/dateRanges';
import { Column, Row } from '../ui';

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
