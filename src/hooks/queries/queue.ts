import { useMutation } from '@tanstack/react-query';

import type {
  BreakRequestBreakMin,
  QueueEntryResponse,
  QueueResponse,
  RemoveTicketRequest,
  TicketResponse,
  UpdateTicketRequest,
  WalkInRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { i18n } from '../../i18n';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { showSuccessToast, showUndoToast } from '../../services/toasts';
import type { LocalFile } from '../../types/files';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { useLiveQuery } from '../common/useLiveQuery';
import { usePagedQuery } from '../common/usePagedQuery';

/** Unlike a callback of `mutate`, it also runs when a socket event has unmounted the caller. */
type OnSuccess = (ticket: TicketResponse) => void;

export function useQueue(branchId: string) {
  const { api } = useDependencies();
  return useLiveQuery(
    { type: 'queue', id: branchId },
    {
      ...PERSISTED_QUERY_OPTIONS,
      queryFn: () => api.getQueue(branchId),
    },
  );
}

/** As a mutation's `onSuccess`, keeps it pending until the console shows the new state. */
export function useReloadQueue(): () => Promise<void> {
  const { queryClient } = useDependencies();
  return () => queryClient.invalidateQueries({ queryKey: ['queue'] });
}

export function useFinishedTickets({ branchId, finishedCount }: QueueResponse) {
  const { api } = useDependencies();
  return usePagedQuery({
    // The live count reloads the list whenever a ticket enters or leaves it.
    queryKey: ['finishedTickets', branchId, finishedCount],
    fetchPage: (cursor) => api.listFinishedTickets(branchId, { cursor }),
    keepsPreviousData: true,
  });
}

/** Calls a waiting `entry`, or calls a called one again. */
export function useCallTicket(entry: QueueEntryResponse, onSuccess: OnSuccess) {
  const { api } = useDependencies();
  const sendCall = entry.status === 'called' ? api.callTicketAgain : api.callTicket;
  return useMutation({
    mutationFn: async ({ stylistId, file }: { stylistId: string; file?: LocalFile }) => {
      const upload = file && (await api.uploadVoiceClip({ file: file.uploadPart }));
      return sendCall(entry.id, { colleagueStaffId: stylistId, voiceClipId: upload?.id });
    },
    onSuccess,
  });
}

export function useSeatTicket(ticketId: string, onSuccess: OnSuccess) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (colleagueStaffId: string) => api.seatTicket(ticketId, { colleagueStaffId }),
    onSuccess,
  });
}

export function useServeTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.serveTicket(ticketId),
    meta: { showsErrorToast: true },
  });
}

export function useCompleteTicket(ticketId: string, onSuccess: OnSuccess) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.completeTicket(ticketId),
    onSuccess,
    meta: { showsErrorToast: true },
  });
}

export function useMarkNoShow(ticketId: string, onSuccess: OnSuccess) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.markNoShow(ticketId),
    onSuccess,
    meta: { showsErrorToast: true },
  });
}

export function useUpdateTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (changes: UpdateTicketRequest) => api.updateTicket(ticketId, changes),
  });
}

export function useRemoveTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: RemoveTicketRequest) => api.removeTicket(ticketId, request),
  });
}

/** Requeues a ticket, unless it no longer has the status that the user saw. */
export function useRequeueTicket() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ id, status }: Pick<TicketResponse, 'id' | 'status'>) =>
      api.requeueTicket(id, { expectedStatus: status }),
    onSuccess: ({ number }) => showSuccessToast(i18n.t('queueConsole.requeue.success', { number })),
    meta: { showsErrorToast: true },
  });
}

/** Returns a function that reports an action on a ticket, with an Undo that requeues it. */
export function useUndoToast(): (message: string, ticket: TicketResponse) => void {
  const { mutate } = useRequeueTicket();
  return (message, ticket) => showUndoToast(message, () => mutate(ticket));
}

export function useClearQueue(branchId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (reason: string) => api.clearQueue(branchId, { reason }) });
}

export function useAddWalkIn(branchId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: WalkInRequest) =>
      sendOnce((options) => api.addWalkIn(branchId, request, options)),
  });
}

export function useSetQueuePause(branchId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (paused: boolean) => api.setQueuePause(branchId, { paused }),
    onSuccess: useReloadQueue(),
    meta: { showsErrorToast: true },
  });
}

export function useSetShift(branchId: string, staffId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (isOnShift: boolean) => api.setShift(branchId, staffId, { isOnShift }),
    onSuccess: useReloadQueue(),
    meta: { showsErrorToast: true },
  });
}

/** Starts a break of the given minutes, or ends the break for null. */
export function useSetBreak(branchId: string, staffId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (breakMin: BreakRequestBreakMin | null) =>
      breakMin ? api.startBreak(branchId, staffId, { breakMin }) : api.endBreak(branchId, staffId),
    meta: { showsErrorToast: true },
  });
}
