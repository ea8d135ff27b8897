import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../types';

const PROBE_TIMEOUT_MS = 10_000;

export function createNetworkService(apiUrl: string): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe calls a Google host. `configure` drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: response => Promise.resolve(response.status === 204),
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // `isInternetReachable` is null while the probe runs, which says nothing new.
    const isNowOnline = isConnected !== false && (isInternetReachable ?? isOnline);
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isNowOnline));
    }
  });

  // iOS reports no network change to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
