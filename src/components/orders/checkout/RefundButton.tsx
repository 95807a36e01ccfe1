import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CounterMethod, type OrderResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useRefundOrder } from '../../../hooks/queries/payments';
import { i18n } from '../../../i18n';
import { showSuccessToast } from '../../../services/toasts';
import { formatMoney } from '../../../utils/currency';
import { reasonSchema } from '../../../utils/fieldSchemas';
import { joinDetails } from '../../../utils/text';
import { OptionGroup } from '../../domain/Options';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { FormReasonField } from '../../forms/ReasonField';
import { Button, ChipGroup, ErrorText, GroupHeading, OptionRow } from '../../ui';
import { formatOrderAmount } from '../orderLabels';

const REASON_PRESETS = ['unhappy', 'mistake', 'returned'] as const;

const refundSchema = z.object({
  lineIds: z.array(z.string()).min(1, i18n.t('checkout.refund.linesRequired')),
  method: z.enum(CounterMethod).nullable(),
  reason: reasonSchema,
});

export function RefundButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        grow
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
  const lines = order.lines.filter((line) => line.refundableCents !== null);
  const isMethodUnknown = order.paidBy === 'counter' && !order.counterMethod;
  const form = useValidatedForm({
    schema: refundSchema,
    defaultValues: {
      lineIds: lines.map(({ id }) => id),
      method: isMethodUnknown ? 'cash' : null,
      reason: '',
    },
    onSubmit: async (values) => {
      const selection = selectRefundableLines(order, values.lineIds);
      const { refunds } = await refundOrder.mutateAsync({ ...values, ...selection });
      onClose();
      showSuccessToast(
        t('checkout.refund.done', {
          amount: formatOrderAmount(order, refunds.at(-1)?.amountCents),
        }),
      );
    },
  });
  const lineIds = useController({ control: form.control, name: 'lineIds' });
  const method = useController({ control: form.control, name: 'method' }).field;
  const { lineIds: selectedIds, expectedAmountCents } = selectRefundableLines(
    order,
    lineIds.field.value,
  );
  const amount = formatOrderAmount(order, expectedAmountCents);

  function toggleLine(lineId: string) {
    const nextLines = lines.filter(({ id }) => selectedIds.includes(id) !== (id === lineId));
    lineIds.field.onChange(nextLines.map(({ id }) => id));
  }

  return (
    <ConfirmSheet
      title={t('checkout.refund.title')}
      message={formatConsequence(order, amount, selectedIds.length === lines.length)}
      confirmLabel={t('checkout.refund.confirm', { amount })}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormReasonField
        control={form.control}
        name="reason"
        label={t('checkout.refund.reason')}
        presets={REASON_PRESETS.map((preset) => t(`checkout.refund.reasons.${preset}`))}
      />
      {isMethodUnknown && (
        <>
          <GroupHeading title={t('checkout.refund.method')} />
          <ChipGroup
            label={t('checkout.refund.method')}
            options={Object.values(CounterMethod).map((value) => ({
              value,
              label: t(`common.counterMethod.${value}`),
            }))}
            value={method.value}
            onChange={method.onChange}
          />
        </>
      )}
      {order.lines.length > 1 && !order.refundBlockedAt && (
        <OptionGroup isMultiple title={t('checkout.refund.lines')}>
          {lines.map((line) => (
            <OptionRow
              key={line.id}
              role="checkbox"
              title={line.serviceName}
              subtitle={joinDetails(formatMoney(line.refundableCents ?? 0), line.staffName)}
              isSelected={selectedIds.includes(line.id)}
              onPress={() => toggleLine(line.id)}
            />
          ))}
        </OptionGroup>
      )}
      {lineIds.fieldState.error?.message && (
        <ErrorText message={lineIds.fieldState.error.message} />
      )}
    </ConfirmSheet>
  );
}

/** Omits each of `lineIds` that a colleague has refunded since the sheet opened. */
function selectRefundableLines(order: OrderResponse, lineIds: string[]) {
  const lines = order.lines.filter(
    ({ id, refundableCents }) => lineIds.includes(id) && refundableCents !== null,
  );
  return {
    lineIds: lines.map(({ id }) => id),
    expectedAmountCents: lines.reduce((sum, line) => sum + (line.refundableCents ?? 0), 0),
  };
}

function formatConsequence(order: OrderResponse, amount: string, hasLastLine: boolean): string {
  const { paidBy, counterMethod, kind, customerName: name, cardUsesLeft } = order;
  const destination =
    paidBy === 'coupon_balance' && !hasLastLine ? 'balance' : (counterMethod ?? paidBy);
  return [
    destination && i18n.t(`checkout.refund.${destination}`, { amount, name }),
    kind === 'card_sale' && i18n.t('checkout.refund.closesCard', { count: cardUsesLeft ?? 0 }),
  ]
    .filter(Boolean)
    .join(' ');
}
