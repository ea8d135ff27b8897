import { getApps } from '@react-native-firebase/app';

/** False in a build without `google-services.json` or `GoogleService-Info.plist`. */
export function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}
