import { skipToken, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { IssueCardRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

export function useMyServiceCards() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['myServiceCards'],
    queryFn: () => api.listMyServiceCards(),
  });
}

/** Returns the price in cents. The query waits until both arguments are set. */
export function useDefaultCardPrice(serviceId: string, usesTotal: number | undefined) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['defaultCardPrice', serviceId, usesTotal],
    queryFn:
      serviceId && usesTotal
        ? async () => (await api.getDefaultCardPrice(serviceId, { usesTotal })).priceCents
        : skipToken,
  });
}

export function useIssueCard() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation((request: IssueCardRequest) =>
    sendOnce((options) => api.issueServiceCard(request, options)),
  );
}
