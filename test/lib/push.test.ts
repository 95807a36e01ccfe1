import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushNotifications } from '../../src/lib/push';
import { GRANTED, REQUESTABLE } from '../support/permissions';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExpoPushToken[a]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(async () => {}),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

function createTap(identifier) {
  return { notification: { request: { identifier, content: { data: { ticketId: identifier } } } } };
}

function emitTap(identifier) {
  const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleTap(createTap(identifier));
}

it('shows a foreground notification as a banner with sound', async () => {
  createPushNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('creates the channels before the prompt, on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(REQUESTABLE);
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED;
  });

  await createPushNotifications().requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['visits', 'campaigns'] : []);
});

it('returns the Expo token', async () => {
  expect(await createPushNotifications().getToken()).toBe('ExpoPushToken[a]');
});

it('returns no token when the request throws', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('No FirebaseApp'));

  expect(await createPushNotifications().getToken()).toBeNull();
});

it('returns no token when the request hangs for 10 seconds', async () => {
  jest.useFakeTimers();
  Notifications.getExpoPushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

  const token = createPushNotifications().getToken();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await token).toBeNull();
});

it('disables automatic registration even when unregistering fails', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Offline'));

  await createPushNotifications().revokeToken();

  expect(Notifications.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTap('launch'));
  const listener = jest.fn();

  createPushNotifications().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith({ ticketId: 'launch' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports each tapped notification once', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTap('first'));
  const listener = jest.fn();
  createPushNotifications().addTapListener(listener);

  ['first', 'second', 'second'].forEach(emitTap);

  expect(listener.mock.calls).toEqual([[{ ticketId: 'first' }], [{ ticketId: 'second' }]]);
});
