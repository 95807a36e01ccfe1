import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserId } from './profile';
import { useEnablePush } from './push';
import { useSummary } from './summary';
import type { JoinQueueRequest, SummaryResponse, TicketResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { getLiveQueryKey, useLiveQuery } from '../common/useLiveQuery';

// The preview is public, so it has no socket.
const PREVIEW_REFRESH_INTERVAL_MS = 30_000;
// Covers the navigation from Scan, which has just loaded the preview.
const PREVIEW_STALE_TIME_MS = 5_000;

export type SummaryTickets = Pick<SummaryResponse, 'activeTicket' | 'otherTickets'>;

function useJoinPreviewOptions() {
  const { api } = useDependencies();
  const userId = useUserId();
  return (queueCode: string, serviceIds: string[] = []) =>
    queryOptions({
      // A signed-out preview omits the stylists who are not public.
      queryKey: ['joinPreview', queueCode, serviceIds, userId],
      queryFn: () => api.getJoinPreview(queueCode, { serviceIds }),
    });
}

/** The call windows count only the stylists who do `serviceIds`. */
export function useJoinPreview(queueCode: string | undefined, serviceIds?: string[]) {
  const getJoinPreviewOptions = useJoinPreviewOptions();
  return useQuery({
    ...getJoinPreviewOptions(queueCode ?? '', serviceIds),
    enabled: queueCode !== undefined,
    placeholderData: (previous, query) => (query?.queryKey[1] === queueCode ? previous : undefined),
    staleTime: PREVIEW_STALE_TIME_MS,
    refetchInterval: PREVIEW_REFRESH_INTERVAL_MS,
  });
}

/** Loads the user's earlier companions at the salon `salonId`. */
export function useCompanions(salonId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['companions', salonId],
    queryFn: () => api.listCompanions(salonId),
    enabled: useUserId() !== null,
  });
}

/** Returns a function that caches the preview of a code, and rejects for an unknown code. */
export function useLoadJoinPreview(): (queueCode: string) => Promise<unknown> {
  const { queryClient } = useDependencies();
  const getJoinPreviewOptions = useJoinPreviewOptions();
  return (queueCode) =>
    queryClient.fetchQuery({ ...getJoinPreviewOptions(queueCode), networkMode: 'always' });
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
    meta: { closesScreen: true },
  });
}

export function listSummaryTickets(summary: SummaryTickets | undefined): TicketResponse[] {
  if (!summary) return [];
  return summary.activeTicket
    ? [summary.activeTicket, ...summary.otherTickets]
    : summary.otherTickets;
}

/** Shows the newer of the ticket's own state and its copy in the summary. Both are persisted. */
export function useTicket(ticketId: string) {
  const { api, queryClient } = useDependencies();
  const { data: summary, dataUpdatedAt: summaryUpdatedAt } = useSummary();
  const summaryTicket = listSummaryTickets(summary).find(({ id }) => id === ticketId);
  const query = useLiveQuery<TicketResponse>(
    { type: 'ticket', id: ticketId },
    { ...PERSISTED_QUERY_OPTIONS, queryFn: () => api.getTicket(ticketId) },
  );

  useEffect(() => {
    const queryKey = getLiveQueryKey({ type: 'ticket', id: ticketId });
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (summaryTicket && summaryUpdatedAt > updatedAt) {
      queryClient.setQueryData(queryKey, summaryTicket, { updatedAt: summaryUpdatedAt });
    }
  }, [queryClient, ticketId, summaryTicket, summaryUpdatedAt]);

  return query;
}

export function useCancelTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.cancelTicket(ticketId) });
}

export function usePostponeTicket(ticketId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: () => sendOnce((options) => api.postponeTicket(ticketId, options)),
    meta: { showsErrorToast: true },
  });
}

export function useDismissTicketOutcome(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.dismissTicketOutcome(ticketId),
    meta: { showsErrorToast: true },
  });
}
