import * as Location from 'expo-location';

import type { LocationService, PositionResult } from '../types';

export const POSITION_TIMEOUT_MS = 10_000;
const LAST_KNOWN_LIMITS = { maxAge: 10 * 60 * 1000, requiredAccuracy: 200 };

/** `getCurrentPositionAsync` has no timeout option, and rejects when it gets no fix. */
async function requestPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>(resolve => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  const result = await Promise.race([position.catch(() => null), timeout]);
  clearTimeout(timer);
  return result ?? Location.getLastKnownPositionAsync(LAST_KNOWN_LIMITS).catch(() => null);
}

async function getCurrentPosition(): Promise<PositionResult> {
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return { status: 'servicesDisabled' };
  }
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced') {
    return { status: 'approximate' };
  }
  const position = await requestPosition();
  if (position === null) {
    return { status: 'timeout' };
  }
  const { latitude, longitude } = position.coords;
  return { status: 'success', coordinates: { lat: latitude, lng: longitude } };
}

export const locationService: LocationService = {
  getCurrentPosition,
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
};
