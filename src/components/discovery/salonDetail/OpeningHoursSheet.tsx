import { useTranslation } from 'react-i18next';

import type { PublicBranchResponse } from '../../../api/generated';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatDayHours, formatWeekday, WEEKDAYS } from '../../../utils/openingHours';
import { Banner, Column, Row, Sheet, Text } from '../../ui';

interface OpeningHoursSheetProps {
  branch: PublicBranchResponse;
  currentWeekday: number;
  onClose: () => void;
}

export function OpeningHoursSheet({ branch, currentWeekday, onClose }: OpeningHoursSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = branch.upcomingClosedDates.map((date) => formatDate(date, 'd MMM')).join(', ');

  return (
    <Sheet title={t('discovery.detail.openingHours')} subtitle={branch.name} onClose={onClose}>
      <Column>
        {WEEKDAYS.map((weekday) => {
          const isToday = weekday === currentWeekday;
          const variant = isToday ? 'button' : 'body';
          return (
            <Row
              key={weekday}
              accessible
              gap="xs"
              justify="space-between"
              style={[styles.day, isToday && styles.today]}
            >
              <Text variant={variant} style={styles.weekday}>
                {formatWeekday(weekday)}
              </Text>
              <Text variant={variant} align="right">
                {formatDayHours(branch.hours, weekday)}
              </Text>
            </Row>
          );
        })}
      </Column>
      {dates !== '' && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          message={t('discovery.detail.closedDates', { dates })}
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
  today: { backgroundColor: colors.tint },
  weekday: { flexShrink: 0 },
}));
