import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFoundError } from '../../api/ApiError';
import type {
  HairProfileRequest,
  UpdateVisitNoteRequest,
  VisitNoteRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { usePagedQuery } from '../common/usePagedQuery';
import type { SaveRequest } from '../common/useValidatedForm';

const HAIR_PROFILE_QUERY_KEY = ['hairProfile'];
const OWN_NOTES_QUERY_KEY = ['ownVisitNotes'];
// The notes share their screen with other sections, which a full page would push out of view.
const FIRST_NOTE_PAGE = { limit: 3 };

export function useHairProfile() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: HAIR_PROFILE_QUERY_KEY,
    queryFn: () => api.getHairProfile(),
  });
}

export function useMemberHairProfile(userId: string) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['memberHairProfile', salonId, userId],
    queryFn: () => api.getMemberHairProfile(salonId, userId),
  });
}

export function useSaveHairProfile({ isNew }: { isNew: boolean }) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ values, changes }: SaveRequest<HairProfileRequest>) =>
      isNew ? api.saveHairProfile(values) : api.updateHairProfile(changes),
  });
}

export function useDeleteHairProfile() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.deleteHairProfile() });
}

export function useSetHairProfileSharing(salonId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (isShared: boolean) => api.setHairProfileSharing(salonId, { isShared }),
    // Stays pending until the reload ends, so that the switch does not flicker to its old value.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: HAIR_PROFILE_QUERY_KEY }),
    meta: { showsErrorToast: true },
  });
}

export function useOwnVisitNotes() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: OWN_NOTES_QUERY_KEY,
    fetchPage: (cursor) => api.listOwnVisitNotes(cursor ? { cursor } : FIRST_NOTE_PAGE),
  });
}

export function useMemberVisitNotes(userId: string) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['memberVisitNotes', salonId, userId],
    fetchPage: (cursor) =>
      api.listMemberVisitNotes(salonId, userId, cursor ? { cursor } : FIRST_NOTE_PAGE),
  });
}

export function useSetVisitNoteSharing(noteId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (isShared: boolean) => api.setVisitNoteSharing(noteId, { isShared }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OWN_NOTES_QUERY_KEY }),
    meta: { showsErrorToast: true },
  });
}

export function useDeleteOwnVisitNote(noteId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.deleteOwnVisitNote(noteId).catch(ignoreNotFoundError),
  });
}

export function useOrderVisitNotes(orderId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['orderVisitNotes', orderId],
    queryFn: () => api.getOrderVisitNotes(orderId),
  });
}

/** The staff's writes to the notes of a sent order. The caller shows their errors. */
export function useVisitNoteWrites(orderId: string) {
  const { api } = useDependencies();
  const addition = useMutation({
    mutationFn: (request: VisitNoteRequest) => api.addVisitNote(orderId, request),
  });
  const update = useMutation({
    mutationFn: ({ id, ...changes }: UpdateVisitNoteRequest & { id: string }) =>
      api.updateVisitNote(id, changes),
  });
  const removal = useMutation({
    mutationFn: (id: string) => api.removeVisitNote(id).catch(ignoreNotFoundError),
  });
  return {
    addNote: addition.mutateAsync,
    updateNote: update.mutateAsync,
    removeNote: removal.mutateAsync,
  };
}
