import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { camera } from '../../src/lib/camera';
import { location } from '../../src/lib/location';
import { createPushNotifications } from '../../src/lib/push';
import { voiceRecorder } from '../../src/lib/voiceRecorder';
import { BLOCKED, GRANTED, REQUESTABLE } from '../support/permissions';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => {},
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  {
    name: 'camera',
    requestPermission: camera.requestPermission,
    getResponse: Camera.getCameraPermissionsAsync,
    requestResponse: Camera.requestCameraPermissionsAsync,
  },
  {
    name: 'location',
    requestPermission: async () =>
      (await location.getPosition()).status === 'denied' ? 'denied' : 'granted',
    getResponse: Location.getForegroundPermissionsAsync,
    requestResponse: Location.requestForegroundPermissionsAsync,
  },
  {
    name: 'microphone',
    requestPermission: voiceRecorder.requestPermission,
    getResponse: Audio.getRecordingPermissionsAsync,
    requestResponse: Audio.requestRecordingPermissionsAsync,
  },
  {
    name: 'notifications',
    requestPermission: createPushNotifications().requestPermission,
    getResponse: Notifications.getPermissionsAsync,
    requestResponse: Notifications.requestPermissionsAsync,
  },
])('$name', ({ requestPermission, getResponse, requestResponse }) => {
  it.each([
    ['granted', GRANTED],
    ['denied', BLOCKED],
  ])('sends no request for a permission that is already %s', async (status, response) => {
    getResponse.mockResolvedValueOnce(response);

    expect(await requestPermission()).toBe(status);
    expect(requestResponse).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', GRANTED],
    ['denied', REQUESTABLE],
  ])('requests again while canAskAgain, and reports the answer %s', async (status, response) => {
    getResponse.mockResolvedValueOnce(REQUESTABLE);
    requestResponse.mockResolvedValueOnce(response);

    expect(await requestPermission()).toBe(status);
    expect(requestResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a failed request as denied', async () => {
    getResponse.mockResolvedValueOnce(REQUESTABLE);
    requestResponse.mockRejectedValueOnce(new Error('No activity'));

    expect(await requestPermission()).toBe('denied');
  });
});
