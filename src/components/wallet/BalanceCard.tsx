import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { Column, GradientCard, Row, Skeleton, Text } from '../ui';

const SKELETON_HEIGHT = 132;

interface BalanceCardProps {
  balanceCents: number;
  caption: string;
  action?: ReactNode;
}

export function BalanceCard({ balanceCents, caption, action }: BalanceCardProps) {
  const { t } = useTranslation();
  return (
    <GradientCard>
      <Row wrap justify="space-between">
        <Column accessible>
          <Text variant="secondary" color="onGradientMuted">
            {t('wallet.balance')}
          </Text>
          <Text testID="wallet-balance" variant="amount" color="onPrimary">
            {formatMoney(balanceCents)}
          </Text>
        </Column>
        {action}
      </Row>
      <Text variant="secondary" color="onGradientMuted">
        {caption}
      </Text>
    </GradientCard>
  );
}

export function BalanceCardSkeleton() {
  return <Skeleton height={SKELETON_HEIGHT} borderRadius={radii.gradientCard} />;
}
