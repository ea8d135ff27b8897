import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { AppleCredential, GoogleCredential, SignInService } from '../types';

export interface SignInConfig {
  googleWebClientId: string;
  googleIosClientId: string;
  appleServicesId: string;
  appleRedirectUri: string;
}

function requireField(name: string, value: string | null | undefined): string {
  if (!value) {
    throw new Error(`The sign-in response has no ${name}`);
  }
  return value;
}

function joinNames(...names: (string | null | undefined)[]): string | null {
  return names.filter(Boolean).join(' ') || null;
}

async function signInWithGoogle(): Promise<GoogleCredential | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  const { idToken, user } = response.data;
  return { idToken: requireField('idToken', idToken), displayName: user.name };
}

async function requestAppleCredentialOnIos(): Promise<AppleCredential> {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    // Apple omits the name unless FULL_NAME is the first scope.
    requestedScopes: [appleAuth.Scope.FULL_NAME],
  });
  return {
    idToken: requireField('identityToken', response.identityToken),
    nonce: response.nonce,
    authorizationCode: response.authorizationCode,
    displayName: joinNames(response.fullName?.givenName, response.fullName?.familyName),
  };
}

async function requestAppleCredentialOnAndroid(config: SignInConfig): Promise<AppleCredential> {
  // `configure` generates the nonce, so it runs before every attempt.
  appleAuthAndroid.configure({
    clientId: config.appleServicesId,
    redirectUri: config.appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    idToken: requireField('id_token', response.id_token),
    nonce: requireField('nonce', response.nonce),
    authorizationCode: response.code,
    displayName: joinNames(response.user?.name?.firstName, response.user?.name?.lastName),
  };
}

function isAppleCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // The Android module rejects with its error constant as the message, not as the code.
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function signInWithApple(config: SignInConfig): Promise<AppleCredential | null> {
  try {
    return await (Platform.OS === 'ios'
      ? requestAppleCredentialOnIos()
      : requestAppleCredentialOnAndroid(config));
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function createSignInService(config: SignInConfig): SignInService {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });

  return {
    signInWithGoogle,
    signInWithApple: () => signInWithApple(config),
    signOut: async () => {
      await GoogleSignin.signOut();
    },
  };
}
