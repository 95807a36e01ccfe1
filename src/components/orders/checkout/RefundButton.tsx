import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useRefundOrder } from '../../../hooks/queries/payments';
import { i18n } from '../../../i18n';
import { shortTextSchema } from '../../../utils/fieldSchemas';
import { ConfirmWithTextSheet } from '../../forms/ConfirmWithTextSheet';
import { Button } from '../../ui';
import { formatOrderAmount } from '../orderLabels';

export function RefundButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="return-up-back-outline"
        label={t('checkout.refund.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RefundSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RefundSheet({ order, onClose }: { order: OrderResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const refundOrder = useRefundOrder(order.id);
  const amount = formatOrderAmount(order, order.refundableCents);
  return (
    <ConfirmWithTextSheet
      title={t('checkout.refund.title')}
      message={formatConsequence(order, amount)}
      field={{
        name: 'reason',
        schema: shortTextSchema,
        label: t('checkout.refund.reason'),
        hint: t('checkout.refund.reasonHint'),
      }}
      confirmLabel={t('checkout.refund.confirm', { amount })}
      successMessage={t('checkout.refund.done')}
      onConfirm={refundOrder.mutateAsync}
      onClose={onClose}
    />
  );
}

function formatConsequence(order: OrderResponse, amount: string): string {
  const { paidBy, kind, customerName: name, cardUsesLeft } = order;
  return [
    paidBy && i18n.t(`checkout.refund.${paidBy}`, { amount, name }),
    kind === 'card_sale' && i18n.t('checkout.refund.closesCard', { count: cardUsesLeft ?? 0 }),
  ]
    .filter(Boolean)
    .join(' ');
}
