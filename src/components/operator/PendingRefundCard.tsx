import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../utils/currency';
import { Button, Card, Column, Text } from '../ui';

interface PendingRefundCardProps {
  title: string;
  subtitle: string;
  reason?: string;
  amountCents: number;
  actionLabel: string;
  onPress: () => void;
}

export function PendingRefundCard({
  title,
  subtitle,
  reason,
  amountCents,
  actionLabel,
  onPress,
}: PendingRefundCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Text variant="title" color="accent">
          {formatMoney(amountCents)}
        </Text>
        <Text selectable variant="cardTitle">
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
      {reason ? <Text>{t('operator.blockedRefunds.reason', { reason })}</Text> : null}
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        aria-label={`${actionLabel}, ${title}`}
        onPress={onPress}
      />
    </Card>
  );
}
