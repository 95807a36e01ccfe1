import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requiresTopup } from './paymentOptions';
import type { ApiError } from '../../../api/ApiError';
import type { OrderResponse, PaymentOption, PayOrderRequest } from '../../../api/generated';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { getSourceIds, usePayOrder } from '../../../hooks/queries/payments';
import { useSummary } from '../../../hooks/queries/summary';
import { formatMoney } from '../../../utils/currency';
import { formatCountdown } from '../../../utils/dates';
import { SubmitButton } from '../../forms/SubmitButton';
import { Badge, Banner, Column, Text } from '../../ui';
import { PinSheet } from '../../wallet/pin/PinSheet';
import type { Tip } from '../useTip';

interface PayActionProps {
  order: OrderResponse;
  option: PaymentOption;
  tip: Tip;
}

type Payment = Omit<PayOrderRequest, 'pin'> & { expectedAmountCents: number };

/** The next step towards paying by `option`: top up, set a PIN, or enter it. */
export function PayAction({ order, option, tip }: PayActionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSummary().data;

  if (requiresTopup(option)) {
    const minimumCents = option.topupCents;
    if (minimumCents === null) {
      const values = {
        amount: formatMoney(option.shortfallCents),
        counterAmount: formatMoney(order.standardTotalCents),
      };
      return <Banner tone="warning" message={t('pay.noTopupHere', values)} />;
    }
    return (
      <>
        <Banner
          tone="warning"
          message={t('pay.insufficientBalance', { amount: formatMoney(option.shortfallCents) })}
        />
        <SubmitButton
          icon="add"
          label={t('pay.topup')}
          onPress={() => navigation.navigate('Topup', { minimumCents })}
        />
      </>
    );
  }
  if (summary && !summary.hasPin) {
    return (
      <>
        <Banner icon="lock-closed-outline" message={t('pay.pinRequired')} />
        <SubmitButton label={t('pay.setPin')} onPress={() => navigation.navigate('SetPin')} />
      </>
    );
  }
  return <PayButton order={order} option={option} tip={tip} />;
}

function PayButton({ order, option, tip }: PayActionProps) {
  const { t } = useTranslation();
  const payOrder = usePayOrder(order.id);
  // The PIN approves the amount that was shown, even if a reload changes the selection meanwhile.
  const [paymentToApprove, setPaymentToApprove] = useState<Payment | null>(null);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const lockSeconds = useSecondsUntil(useSummary().data?.pinLockedUntil);
  const isUnconfirmed = failure !== null && !failure.isRejection;
  const amountCents = option.card ? 0 : option.totalCents + tip.cents;
  const payment: Payment = {
    paidBy: option.paidBy,
    ...getSourceIds(option),
    tipCents: tip.cents,
    tipStaffId: tip.stylist?.staffId,
    expectedAmountCents: amountCents,
  };
  const label = option.card
    ? t('pay.useCard')
    : t('pay.submit', { amount: formatMoney(amountCents) });

  return (
    <>
      {lockSeconds > 0 ? (
        <Text variant="label" color="danger" align="center">
          {t('pin.locked', { countdown: formatCountdown(lockSeconds) })}
        </Text>
      ) : (
        !failure && <SavingsBadge option={option} />
      )}
      <SubmitButton
        icon="lock-closed"
        label={isUnconfirmed ? t('common.retry') : label}
        errorMessage={isUnconfirmed ? t('pay.unconfirmed') : failure?.message}
        disabled={lockSeconds > 0 || tip.errorMessage !== undefined}
        isLoading={payOrder.isPending}
        onPress={() => {
          setFailure(null);
          setPaymentToApprove(payment);
        }}
      />
      {paymentToApprove && (
        <PinSheet
          subtitle={t(paymentToApprove.serviceCardId ? 'pay.pinSubtitleCard' : 'pay.pinSubtitle', {
            amount: formatMoney(paymentToApprove.expectedAmountCents),
            salonName: order.salonName,
          })}
          onSubmit={(pin) => payOrder.mutateAsync({ ...paymentToApprove, pin })}
          onError={(error) => {
            setFailure(error);
            setPaymentToApprove(null);
          }}
          onClose={() => setPaymentToApprove(null)}
        />
      )}
    </>
  );
}

function SavingsBadge({ option }: { option: PaymentOption }) {
  const { t } = useTranslation();
  if (option.card || option.savingsCents === 0) return null;
  return (
    <Column align="center">
      <Badge
        tone="success"
        label={t('orders.savings', { amount: formatMoney(option.savingsCents) })}
      />
    </Column>
  );
}
