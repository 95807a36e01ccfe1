import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatOpeningStatus, getQueueBadge, formatShortWait } from './branchStatus';
import type { NearbySalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { formatDistance } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Card, Column, Row, Skeleton, Text } from '../../ui';

const PHOTO_SIZE = 80;

export function SalonRow({ salon }: { salon: NearbySalonResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonId, branchId, name, branchName, distanceMeters, status, lowestMemberPriceCents } =
    salon;
  const badge = getQueueBadge(status);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
    >
      <SalonPhoto salonName={name} photoUrl={salon.coverUrl} height={PHOTO_SIZE} />
      <Column grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {joinDetails(name, branchName !== name && branchName)}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            distanceMeters !== null && formatDistance(distanceMeters),
            formatOpeningStatus(status),
          )}
        </Text>
        <Row wrap gap="xs" justify="space-between" style={styles.footer}>
          <Badge tone={badge.tone} label={joinDetails(badge.label, formatShortWait(status))} />
          {lowestMemberPriceCents !== null && (
            <Row gap="xs" align="baseline">
              <Text variant="secondary">{t('discovery.from')}</Text>
              <Text variant="cardTitle" color="accent">
                {formatMoney(lowestMemberPriceCents)}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function SalonRowSkeletons() {
  return (
    <Column gap="md">
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={PHOTO_SIZE} width={PHOTO_SIZE} />
          <Column grow gap="sm">
            <Skeleton height={spacing.lg} width="60%" />
            <Skeleton height={spacing.md} width="80%" />
            <Skeleton height={spacing.gutter} width="35%" />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm + 2,
  },
  footer: { marginTop: spacing.xs },
});
