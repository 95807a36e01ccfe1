/** The operator's look-ups and actions on a customer or an order. */
import { useMutation, useQuery } from '@tanstack/react-query';

import type {
  CustomerEmailRequest,
  ReceiptSearchRequest,
  RefundOrderRequest,
  WalletFreezeRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

/** A mutation, because each search writes an audit entry. */
export function useFindCustomer() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (email: string) => api.findCustomer({ email }) });
}

export function useFindReceipts() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (request: ReceiptSearchRequest) => api.findReceipts(request) });
}

export function useCustomer(userId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'customer', userId],
    queryFn: () => api.getCustomer(userId),
  });
}

export function useCustomerWalletEntries(userId: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'customerWalletEntries', userId],
    fetchPage: (cursor) => api.listCustomerWalletEntries(userId, { cursor }),
  });
}

export function useCustomerOrders(userId: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'customerOrders', userId],
    fetchPage: (cursor) => api.listCustomerOrders(userId, { cursor }),
  });
}

export function useCustomerAuditEntries(userId: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'customerAuditEntries', userId],
    fetchPage: (cursor) => api.listCustomerAuditEntries(userId, { cursor }),
  });
}

export function useSignOutCustomer(userId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.signOutCustomer(userId) });
}

export function useSetWalletFreeze(userId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: WalletFreezeRequest) => api.setWalletFreeze(userId, request),
  });
}

export function useChangeCustomerEmail(userId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: CustomerEmailRequest) => api.changeCustomerEmail(userId, request),
  });
}

export function useOperatorOrder(orderId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'order', orderId],
    queryFn: () => api.getOperatorOrder(orderId),
  });
}

export function useOperatorRefund(orderId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: RefundOrderRequest) =>
      sendOnce((options) => api.refundOrder(orderId, request, options)),
  });
}

export function useDeclineRefund(refundId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (reason: string) => api.declineRefund(refundId, { reason }) });
}
