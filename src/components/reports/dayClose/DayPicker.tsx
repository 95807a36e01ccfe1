import { useTranslation } from 'react-i18next';

import { shiftDate } from '../../../utils/dateRanges';
import { DateTimeField } from '../../forms/DateFields';
import { Column, IconButton, Row } from '../../ui';

interface DayPickerProps {
  value: string;
  minimumDay: string | null | undefined;
  maximumDay: string;
  onChange: (day: string) => void;
}

export function DayPicker({ value, minimumDay, maximumDay, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const firstDay = minimumDay ?? '';

  function clampDay(day: string): string {
    if (day < firstDay) return firstDay;
    return day > maximumDay ? maximumDay : day;
  }

  return (
    <Row gap="sm">
      <Column grow>
        <DateTimeField
          isLabelHidden
          mode="date"
          label={t('reports.dayClose.day')}
          value={value}
          onChange={(day) => onChange(clampDay(day))}
        />
      </Column>
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t('reports.dayClose.previousDay')}
        disabled={value <= firstDay}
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
