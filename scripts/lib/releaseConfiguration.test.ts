import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { parseEnv } from 'node:util';

import { findReleaseConfigurationErrors } from './releaseConfiguration.ts';

const SETTINGS = {
  API_URL: 'https://api.itacate.example',
  APPLE_REDIRECT_URI: 'https://api.itacate.example/apple',
  APPLE_SERVICES_ID: 'mx.itacate.signin',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  GOOGLE_MAPS_API_KEY: 'maps-key',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
};
const SIGNING_VARIABLES = {
  ANDROID_KEYSTORE_PATH: 'upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
  DEVELOPMENT_TEAM: 'TEAM123456',
};

let rootDirectory;

function writeProjectFile(relativePath, content) {
  const filePath = path.join(rootDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function writeSettings(overrides = {}) {
  const lines = Object.entries({ ...SETTINGS, ...overrides }).map(entry => entry.join('='));
  writeProjectFile('.env.release', lines.join('\n'));
}

function findErrors(platform, environment = SIGNING_VARIABLES) {
  return findReleaseConfigurationErrors(platform, rootDirectory, environment);
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'itacate-release-'));
  writeSettings();
  writeProjectFile('android/app/google-services.json', '{}');
  writeProjectFile('ios/GoogleService-Info.plist', '');
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('accepts a complete configuration', () => {
  assert.deepEqual([...findErrors('android'), ...findErrors('ios')], []);
});

test('.env.example lists exactly the release settings', () => {
  const names = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

  assert.deepEqual(names.toSorted(), Object.keys(SETTINGS));
});

test('rejects a missing settings file', () => {
  rmSync(path.join(rootDirectory, '.env.release'));

  assert.match(findErrors('ios').join(), /^\.env\.release is missing/);
});

test('requires a setting only on the platform that uses it', () => {
  writeSettings({ GOOGLE_MAPS_API_KEY: '' });

  assert.deepEqual(findErrors('android'), ['GOOGLE_MAPS_API_KEY is not set in .env.release.']);
  assert.deepEqual(findErrors('ios'), []);
});

test('rejects a cleartext API address', () => {
  writeSettings({ API_URL: 'http://api.itacate.example' });

  assert.deepEqual(findErrors('ios'), ['API_URL must be an https URL.']);
});

test('rejects a server secret, which the app would embed', () => {
  writeSettings({ SESSION_SECRET: 'secret' });

  assert.match(findErrors('android').join(), /^Remove SESSION_SECRET/);
});

test('rejects a missing Firebase file', () => {
  rmSync(path.join(rootDirectory, 'ios/GoogleService-Info.plist'));

  assert.deepEqual(findErrors('ios'), ['ios/GoogleService-Info.plist is missing.']);
});

test('rejects a missing signing variable', () => {
  const errors = findErrors('android', { ...SIGNING_VARIABLES, ANDROID_KEY_ALIAS: undefined });

  assert.deepEqual(errors, ['The signing variable ANDROID_KEY_ALIAS is not set.']);
});
