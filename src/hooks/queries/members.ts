import { useMutation, useQuery } from '@tanstack/react-query';

import type {
  CardCorrectionRequest,
  GuestRequest,
  MemberNoteRequest,
  MemberResponse,
  SearchMembersParams,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';
import type { SaveRequest } from '../common/useValidatedForm';

export type MemberFilters = Omit<SearchMembersParams, 'search' | 'cursor' | 'limit'>;

function getMemberQueryKey(salonId: string, userId: string) {
  return ['member', salonId, userId];
}

export function useMemberSearch(search: string, filters?: MemberFilters) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['members', salonId, search, filters],
    fetchPage: (cursor) => api.searchMembers(salonId, { search, cursor, ...filters }),
    keepsPreviousData: true,
  });
}

export function useMember(userId: string) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: getMemberQueryKey(salonId, userId),
    queryFn: () => api.getMember(salonId, userId),
  });
}

/** Caches the member in the response, so that their page opens without a request. */
function useMemberMutation<Input = void>(
  sendRequest: (salonId: string, input: Input) => Promise<MemberResponse>,
) {
  const { queryClient } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(salonId, input),
    onSuccess: (member) =>
      queryClient.setQueryData(getMemberQueryKey(salonId, member.userId), member),
  });
}

export function useAddMember() {
  const { api } = useDependencies();
  return useMemberMutation((salonId, shortCode: string) => api.addMember(salonId, { shortCode }));
}

export function useUpdateMemberNote(userId: string) {
  const { api } = useDependencies();
  return useMemberMutation((salonId, request: MemberNoteRequest) =>
    api.updateMemberNote(salonId, userId, request),
  );
}

/** Creates a guest when `guestId` is undefined. */
export function useSaveGuest(guestId: string | undefined) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMemberMutation((salonId, { values, changes }: SaveRequest<GuestRequest>) =>
    guestId
      ? api.updateGuest(salonId, guestId, changes)
      : sendOnce((options) => api.createGuest(salonId, values, options)),
  );
}

export function useMergeGuests() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMemberMutation(
    (salonId, { guestId, duplicateId }: { guestId: string; duplicateId: string }) =>
      sendOnce((options) => api.mergeGuests(salonId, guestId, { duplicateId }, options)),
  );
}

export function useLinkGuest(guestId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMemberMutation((salonId, shortCode: string) =>
    sendOnce((options) => api.linkGuest(salonId, guestId, { shortCode }, options)),
  );
}

export function useDeleteGuest(guestId: string) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({ mutationFn: () => api.deleteGuest(salonId, guestId) });
}

export function useCorrectImportedCard(cardId: string) {
  const { api } = useDependencies();
  return useMemberMutation((salonId, request: CardCorrectionRequest) =>
    api.correctImportedCard(salonId, cardId, request),
  );
}

export function useCloseImportedCard(cardId: string) {
  const { api } = useDependencies();
  return useMemberMutation((salonId) => api.closeImportedCard(salonId, cardId));
}

const MIN_RENEWAL_DELAY_MS = 2_000;

/** Loads the signed-in user's member code, and a new one at each `renewsAt`. */
export function useMemberCode() {
  const { api, serverClock } = useDependencies();
  return useQuery({
    queryKey: ['memberCode'],
    queryFn: () => api.issueMemberCode(),
    refetchInterval: ({ state: { data } }) =>
      data &&
      Math.max(MIN_RENEWAL_DELAY_MS, Date.parse(data.renewsAt) - serverClock.getCurrentTime()),
    gcTime: 0,
  });
}
