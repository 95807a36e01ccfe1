import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { WalletEntryResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import type { ColorName, Tone } from '../../theme';
import { assertNever } from '../../utils/assertNever';
import { formatMoney, formatSignedMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { Badge, type IconName, ListRow, Row, StatusMessage, Text } from '../ui';

const STATUS_TONES = { pending: 'warning', failed: 'neutral' } as const;

export function WalletEntryRow({ entry }: { entry: WalletEntryResponse }) {
  const navigation = useRootNavigation();
  const { id, type, orderId } = entry;

  function openReceipt() {
    if (orderId) navigation.navigate('Receipt', { orderId });
    else if (type === 'topup') navigation.navigate('TopupStatus', { topupId: id });
    else navigation.navigate('WithdrawalStatus', { transactionId: id });
  }

  return <WalletEntrySummary entry={entry} onPress={openReceipt} />;
}

interface WalletEntrySummaryProps {
  entry: WalletEntryResponse;
  onPress?: () => void;
}

export function WalletEntrySummary({ entry, onPress }: WalletEntrySummaryProps) {
  const { t } = useTranslation();
  const { status, failureReason, balanceAfterCents } = entry;
  const balance = balanceAfterCents === null ? null : formatMoney(balanceAfterCents);

  return (
    <ListRow
      {...describeEntry(entry, t)}
      iconTone={getIconTone(entry)}
      subtitle={formatDateTime(entry.postedAt)}
      onPress={onPress}
      trailing={
        <>
          <Text variant="cardTitle" color={getAmountColor(entry)}>
            {formatSignedMoney(entry.amountCents)}
          </Text>
          <Row gap="sm" wrap justify="flex-end">
            {status !== 'succeeded' && (
              <Badge
                tone={STATUS_TONES[status]}
                label={t(`wallet.entry.${failureReason ?? status}`)}
              />
            )}
            {balance && (
              <Text variant="secondary" accessibilityLabel={t('wallet.entry.balance', { balance })}>
                {balance}
              </Text>
            )}
          </Row>
        </>
      }
    />
  );
}

function describeEntry(
  { type, status, orderId, salonName, category, cardUses }: WalletEntryResponse,
  t: TFunction,
): { icon: IconName; title: string } {
  switch (type) {
    case 'topup':
      return { icon: 'arrow-down', title: t('wallet.entry.topup') };
    case 'payment':
      return {
        icon: category ? CATEGORY_ICONS[category] : 'receipt-outline',
        title: salonName ?? '',
      };
    case 'card_purchase':
      return { icon: 'albums-outline', title: t('wallet.entry.card', { count: cardUses ?? 0 }) };
    case 'refund':
      return orderId
        ? { icon: 'return-up-back', title: joinDetails(t('wallet.entry.refund'), salonName) }
        : {
            icon: 'arrow-up',
            title: t(
              status === 'succeeded'
                ? 'wallet.withdrawal.paid.title'
                : 'wallet.withdrawal.statusTitle',
            ),
          };
    default:
      return assertNever(type);
  }
}

function getIconTone({ status, amountCents }: WalletEntryResponse): Tone {
  if (status !== 'succeeded') return STATUS_TONES[status];
  return amountCents > 0 ? 'success' : 'accent';
}

function getAmountColor({ amountCents, balanceAfterCents }: WalletEntryResponse): ColorName {
  if (balanceAfterCents === null) return 'textMuted';
  return amountCents > 0 ? 'success' : 'text';
}

export function NoEntriesMessage() {
  const { t } = useTranslation();
  return (
    <StatusMessage
      illustration="wallet"
      title={t('wallet.history.emptyTitle')}
      message={t('wallet.history.emptyMessage')}
    />
  );
}
