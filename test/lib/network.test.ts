import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from '../../src/lib/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  refresh: jest.fn(async () => {}),
}));

const listener = jest.fn();
let removeListener;

beforeEach(() => {
  jest.clearAllMocks();
  removeListener = createNetworkMonitor('https://api.example.com').addListener(listener);
});

it('sends the reachability probe to the API', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
  });
});

it.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports %j as isOnline %s', (state, expectedValue) => {
  const [handleState] = NetInfo.addEventListener.mock.lastCall;

  handleState(state);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('reads the state again only on return to the foreground', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(handleAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both subscriptions', () => {
  removeListener();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
