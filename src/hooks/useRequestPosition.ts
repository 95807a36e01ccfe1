import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

/** Reads the phone's position on demand, requesting the permission if necessary. */
export function useRequestPosition() {
  const { location } = useServices();
  return useMutation({ mutationFn: () => location.getPosition() });
}
