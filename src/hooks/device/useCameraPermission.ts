import { useCallback, useRef, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PermissionStatus } from '../../types/device';

/** Requests the permission on mount, and reads it again when the user returns from Settings. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { camera } = useDependencies();
  const [status, setStatus] = useState<PermissionStatus>();
  const hasRequested = useRef(false);

  useForegroundEffect(
    useCallback(async () => {
      const result = hasRequested.current ? camera.getPermission() : camera.requestPermission();
      hasRequested.current = true;
      setStatus(await result);
    }, [camera]),
  );

  return status;
}
