import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { OrderResponse } from '../../api/generated';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useRefundOrder } from '../../hooks/payments';
import { useUserId } from '../../hooks/profile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { shortTextSchema } from '../../utils/fieldSchemas';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { FormTextField } from '../forms/FormTextField';
import { formatOrderAmount } from '../orders/orderLabels';
import { Button } from '../ui';

const refundSchema = z.object({ reason: shortTextSchema });

/** Renders nothing for staff whose role cannot refund the paid `order`. */
export function RefundButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { isOwner, isCashier } = useEmployment();
  const isOwnOrder = useUserId() === order.userId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const canRefund = isOwner || (isCashier && !isOwnOrder);
  if (!canRefund) return null;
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
  const form = useValidatedForm({
    schema: refundSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await refundOrder.mutateAsync(reason);
      showSuccessToast(t('checkout.refund.done'));
    },
  });

  return (
    <ConfirmSheet
      title={t('checkout.refund.title')}
      message={formatConsequence(order, amount)}
      confirmLabel={t('checkout.refund.confirm', { amount })}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('checkout.refund.reason')}
        hint={t('checkout.refund.reasonHint')}
        returnKeyType="done"
      />
    </ConfirmSheet>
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
