import { useMutation } from '@tanstack/react-query';

import type { QueueEntryResponse, WalkInRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import type { LocalFile } from '../../types/files';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { useLiveQuery } from '../common/useLiveQuery';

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

/** Calls a waiting `entry`, or calls a called one again. */
export function useCallTicket(entry: QueueEntryResponse) {
  const { api } = useDependencies();
  const sendCall = entry.status === 'called' ? api.callTicketAgain : api.callTicket;
  return useMutation({
    mutationFn: async ({ stylistId, file }: { stylistId: string; file?: LocalFile }) => {
      const upload = file && (await api.uploadVoiceClip({ file: file.uploadPart }));
      await sendCall(entry.id, { colleagueStaffId: stylistId, voiceClipId: upload?.id });
    },
  });
}

export function useServeTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.serveTicket(ticketId),
    meta: { showsErrorToast: true },
  });
}

/** `onSuccess` also runs when a socket event has already unmounted the caller. */
export function useCompleteTicket(ticketId: string, onSuccess: () => void) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.completeTicket(ticketId),
    onSuccess,
    meta: { showsErrorToast: true },
  });
}

export function useMarkNoShow(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.markNoShow(ticketId) });
}

export function useRemoveTicket(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (reason: string) => api.removeTicket(ticketId, { reason }) });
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
