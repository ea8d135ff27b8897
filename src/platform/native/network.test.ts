import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitState(isConnected, isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
}

let network;

beforeEach(() => {
  network = createNetworkService('https://api.example.com');
});

test('probes our own server', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])('maps isConnected=%s and isInternetReachable=%s to %s', (isConnected, isReachable, expected) => {
  emitState(isConnected, isReachable);

  expect(network.isOnline()).toBe(expected);
});

test('stays offline until a probe succeeds', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  emitState(true, false);
  emitState(true, null);
  emitState(true, false);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('refreshes when the app returns to the foreground', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
