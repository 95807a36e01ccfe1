import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CampaignSheet } from './CampaignSheet';
import type { CouponResponse, CouponStatus } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import type { Tone } from '../../theme';
import { formatCouponConditions, formatCouponValue, getRemainingCount } from '../../utils/coupons';
import { formatCount } from '../../utils/reportMetrics';
import { Badge, Button, Card, Column, Row, Separator, Text } from '../ui';

const STATUS_TONES: Record<CouponStatus, Tone> = {
  active: 'success',
  scheduled: 'accent',
  limit_reached: 'warning',
  expired: 'neutral',
  deactivated: 'neutral',
};

export function CouponSummaryCard({ coupon }: { coupon: CouponResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isCampaignOpen, setIsCampaignOpen] = useState(false);
  const { status, title } = coupon;
  const isIssuable = status === 'active' || status === 'scheduled';

  return (
    <Card>
      <Column>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title" color={isIssuable ? 'accent' : 'textMuted'}>
            {formatCouponValue(coupon)}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`coupons.status.${status}`)} />
        </Row>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">{formatCouponConditions(coupon)}</Text>
      </Column>
      <Separator />
      <Row wrap align="flex-start">
        <CouponCount label={t('coupons.marketing.issued')} value={coupon.issuedCount} />
        <CouponCount label={t('coupons.marketing.used')} value={coupon.usedCount} />
        <CouponCount label={t('coupons.marketing.remaining')} value={getRemainingCount(coupon)} />
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          variant="secondary"
          label={t('coupons.marketing.edit')}
          aria-label={t('coupons.marketing.editLabel', { title })}
          onPress={() => navigation.navigate('CouponForm', { couponId: coupon.id })}
        />
        {isIssuable && (
          <Button
            grow
            isCompact
            variant="secondary"
            icon="paper-plane-outline"
            label={t('coupons.campaign.title')}
            onPress={() => setIsCampaignOpen(true)}
          />
        )}
      </Row>
      {isCampaignOpen && <CampaignSheet coupon={coupon} onClose={() => setIsCampaignOpen(false)} />}
    </Card>
  );
}

function CouponCount({ label, value }: { label: string; value: number }) {
  const { t } = useTranslation();
  const metric = value === Infinity ? t('coupons.marketing.unlimited') : formatCount(value);
  return (
    <Column accessible role="group" aria-label={`${label}: ${metric}`} style={styles.count}>
      <Text variant="secondary">{label}</Text>
      <Text variant="section">{metric}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: '28%' },
});
