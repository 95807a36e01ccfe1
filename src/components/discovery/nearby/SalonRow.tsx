import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistanceAndOpening, formatShortWait, getQueueBadge } from './branchStatus';
import type { NearbySalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { formatBranchTitle, joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Column, Row, RowGroup, Skeleton, Text, Touchable } from '../../ui';

const PHOTO_SIZE = 72;

export function SalonRow({ salon }: { salon: NearbySalonResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonId, branchId, name, status, lowestMemberPriceCents } = salon;
  const badge = getQueueBadge(status);

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
    >
      <SalonPhoto salonName={name} photoUrl={salon.coverUrl} height={PHOTO_SIZE} />
      <Column grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {formatBranchTitle(name, salon.branchName)}
        </Text>
        <Text variant="secondary">{formatDistanceAndOpening(salon)}</Text>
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
    </Touchable>
  );
}

export function SalonRowSkeletons() {
  return (
    <RowGroup>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={PHOTO_SIZE} width={PHOTO_SIZE} borderRadius={radii.input} />
          <Column grow gap="sm">
            <Skeleton height={spacing.lg} width="60%" />
            <Skeleton height={spacing.md} width="80%" />
            <Skeleton height={spacing.gutter} width="35%" />
          </Column>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  footer: { marginTop: spacing.xs },
});
