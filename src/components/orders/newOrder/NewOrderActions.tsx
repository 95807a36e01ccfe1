import { useTranslation } from 'react-i18next';

import type { OrderForm } from './useOrderForm';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import type { useCreateOrder } from '../../../hooks/queries/checkout';
import { getSourceIds } from '../../../hooks/queries/payments';
import { formatMoney } from '../../../utils/currency';
import { joinDetails } from '../../../utils/text';
import { Banner, Button } from '../../ui';
import { CounterButtons } from '../checkout/CounterButtons';

interface NewOrderActionsProps {
  form: OrderForm;
  createOrder: ReturnType<typeof useCreateOrder>;
  onOpenOrder: (orderId: string) => void;
}

/** Sends the order to the customer's phone, or records its payment at the counter. */
export function NewOrderActions(props: NewOrderActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { createOrder } = props;
  const { draft, lines, request, quote, selectedOption } = props.form;
  const hasGuestCard =
    draft.isGuest && quote?.options.some(({ card, refusal }) => card && !refusal);
  const sendProps = {
    disabled: !quote || !isOnline,
    isLoading: createOrder.isPending || createOrder.isSuccess,
    onPress: () =>
      createOrder.mutate({
        ...request,
        ...getSourceIds(selectedOption),
        expectedAmountCents: quote?.totalCents,
      }),
  };

  return (
    <>
      <OrderErrorBanner {...props} />
      {hasGuestCard && (
        <Button icon="albums-outline" label={t('checkout.newOrder.useGuestCard')} {...sendProps} />
      )}
      {!draft.isGuest && (
        <Button
          icon="phone-portrait-outline"
          label={joinDetails(
            t('checkout.newOrder.send'),
            quote && formatMoney((selectedOption ?? quote).totalCents),
          )}
          {...sendProps}
        />
      )}
      {draft.canTakePayment && (
        <CounterButtons
          totalCents={quote?.standardTotalCents}
          tippableLines={lines}
          isMainAction={draft.isGuest && !hasGuestCard}
          disabled={!isOnline}
          mutation={createOrder}
          onConfirm={({ expectedAmountCents, ...counterPayment }) =>
            createOrder.mutate({ ...request, counterPayment, expectedAmountCents })
          }
        />
      )}
    </>
  );
}

/** Shows why the order cannot be priced or was not created. */
function OrderErrorBanner({
  form: { quoteQuery },
  createOrder,
  onOpenOrder,
}: NewOrderActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = createOrder.error ?? quoteQuery.error;
  if (!isOnline)
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message={t('common.errors.offline')} />
    );
  if (!error) return null;

  const { orderId } = error.details;
  if (orderId) {
    const action = {
      label: t('checkout.newOrder.openExisting'),
      onPress: () => onOpenOrder(orderId),
    };
    return <Banner tone="danger" message={error.message} action={action} />;
  }
  const retryAction = { label: t('common.retry'), onPress: quoteQuery.refetch };
  return (
    <Banner
      tone="danger"
      message={error.message}
      action={createOrder.error ? undefined : retryAction}
    />
  );
}
