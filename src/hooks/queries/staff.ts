import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile } from './profile';
import { type SalonRecordOptions, useSalonRecords } from './salonRecords';
import type {
  InvitationRequest,
  InvitationResponse,
  UpdateStaffRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';

export function useSalonStaff(options?: SalonRecordOptions) {
  return useSalonRecords('salonStaff', useDependencies().api.listStaff, options);
}

export function useUpdateStaff(staffId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: UpdateStaffRequest) => api.updateStaff(staffId, request),
  });
}

export function useSentInvitations() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['sentInvitations', salonId],
    queryFn: () => api.listSentInvitations(salonId),
  });
}

export function useInviteStaff() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: InvitationRequest) => api.inviteStaff(salonId, request),
  });
}

export function useResendInvitation(invitationId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.resendInvitation(invitationId),
    meta: { showsErrorToast: true },
  });
}

export function useRevokeInvitation(invitationId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.revokeInvitation(invitationId) });
}

export function useReceivedInvitations() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['receivedInvitations'],
    queryFn: () => api.listReceivedInvitations(),
  });
}

/** Stays pending until the profile has the new employment. */
export function useAcceptInvitation({ id, salonId }: InvitationResponse) {
  const { api } = useDependencies();
  const profile = useProfile();
  return useMutation({
    mutationFn: async () => {
      try {
        await api.acceptInvitation(id);
      } catch (error) {
        // After a double tap or a lost response, the invitation is already accepted.
        const { data: user } = await profile.refetch();
        if (user?.employment?.salonId !== salonId) throw error;
      }
    },
    onSuccess: () => profile.refetch(),
    meta: { showsErrorToast: true },
  });
}
