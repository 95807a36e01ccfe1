import { Observable } from '../../src/utils/observable';

/** `promptResult` answers the first prompt. `launchData` is the notification that started the app. */
export function createFakePush({
  permission = 'granted',
  promptResult = 'granted',
  launchData = null,
} = {}) {
  const tappedData = new Observable(launchData);
  let status = permission;
  return {
    tapNotification: (data) => tappedData.setValue(data),
    getPermission: async () => status,
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = promptResult;
      return status;
    }),
    getToken: async () => 'ExponentPushToken[test]',
    revokeToken: jest.fn(async () => {}),
    addTapListener(listener) {
      if (launchData) listener(launchData);
      return tappedData.addListener(listener);
    },
  };
}
