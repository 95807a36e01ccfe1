import { useMutation } from '@tanstack/react-query';

import type { ResetPinRequest, SetPinRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';

export function useVerifyPin() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (pin: string) => api.verifyPin({ pin }) });
}

export function useSetPin() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (request: SetPinRequest) => api.setPin(request) });
}

export function useSendPinResetCode() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.sendPinResetCode() });
}

export function useResetPin() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (request: ResetPinRequest) => api.resetPin(request) });
}
