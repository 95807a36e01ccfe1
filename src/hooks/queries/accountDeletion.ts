import { useMutation, useQuery } from '@tanstack/react-query';

import type { DeleteAccountRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';

export function useDeletionPreview() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => api.previewAccountDeletion(),
    // A cached preview could omit a card that the deletion would forfeit.
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const { api, session } = useDependencies();
  return useMutation({
    mutationFn: (request: DeleteAccountRequest) => api.deleteAccount(request),
    onSuccess: async (_response, { expectedAmountCents }) => {
      await session.clearCredentials('requested');
      showSuccessToast(
        i18n.t(
          expectedAmountCents ? 'account.deletion.doneWithWithdrawal' : 'account.deletion.done',
        ),
      );
    },
  });
}
