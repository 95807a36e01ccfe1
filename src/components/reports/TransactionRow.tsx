import { useTranslation } from 'react-i18next';

import type { SalonTransactionResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { i18n } from '../../i18n';
import { assertNever } from '../../utils/assertNever';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Column, ListRow, Text } from '../ui';

const KIND_APPEARANCES = {
  payment: { icon: 'receipt-outline', iconTone: 'accent' },
  refund: { icon: 'return-up-back-outline', iconTone: 'danger' },
  topup: { icon: 'wallet-outline', iconTone: 'success' },
} as const;

interface TransactionRowProps {
  transaction: SalonTransactionResponse;
  showsBranch: boolean;
}

export function TransactionRow({ transaction, showsBranch }: TransactionRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { kind, orderId, paidBy, counterMethod, amountCents } = transaction;
  const time = formatDateTime(transaction.occurredAt, transaction.timeZone);
  const visitLabel = t(`reports.transactions.${kind === 'refund' ? 'visitReturned' : 'visit'}`);

  return (
    <ListRow
      {...KIND_APPEARANCES[kind]}
      title={transaction.customerName}
      subtitle={`${describeTransaction(transaction)}\n${joinDetails(time, showsBranch && transaction.branchName)}`}
      trailing={
        <Column align="flex-end">
          <Text variant="cardTitle" color={kind === 'refund' ? 'danger' : 'text'}>
            {paidBy === 'service_card' ? visitLabel : formatMoney(amountCents)}
          </Text>
          <Text variant="secondary">
            {paidBy === 'counter'
              ? t(`common.counterMethod.${counterMethod ?? 'unrecorded'}`)
              : t(`reports.transactions.paidBy.${paidBy}`)}
          </Text>
        </Column>
      }
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}

function describeTransaction(transaction: SalonTransactionResponse): string {
  const { kind, orderKind, amountCents, orderPaidCents } = transaction;
  const names = transaction.lineNames.join(', ');
  const contents =
    orderKind === 'card_sale' ? i18n.t('reports.transactions.cardSale', { name: names }) : names;
  switch (kind) {
    case 'payment':
      return contents;
    case 'topup':
      return i18n.t('reports.transactions.topup');
    case 'refund':
      return -amountCents === orderPaidCents
        ? i18n.t('reports.transactions.refund', { contents })
        : i18n.t('reports.transactions.partialRefund', {
            contents,
            amount: formatMoney(-amountCents),
            paidAmount: formatMoney(orderPaidCents ?? 0),
          });
    default:
      return assertNever(kind);
  }
}
