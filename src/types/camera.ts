import type { ComponentType } from 'react';

import type { PermissionStatus } from './device';

export interface QrCameraViewProps {
  /** Called repeatedly for as long as a code is visible. */
  onScan: (text: string) => void;
  onMountError: () => void;
}

export interface Camera {
  /** Neither permission method rejects: a failure resolves as 'denied'. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  QrCameraView: ComponentType<QrCameraViewProps>;
}
