import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { PermissionStatus } from '../../types/device';

/** Requests the permission on mount, and reads it again when the user returns from Settings. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { camera } = useDependencies();
  const hasRequested = useRef(false);

  return useQuery({
    queryKey: ['cameraPermission'],
    queryFn: async () => {
      const status = await (hasRequested.current
        ? camera.getPermission()
        : camera.requestPermission());
      hasRequested.current = true;
      return status;
    },
    networkMode: 'always',
  }).data;
}
