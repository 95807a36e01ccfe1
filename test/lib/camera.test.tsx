import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { camera } from '../../src/lib/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

it('reports a failed permission read as denied', async () => {
  Camera.getCameraPermissionsAsync.mockRejectedValueOnce(new Error('No permissions module'));

  expect(await camera.getPermission()).toBe('denied');
});

it('passes the text of every scan event, repeats included', async () => {
  const onScan = jest.fn();
  await render(<camera.QrCameraView onScan={onScan} />);

  await fireEvent(screen.root, 'barcodeScanned', { data: 'plait://join/ABCD2345' });
  await fireEvent(screen.root, 'barcodeScanned', { data: 'plait://join/ABCD2345' });

  expect(onScan.mock.calls).toEqual([['plait://join/ABCD2345'], ['plait://join/ABCD2345']]);
});

it('reports a camera that fails to start', async () => {
  const onMountError = jest.fn();
  await render(<camera.QrCameraView onMountError={onMountError} />);

  screen.root.props.onMountError({ message: 'Camera is in use' });

  expect(onMountError).toHaveBeenCalled();
});
