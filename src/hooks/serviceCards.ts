import { skipToken, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { IssueCardRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache';

export function useMyServiceCards() {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['myServiceCards'],
    queryFn: async () => (await api.listMyServiceCards()).data,
  });
}

/** Returns the price in cents. The query waits until both arguments are set. */
export function useDefaultCardPrice(serviceId: string, usesTotal: number | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['defaultCardPrice', serviceId, usesTotal],
    queryFn:
      serviceId && usesTotal
        ? async () => (await api.getDefaultCardPrice(serviceId, { usesTotal })).data.priceCents
        : skipToken,
  });
}

export function useIssueCard() {
  const { api, idempotencyKeys } = useServices();
  return useOrderMutation((request: IssueCardRequest) =>
    idempotencyKeys.sendOnce(['issueServiceCard', request], (options) =>
      api.issueServiceCard(request, options),
    ),
  );
}
