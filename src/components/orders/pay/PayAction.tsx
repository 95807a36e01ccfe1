import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requiresTopup } from './paymentOptions';
import type { ApiError } from '../../../api/ApiError';
import type { OrderResponse, PaymentOption } from '../../../api/generated';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { usePayOrder } from '../../../hooks/queries/payments';
import { useSummary } from '../../../hooks/queries/summary';
import { formatMoney } from '../../../utils/currency';
import { formatCountdown } from '../../../utils/dates';
import { SubmitButton } from '../../forms/SubmitButton';
import { Badge, Banner, Column, Text } from '../../ui';
import { PinSheet } from '../../wallet/pin/PinSheet';

interface PayActionProps {
  order: OrderResponse;
  option: PaymentOption;
}

/** The next step towards paying by `option`: top up, set a PIN, or enter it. */
export function PayAction({ order, option }: PayActionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSummary().data;

  if (requiresTopup(option)) {
    const minimumCents = option.shortfallCents;
    return (
      <>
        <Banner
          tone="warning"
          message={t('pay.insufficientBalance', { amount: formatMoney(minimumCents) })}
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
  return <PayButton order={order} option={option} />;
}

function PayButton({ order, option }: PayActionProps) {
  const { t } = useTranslation();
  const payOrder = usePayOrder(order.id);
  // The PIN approves the option that was shown, even if a reload changes the selection meanwhile.
  const [optionToApprove, setOptionToApprove] = useState<PaymentOption | null>(null);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const lockSeconds = useSecondsUntil(useSummary().data?.pinLockedUntil);
  const isUnconfirmed = failure !== null && !failure.isRejection;
  const label = option.card
    ? t('pay.useCard')
    : t('pay.submit', { amount: formatMoney(option.totalCents) });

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
        disabled={lockSeconds > 0}
        isLoading={payOrder.isPending}
        onPress={() => {
          setFailure(null);
          setOptionToApprove(option);
        }}
      />
      {optionToApprove && (
        <PinSheet
          subtitle={t(optionToApprove.card ? 'pay.pinSubtitleCard' : 'pay.pinSubtitle', {
            amount: formatMoney(optionToApprove.totalCents),
            salonName: order.salonName,
          })}
          onSubmit={(pin) => payOrder.mutateAsync({ option: optionToApprove, pin })}
          onError={(error) => {
            setFailure(error);
            setOptionToApprove(null);
          }}
          onClose={() => setOptionToApprove(null)}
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
