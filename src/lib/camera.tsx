import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { createPermission } from './permissions';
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
  ...createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  QrCameraView,
};
