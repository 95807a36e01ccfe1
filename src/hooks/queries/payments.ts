import { useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type {
  CounterPaymentRequest,
  DeclineOrderRequest,
  PaymentOption,
  PayOrderRequest,
  RefundOrderRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

/** Returns the request fields that identify the coupon or card of `option`. */
export function getSourceIds(option: PaymentOption | undefined) {
  return {
    userCouponId: option?.coupon ? option.id : undefined,
    serviceCardId: option?.card ? option.id : undefined,
  };
}

export function usePaymentOptions(orderId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['paymentOptions', orderId],
    queryFn: () => api.listPaymentOptions(orderId),
  });
}

export function usePayOrder(orderId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation((request: PayOrderRequest) =>
    sendOnce((options) => api.payOrder(orderId, request, options)),
  );
}

export function useDeclineOrder(orderId: string) {
  const { api } = useDependencies();
  return useOrderMutation((request: DeclineOrderRequest) => api.declineOrder(orderId, request));
}

export function useRecordCounterPayment(orderId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation((request: CounterPaymentRequest) =>
    sendOnce((options) => api.recordCounterPayment(orderId, request, options)),
  );
}

export function useRedeemGuestCard(orderId: string, serviceCardId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation(() =>
    sendOnce((options) => api.redeemGuestCard(orderId, { serviceCardId }, options)),
  );
}

export function useRefundOrder(orderId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation((request: RefundOrderRequest) =>
    sendOnce((options) => api.refundOrder(orderId, request, options)),
  );
}
