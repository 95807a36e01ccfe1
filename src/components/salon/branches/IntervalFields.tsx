import { useTranslation } from 'react-i18next';

import type { OpeningHoursInterval } from '../../../api/generated';
import { formatInterval } from '../../../utils/openingHours';
import { DateTimeField } from '../../forms/DateFields';
import { Badge, Column, IconButton, Row } from '../../ui';

const TIME_NAMES = ['opensAt', 'closesAt'] as const;

interface IntervalFieldsProps {
  interval: OpeningHoursInterval;
  isRemovable: boolean;
  onChange: (interval: OpeningHoursInterval) => void;
  onRemove: () => void;
}

export function IntervalFields({ interval, isRemovable, onChange, onRemove }: IntervalFieldsProps) {
  const { t } = useTranslation();
  const closesAfterMidnight =
    interval.closesAt <= interval.opensAt && interval.closesAt !== '00:00';
  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-end">
        {TIME_NAMES.map((name) => (
          <Column key={name} grow>
            <DateTimeField
              mode="time"
              label={t(`branches.hours.${name}`)}
              value={interval[name]}
              onChange={(time) => onChange({ ...interval, [name]: time })}
            />
          </Column>
        ))}
        {isRemovable && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('branches.hours.removeInterval', { interval: formatInterval(interval) })}
            onPress={onRemove}
          />
        )}
      </Row>
      {closesAfterMidnight && <Badge tone="neutral" label={t('branches.hours.overnight')} />}
    </Column>
  );
}
