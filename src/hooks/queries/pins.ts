import { useMutation } from '@tanstack/react-query';

import type { ResetPinRequest, SetPinRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';

export function useVerifyPin() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (pin: string) => api.verifyPin({ pin }),
    meta: { showsOwnError: true },
  });
}

export function useSetPin() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: SetPinRequest) => api.setPin(request),
    meta: { showsOwnError: true },
  });
}

export function useSendPinResetCode() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.sendPinResetCode(),
    meta: { showsOwnError: true },
  });
}

export function useResetPin() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: ResetPinRequest) => api.resetPin(request),
    meta: { showsOwnError: true },
  });
}
