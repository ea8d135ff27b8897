import { Platform } from 'react-native';
import Config from 'react-native-config';

import { isMapAvailable, readReleaseConfig } from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    API_URL: 'https://api.example.com/',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    APPLE_SERVICES_ID: 'services-id',
    APPLE_REDIRECT_URI: 'https://api.example.com/apple',
    GOOGLE_MAPS_API_KEY: 'maps-key',
  });
});

test('removes the trailing slash of API_URL', () => {
  expect(readReleaseConfig().apiUrl).toBe('https://api.example.com');
});

test('names every missing key', () => {
  Object.assign(Config, { API_URL: undefined, GOOGLE_WEB_CLIENT_ID: ' ' });

  expect(readReleaseConfig).toThrow('API_URL, GOOGLE_WEB_CLIENT_ID');
});

test('requires only the keys of the current operating system', () => {
  Object.assign(Config, { GOOGLE_IOS_CLIENT_ID: '', GOOGLE_MAPS_API_KEY: '' });
  const expectedKey = Platform.OS === 'ios' ? 'GOOGLE_IOS_CLIENT_ID' : 'GOOGLE_MAPS_API_KEY';

  expect(readReleaseConfig).toThrow(new Error(`Missing build configuration: ${expectedKey}`));
});

test('refuses a cleartext API_URL', () => {
  Config.API_URL = 'http://api.example.com';

  expect(readReleaseConfig).toThrow('API_URL must start with https://');
});

test('has a map without a Maps key on iOS only', () => {
  Config.GOOGLE_MAPS_API_KEY = undefined;

  expect(isMapAvailable()).toBe(Platform.OS === 'ios');
});
