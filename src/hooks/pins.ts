import { useMutation } from '@tanstack/react-query';

import type { ResetPinRequest, SetPinRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export function useVerifyPin() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (pin: string) => api.verifyPin({ pin }),
    meta: { showsOwnError: true },
  });
}

export function useSetPin() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: SetPinRequest) => api.setPin(request),
    meta: { showsOwnError: true },
  });
}

export function useSendPinResetCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.sendPinResetCode(),
    meta: { showsOwnError: true },
  });
}

export function useResetPin() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: ResetPinRequest) => api.resetPin(request),
    meta: { showsOwnError: true },
  });
}
