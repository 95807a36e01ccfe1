import type { ReactNode } from 'react';

import type { CouponOfferResponse } from '../../api/generated';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { formatCouponConditions, formatCouponValue } from '../../utils/coupons';
import { Card, Column, Icon, Row, Text } from '../ui';

interface CouponCardProps {
  coupon: CouponOfferResponse;
  salonName?: string;
  isMuted?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A coupon as customers see it. */
export function CouponCard({ coupon, salonName, isMuted, trailing, onPress }: CouponCardProps) {
  const styles = useStyles();
  const accentColor = isMuted ? 'textMuted' : 'accent';
  return (
    <Card onPress={onPress} style={[styles.card, isMuted && styles.muted]}>
      <Row>
        <Icon name="pricetag-outline" color={accentColor} size={sizes.iconLarge} />
        <Column grow>
          {salonName ? (
            <Text variant="label" color={accentColor} numberOfLines={1}>
              {salonName}
            </Text>
          ) : null}
          <Row wrap gap="none" align="baseline">
            <Text variant="cardTitle" style={styles.value}>
              {formatCouponValue(coupon)}
            </Text>
            <Text variant="label">{coupon.title}</Text>
          </Row>
          <Text variant="secondary">{formatCouponConditions(coupon)}</Text>
        </Column>
        {trailing || (onPress && <Icon name="chevron-forward" />)}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingVertical: spacing.md,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  muted: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  value: { marginRight: spacing.sm },
}));
