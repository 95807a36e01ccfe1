import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CouponOfferResponse } from '../../api/generated';
import { spacing } from '../../theme';
import { formatCouponConditions, formatCouponValue } from '../../utils/coupons';
import { Column, Icon, IconCircle, Paper, Row, Text } from '../ui';

interface CouponCardProps {
  coupon: CouponOfferResponse;
  salonName?: string;
  isMuted?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A coupon as customers see it. */
export function CouponCard({ coupon, salonName, isMuted, trailing, onPress }: CouponCardProps) {
  return (
    <Paper onPress={onPress}>
      <Row style={styles.offer}>
        <IconCircle icon="pricetag-outline" tone={isMuted ? 'neutral' : 'accent'} />
        <Column grow>
          <Text variant="title" color={isMuted ? 'textMuted' : 'text'}>
            {formatCouponValue(coupon)}
          </Text>
          <Text variant="secondary">{coupon.title}</Text>
        </Column>
        {trailing || (onPress && <Icon name="chevron-forward" color="text" />)}
      </Row>
      <Row wrap lineGap="none" justify="space-between" style={styles.conditions}>
        {salonName ? <Text variant="label">{salonName}</Text> : null}
        <Text variant="secondary">{formatCouponConditions(coupon)}</Text>
      </Row>
    </Paper>
  );
}

const styles = StyleSheet.create({
  offer: { paddingVertical: spacing.md },
  conditions: { paddingVertical: spacing.sm },
});
