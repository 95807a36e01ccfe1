import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { resolvePermission } from './permissions';
import type { Camera, QrCameraViewProps } from '../types/device';

function QrCameraView({ onScan, onMountError }: QrCameraViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
    />
  );
}

export const camera: Camera = {
  getPermission: () => resolvePermission(ExpoCamera.getCameraPermissionsAsync),
  requestPermission: () => resolvePermission(ExpoCamera.requestCameraPermissionsAsync),
  QrCameraView,
};
