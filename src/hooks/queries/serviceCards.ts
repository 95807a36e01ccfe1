import { skipToken, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { IssueCardRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

export function useMyServiceCards() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['myServiceCards'],
    queryFn: async () => (await api.listMyServiceCards()).data,
  });
}

/** Returns the price in cents. The query waits until both arguments are set. */
export function useDefaultCardPrice(serviceId: string, usesTotal: number | undefined) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['defaultCardPrice', serviceId, usesTotal],
    queryFn:
      serviceId && usesTotal
        ? async () => (await api.getDefaultCardPrice(serviceId, { usesTotal })).data.priceCents
        : skipToken,
  });
}

export function useIssueCard() {
  const { api, idempotencyKeys } = useDependencies();
  return useOrderMutation((request: IssueCardRequest) =>
    idempotencyKeys.sendOnce(['issueServiceCard', request], (options) =>
      api.issueServiceCard(request, options),
    ),
  );
}
