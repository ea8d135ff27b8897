import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { SignInConfig } from './signIn';

const SHARED_KEYS = ['API_URL', 'GOOGLE_WEB_CLIENT_ID'];
const IOS_KEYS = ['GOOGLE_IOS_CLIENT_ID'];
const ANDROID_KEYS = ['APPLE_SERVICES_ID', 'APPLE_REDIRECT_URI', 'GOOGLE_MAPS_API_KEY'];

export interface ReleaseConfig extends SignInConfig {
  apiUrl: string;
}

function getConfigValue(key: string): string {
  return Config[key]?.trim() ?? '';
}

/** Throws when a value that this operating system needs is missing or `API_URL` is not HTTPS. */
export function readReleaseConfig(): ReleaseConfig {
  const requiredKeys = [...SHARED_KEYS, ...(Platform.OS === 'ios' ? IOS_KEYS : ANDROID_KEYS)];
  const missingKeys = requiredKeys.filter(key => getConfigValue(key) === '');
  if (missingKeys.length > 0) {
    throw new Error(`Missing build configuration: ${missingKeys.join(', ')}`);
  }

  const apiUrl = getConfigValue('API_URL').replace(/\/+$/, '');
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is ${apiUrl}`);
  }

  return {
    apiUrl,
    googleWebClientId: getConfigValue('GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: getConfigValue('GOOGLE_IOS_CLIENT_ID'),
    appleServicesId: getConfigValue('APPLE_SERVICES_ID'),
    appleRedirectUri: getConfigValue('APPLE_REDIRECT_URI'),
  };
}

/** iOS uses Apple Maps, which needs no key. Google Maps crashes on Android without one. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || getConfigValue('GOOGLE_MAPS_API_KEY') !== '';
}
