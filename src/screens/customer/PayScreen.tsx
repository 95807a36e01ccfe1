import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { OptionGroup } from '../../components/domain/Options';
import { DeclineButton } from '../../components/orders/pay/DeclineButton';
import { OrderPreview } from '../../components/orders/pay/OrderPreview';
import { PayAction } from '../../components/orders/pay/PayAction';
import { PaymentOptionRow } from '../../components/orders/pay/PaymentOptionRow';
import { findSelectedOption } from '../../components/orders/pay/paymentOptions';
import { TipField } from '../../components/orders/TipField';
import { useTip } from '../../components/orders/useTip';
import { QueryContent } from '../../components/states/QueryContent';
import { QueryFallback } from '../../components/states/QueryStatus';
import {
  Banner,
  PaperSkeleton,
  Screen,
  SkeletonRows,
  StackHeader,
  Text,
} from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useOrder } from '../../hooks/queries/orders';
import { usePaymentOptions } from '../../hooks/queries/payments';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';

export function PayScreen({ route, navigation }: RootScreenProps<'Pay'>) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const isFocused = useIsFocused();
  const orderQuery = useOrder(route.params.orderId);
  const order = orderQuery.data;

  // Staff or another device can also close the order, so this follows the order's live state.
  useEffect(() => {
    if (!isFocused || !order || order.status === 'open') return;
    if (order.remainderOrderId) {
      haptics.playFeedback('success');
      navigation.setParams({ orderId: order.remainderOrderId });
    } else {
      navigation.replace('Receipt', { orderId: order.id, isNewPayment: order.status === 'paid' });
    }
  }, [isFocused, order, navigation, haptics]);

  if (order?.status === 'open') return <OpenOrder key={order.id} order={order} />;
  return (
    <Screen header={<StackHeader title={t('pay.title')} />}>
      <QueryFallback query={orderQuery} skeleton={<PaperSkeleton />} />
    </Screen>
  );
}

function OpenOrder({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const optionsQuery = usePaymentOptions(order.id);
  const [chosenOptionId, setChosenOptionId] = useState<string>();
  const selectedOption = optionsQuery.data && findSelectedOption(optionsQuery.data, chosenOptionId);
  const takesTip =
    order.kind === 'services' && selectedOption && !selectedOption.card && !selectedOption.refusal;
  const totalCents = (selectedOption ?? order).totalCents;
  const remainingBalanceCents = (optionsQuery.data?.balanceCents ?? 0) - totalCents;
  const tip = useTip(
    takesTip ? order.lines : [],
    totalCents,
    Math.min(totalCents, remainingBalanceCents),
  );

  return (
    <Screen
      header={<StackHeader title={t('pay.title')} />}
      footer={selectedOption && <PayAction order={order} option={selectedOption} tip={tip} />}
      onRefresh={optionsQuery.refetch}
    >
      {order.parentOrderId && <Banner tone="success" message={t('pay.remainder')} />}
      <OrderPreview order={order} option={selectedOption} tip={tip} />
      <QueryContent query={optionsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ options, balanceCents }) => (
          <OptionGroup title={t('pay.payWith')}>
            {options.map((option) => (
              <PaymentOptionRow
                key={option.id}
                option={option}
                balanceCents={balanceCents}
                isSelected={option === selectedOption}
                onPress={() => setChosenOptionId(option.id)}
              />
            ))}
          </OptionGroup>
        )}
      </QueryContent>
      <TipField tip={tip} />
      <Text variant="secondary" align="center">
        {t('pay.counterHint', { amount: formatMoney(order.standardTotalCents) })}
      </Text>
      <DeclineButton order={order} />
    </Screen>
  );
}
