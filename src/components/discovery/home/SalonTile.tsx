import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbySalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { formatDistance } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Card, Column, Row, Skeleton, Text } from '../../ui';
import { getWaitBadge } from '../nearby/branchStatus';

const TILE_WIDTH = 204;
const TILE_HEIGHT = 200;
const PHOTO_HEIGHT = 112;

interface SalonTileProps {
  salon: NearbySalonResponse;
  /** False when the salon's `status` is out of date. */
  showsWait: boolean;
}

export function SalonTile({ salon, showsWait }: SalonTileProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonId, branchId, name, branchName, coverUrl, distanceMeters } = salon;
  const priceCents = salon.lowestMemberPriceCents;
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const price = priceCents !== null && t('discovery.fromPrice', { price: formatMoney(priceCents) });

  return (
    <Card
      style={styles.tile}
      onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
    >
      <SalonPhoto salonName={name} photoUrl={coverUrl} height={PHOTO_HEIGHT} width="100%" />
      <Column style={styles.caption}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {branchName}
        </Text>
        <Text variant="secondary">{joinDetails(distance, price)}</Text>
      </Column>
      {showsWait && (
        <View style={styles.badge}>
          <Badge {...getWaitBadge(salon.status)} />
        </View>
      )}
    </Card>
  );
}

export function SalonTileSkeletons() {
  return (
    <Row style={styles.skeletons}>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton height={PHOTO_HEIGHT} borderRadius={radii.input} />
          <Column gap="sm" style={styles.caption}>
            <Skeleton height={spacing.lg} width="60%" />
            <Skeleton height={spacing.md} width="40%" />
            <Skeleton height={spacing.md} width="70%" />
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH,
    minHeight: TILE_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  caption: { paddingHorizontal: spacing.xs },
  badge: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
  skeletons: { marginRight: -spacing.gutter, overflow: 'hidden' },
});
