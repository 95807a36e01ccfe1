import { createStore } from 'zustand';

/** `promptResult` answers the first prompt. `launchData` is the notification that started the app. */
export function createFakePush({
  permission = 'granted',
  promptResult = 'granted',
  launchData = null,
  token = 'ExponentPushToken[test]',
} = {}) {
  const tappedData = createStore(() => launchData);
  let status = permission;
  return {
    tapNotification: (data) => tappedData.setState(data, true),
    getPermission: async () => status,
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = promptResult;
      return status;
    }),
    getToken: async () => token,
    revokeToken: jest.fn(async () => {}),
    addTapListener(listener) {
      if (launchData) listener(launchData);
      return tappedData.subscribe(listener);
    },
  };
}
