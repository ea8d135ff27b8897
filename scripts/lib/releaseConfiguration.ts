import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export type PhonePlatform = 'android' | 'ios';

const SETTINGS_FILE = '.env.release';
const SHARED_SETTINGS = ['API_URL', 'GOOGLE_WEB_CLIENT_ID'];
const URL_SETTINGS = ['API_URL', 'APPLE_REDIRECT_URI'];

const REQUIREMENTS = {
  android: {
    settings: [
      ...SHARED_SETTINGS,
      'APPLE_SERVICES_ID',
      'APPLE_REDIRECT_URI',
      'GOOGLE_MAPS_API_KEY',
    ],
    firebaseFile: 'android/app/google-services.json',
    signingVariables: [
      'ANDROID_KEYSTORE_PATH',
      'ANDROID_KEYSTORE_PASSWORD',
      'ANDROID_KEY_ALIAS',
      'ANDROID_KEY_PASSWORD',
    ],
  },
  ios: {
    settings: [...SHARED_SETTINGS, 'GOOGLE_IOS_CLIENT_ID'],
    firebaseFile: 'ios/GoogleService-Info.plist',
    signingVariables: ['DEVELOPMENT_TEAM'],
  },
};

const KNOWN_SETTINGS = new Set(Object.values(REQUIREMENTS).flatMap(({ settings }) => settings));

function findSettingErrors(platform: PhonePlatform, settingsPath: string): string[] {
  if (!existsSync(settingsPath)) {
    return [`${SETTINGS_FILE} is missing. Copy .env.example and fill it in.`];
  }
  const settings = parseEnv(readFileSync(settingsPath, 'utf8'));
  const missingNames = REQUIREMENTS[platform].settings.filter(name => !settings[name]);
  const insecureNames = URL_SETTINGS.filter(
    name => settings[name] && URL.parse(settings[name])?.protocol !== 'https:',
  );
  const unknownNames = Object.keys(settings).filter(name => !KNOWN_SETTINGS.has(name));
  return [
    ...missingNames.map(name => `${name} is not set in ${SETTINGS_FILE}.`),
    ...insecureNames.map(name => `${name} must be an https URL.`),
    ...unknownNames.map(name => `Remove ${name} from ${SETTINGS_FILE}: the app would embed it.`),
  ];
}

/** Returns one message for each setting, file or signing variable that blocks a release build. */
export function findReleaseConfigurationErrors(
  platform: PhonePlatform,
  rootDirectory: string,
  environment: NodeJS.ProcessEnv,
): string[] {
  const { firebaseFile, signingVariables } = REQUIREMENTS[platform];
  return [
    ...findSettingErrors(platform, path.join(rootDirectory, SETTINGS_FILE)),
    ...(existsSync(path.join(rootDirectory, firebaseFile)) ? [] : [`${firebaseFile} is missing.`]),
    ...signingVariables
      .filter(name => !environment[name])
      .map(name => `The signing variable ${name} is not set.`),
  ];
}
