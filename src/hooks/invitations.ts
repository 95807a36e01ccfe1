import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile } from './profile';
import type { InvitationRequest } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

export function useSentInvitations() {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['sentInvitations', salonId],
    queryFn: async () => (await api.listSentInvitations(salonId)).data,
  });
}

export function useInviteStaff() {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: InvitationRequest) => api.inviteStaff(salonId, request),
    meta: { showsOwnError: true },
  });
}

export function useResendInvitation(invitationId: string) {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.resendInvitation(invitationId) });
}

export function useRevokeInvitation(invitationId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.revokeInvitation(invitationId),
    meta: { showsOwnError: true },
  });
}

export function useReceivedInvitations() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['receivedInvitations'],
    queryFn: async () => (await api.listReceivedInvitations()).data,
  });
}

/** Stays pending until the profile has the new employment. */
export function useAcceptInvitation(invitationId: string) {
  const { api } = useServices();
  const profile = useProfile();
  return useMutation({
    mutationFn: () => api.acceptInvitation(invitationId),
    onSuccess: () => profile.refetch(),
  });
}
