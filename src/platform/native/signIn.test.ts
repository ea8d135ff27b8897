import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createSignInService } from './signIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: { ALL: 'ALL' },
    Scope: { NAME: 'NAME' },
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));

const service = createSignInService({
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  appleServicesId: 'services-id',
  appleRedirectUri: 'https://api.example.com/apple',
});

describe('Google', () => {
  test('returns the ID token and the name', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { name: 'Ana' } },
    });

    expect(await service.signInWithGoogle()).toEqual({ idToken: 'token', displayName: 'Ana' });
  });

  test('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await service.signInWithGoogle()).toBeNull();
  });

  test('rejects a response without an ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null, user: {} } });

    await expect(service.signInWithGoogle()).rejects.toThrow('no idToken');
  });

  test('rejects without Play Services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

    await expect(service.signInWithGoogle()).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
  });
});

describe('Apple', () => {
  const { request, response, name, cancellation } = Platform.select({
    ios: {
      request: appleAuth.performRequest,
      response: { identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' },
      name: { fullName: { givenName: 'Ana', familyName: 'Ruiz' } },
      cancellation: Object.assign(new Error('The operation could not be completed'), {
        code: '1001',
      }),
    },
    android: {
      request: appleAuthAndroid.signIn,
      response: { id_token: 'token', nonce: 'nonce', code: 'code' },
      name: { user: { name: { firstName: 'Ana', lastName: 'Ruiz' } } },
      cancellation: Object.assign(new Error('E_SIGNIN_CANCELLED_ERROR'), { code: 'EUNSPECIFIED' }),
    },
  });

  test('returns the token, the raw nonce, the code and the name', async () => {
    request.mockResolvedValue({ ...response, ...name });

    expect(await service.signInWithApple()).toEqual({
      idToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      displayName: 'Ana Ruiz',
    });
  });

  test('has no name after the first authorization', async () => {
    request.mockResolvedValue(response);

    expect(await service.signInWithApple()).toMatchObject({ displayName: null });
  });

  test('returns null when the user cancels', async () => {
    request.mockRejectedValue(cancellation);

    expect(await service.signInWithApple()).toBeNull();
  });

  test('rejects when the provider fails', async () => {
    request.mockRejectedValue(new Error('invalid_client'));

    await expect(service.signInWithApple()).rejects.toThrow('invalid_client');
  });
});
