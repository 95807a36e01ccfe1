import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OpeningHoursSheet } from './OpeningHoursSheet';
import type { PublicBranchResponse } from '../../../api/generated';
import { usePosition } from '../../../hooks/device/position';
import { sizes, spacing } from '../../../theme';
import { calculateDistanceMeters, formatDistance } from '../../../utils/geography';
import { formatDayHours, getDayIntervals } from '../../../utils/openingHours';
import { formatBranchTitle, joinDetails } from '../../../utils/text';
import { Badge, Column, Icon, Row, Text, Touchable } from '../../ui';
import { formatOpeningStatus } from '../nearby/branchStatus';

// The flat projection loses accuracy beyond this.
const MAX_SHOWN_DISTANCE_METERS = 100_000;

interface BranchSummaryProps {
  salonName: string;
  takesTopups: boolean;
  branch: PublicBranchResponse;
}

export function BranchSummary({ salonName, takesTopups, branch }: BranchSummaryProps) {
  const { t } = useTranslation();
  const position = usePosition();
  const distanceMeters =
    position?.status === 'available'
      ? calculateDistanceMeters(position.coordinates, branch)
      : Infinity;
  const distance = distanceMeters <= MAX_SHOWN_DISTANCE_METERS && formatDistance(distanceMeters);

  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="title">
          {formatBranchTitle(salonName, branch.name)}
        </Text>
        {branch.status.isOpen ? (
          <Badge hasDot tone="success" label={t('discovery.opening.open')} />
        ) : (
          <Badge tone="neutral" label={t('discovery.opening.closed')} />
        )}
      </Row>
      <Row gap="sm">
        <Icon name="location-outline" color="textMuted" size={sizes.iconSmall} />
        <Text selectable variant="secondary">
          {joinDetails(`${branch.address}, ${branch.city}`, distance)}
        </Text>
      </Row>
      <HoursRow branch={branch} />
      <Row gap="sm" style={styles.topupRow}>
        <Icon name="wallet-outline" color="textMuted" size={sizes.iconSmall} />
        <Text variant="secondary">
          {t(takesTopups ? 'topups.atSalon.available' : 'topups.atSalon.unavailable')}
        </Text>
      </Row>
    </Column>
  );
}

function HoursRow({ branch }: { branch: PublicBranchResponse }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hours, upcomingClosedDates, status } = branch;
  const weekday = getISODay(parseISO(status.localDate));
  const hasHoursToday =
    status.changesAt !== null &&
    getDayIntervals(hours, weekday).length > 0 &&
    !upcomingClosedDates.includes(status.localDate);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.hoursRow}>
        <Icon name="time-outline" color="textMuted" size={sizes.iconSmall} />
        <Text variant="secondary">
          {hasHoursToday
            ? t('discovery.detail.today', { hours: formatDayHours(hours, weekday) })
            : formatOpeningStatus(status)}
        </Text>
        <Text variant="label" color="accent" style={styles.link}>
          {t('discovery.detail.allHours')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <OpeningHoursSheet
          branch={branch}
          currentWeekday={weekday}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the lines close together despite the full-size touch target.
  hoursRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  // It overlaps the touch target of the row above.
  topupRow: { pointerEvents: 'none' },
  link: { flexShrink: 0 },
});
