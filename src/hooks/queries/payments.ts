import { useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import { convertToApiError } from '../../api/ApiError';
import type { PaymentOption } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';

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
    queryFn: async () => (await api.listPaymentOptions(orderId)).data,
  });
}

export function usePayOrder(orderId: string) {
  const { api, idempotencyKeys } = useDependencies();
  return useOrderMutation(async ({ option, pin }: { option: PaymentOption; pin: string }) => {
    try {
      return await idempotencyKeys.sendOnce(['payOrder', orderId, option.id], (options) =>
        api.payOrder(orderId, { paidBy: option.paidBy, pin, ...getSourceIds(option) }, options),
      );
    } catch (error) {
      if (convertToApiError(error).isRejection) throw error;
      // The payment may have been committed before its response was lost.
      const response = await api.getOrder(orderId);
      if (response.data.status === 'open') throw error;
      return response;
    }
  });
}

export function useDeclineOrder(orderId: string) {
  const { api } = useDependencies();
  return useOrderMutation(() => api.declineOrder(orderId));
}

export function useRecordCounterPayment(orderId: string) {
  const { api, idempotencyKeys } = useDependencies();
  return useOrderMutation(() =>
    idempotencyKeys.sendOnce(['recordCounterPayment', orderId], (options) =>
      api.recordCounterPayment(orderId, options),
    ),
  );
}

export function useRedeemGuestCard(orderId: string, serviceCardId: string) {
  const { api, idempotencyKeys } = useDependencies();
  return useOrderMutation(() =>
    idempotencyKeys.sendOnce(['redeemGuestCard', orderId, serviceCardId], (options) =>
      api.redeemGuestCard(orderId, { serviceCardId }, options),
    ),
  );
}

export function useRefundOrder(orderId: string) {
  const { api, idempotencyKeys } = useDependencies();
  return useOrderMutation((reason: string) =>
    idempotencyKeys.sendOnce(['refundOrder', orderId, reason], (options) =>
      api.refundOrder(orderId, { reason }, options),
    ),
  );
}
