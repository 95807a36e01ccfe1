import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { BranchValues } from './branchSchema';
import { DayHoursSheet } from './DayHoursSheet';
import { formatDayHours, formatWeekday, WEEKDAYS } from '../../utils/openingHours';
import { Icon, ListRow, Row, RowGroup, Text } from '../ui';

export function OpeningHoursField() {
  const { value: hours, onChange } = useController<BranchValues, 'hours'>({ name: 'hours' }).field;
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday)}
            trailing={
              <Row gap="xs">
                <Text color="textMuted" align="right">
                  {formatDayHours(hours, weekday, '\n')}
                </Text>
                <Icon name="chevron-forward" color="text" />
              </Row>
            }
            onPress={() => setEditedWeekday(weekday)}
          />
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
