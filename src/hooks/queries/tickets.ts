import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useEnablePush } from './push';
import { useSummary } from './summary';
import type { JoinQueueRequest, TicketResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Api } from '../../services/createDependencies';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { getLiveQueryKey, useLiveQuery } from '../common/useLiveQuery';

// The preview is public, so it has no socket.
const PREVIEW_REFRESH_INTERVAL_MS = 30_000;

function getJoinPreviewOptions(api: Api, queueCode: string) {
  return queryOptions({
    queryKey: ['joinPreview', queueCode],
    queryFn: () => api.getJoinPreview(queueCode),
  });
}

export function useJoinPreview(queueCode: string) {
  const { api } = useDependencies();
  return useQuery({
    ...getJoinPreviewOptions(api, queueCode),
    refetchInterval: PREVIEW_REFRESH_INTERVAL_MS,
  });
}

/** Returns a function that caches the preview of a code, and rejects for an unknown code. */
export function useLoadJoinPreview(): (queueCode: string) => Promise<unknown> {
  const { api, queryClient } = useDependencies();
  return (queueCode) =>
    queryClient.fetchQuery({ ...getJoinPreviewOptions(api, queueCode), networkMode: 'always' });
}

export function useJoinQueue() {
  const { api, queryClient } = useDependencies();
  const sendOnce = useIdempotentRequest();
  const enablePush = useEnablePush();
  return useMutation({
    mutationFn: (request: JoinQueueRequest) =>
      sendOnce((options) => api.joinQueue(request, options)),
    onSuccess: (ticket) => {
      queryClient.setQueryData(getLiveQueryKey({ type: 'ticket', id: ticket.id }), ticket);
      enablePush();
    },
  });
}

export function useTicket(ticketId: string) {
  const { api } = useDependencies();
  const summary = useSummary();
  const activeTicket = summary.data?.activeTicket;
  return useLiveQuery<TicketResponse>(
    { type: 'ticket', id: ticketId },
    {
      queryFn: () => api.getTicket(ticketId),
      // The summary is persisted, so the ticket also opens offline after a restart.
      initialData: activeTicket?.id === ticketId ? activeTicket : undefined,
      initialDataUpdatedAt: summary.dataUpdatedAt,
    },
  );
}

export function useCancelTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.cancelTicket(ticketId) });
}
