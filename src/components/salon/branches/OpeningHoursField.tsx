import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { BranchValues } from './branchSchema';
import { DayHoursSheet } from './DayHoursSheet';
import { sizes, spacing } from '../../../theme';
import { formatDayHours, formatWeekday, WEEKDAYS } from '../../../utils/openingHours';
import { Icon, Row, RowGroup, Text, Touchable } from '../../ui';

export function OpeningHoursField() {
  const { value: hours, onChange } = useController<BranchValues, 'hours'>({ name: 'hours' }).field;
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <Touchable key={weekday} onPress={() => setEditedWeekday(weekday)}>
            <Row gap="xs" style={styles.row}>
              <Row grow wrap gap="xs">
                <Text variant="cardTitle">{formatWeekday(weekday)}</Text>
                <Text color="textMuted" style={styles.hours}>
                  {formatDayHours(hours, weekday, '\n')}
                </Text>
              </Row>
              <Icon name="chevron-forward" color="text" />
            </Row>
          </Touchable>
        ))}
      </RowGroup>
      {editedWeekday !== null && (
        <DayHoursSheet
          weekday={editedWeekday}
          hours={hours}
          onChange={onChange}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  hours: { marginLeft: 'auto' },
});
