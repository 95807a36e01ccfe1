import { useMutation } from '@tanstack/react-query';

import type { ResetPinRequest, SetPinRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

export function useVerifyPin() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (pin: string) => api.verifyPin({ pin }) });
}

export function useSetPin() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: SetPinRequest) => sendOnce((options) => api.setPin(request, options)),
  });
}

export function useSendPinResetCode() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.sendPinResetCode() });
}

export function useResetPin() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: ResetPinRequest) => sendOnce((options) => api.resetPin(request, options)),
  });
}
