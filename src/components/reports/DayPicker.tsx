import { useTranslation } from 'react-i18next';

import { shiftDate } from '../../utils/dateRanges';
import { DateTimeField } from '../forms/DateFields';
import { Column, IconButton, Row } from '../ui';

interface DayPickerProps {
  value: string;
  maximumDay: string;
  onChange: (day: string) => void;
}

export function DayPicker({ value, maximumDay, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column grow>
        <DateTimeField
          isLabelHidden
          mode="date"
          label={t('reports.dayClose.day')}
          value={value}
          onChange={(day) => onChange(day > maximumDay ? maximumDay : day)}
        />
      </Column>
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t('reports.dayClose.previousDay')}
        onPress={() => onChange(shiftDate(value, -1))}
      />
      <IconButton
        icon="chevron-forward"
        variant="tinted"
        label={t('reports.dayClose.nextDay')}
        disabled={value >= maximumDay}
        onPress={() => onChange(shiftDate(value, 1))}
      />
    </Row>
  );
}
