import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { Wordmark } from '../domain/Wordmark';
import { Column, GradientCard, Row, Skeleton, Text } from '../ui';

interface BalanceCardProps {
  balanceCents: number;
  caption: string;
  action: ReactNode;
}

/** The Plait card. */
export function BalanceCard({ balanceCents, caption, action }: BalanceCardProps) {
  const { t } = useTranslation();
  return (
    <GradientCard>
      <Wordmark />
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
  return (
    <GradientCard>
      <Wordmark />
      <Column gap="xs">
        <Skeleton color="onGradientLine" height={spacing.lg} width="25%" />
        <Skeleton color="onGradientLine" height={sizes.touchTarget} width="50%" />
      </Column>
      <Skeleton color="onGradientLine" height={spacing.lg} width="70%" />
    </GradientCard>
  );
}
