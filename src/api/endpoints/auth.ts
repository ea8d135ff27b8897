import { apiClient, buildAuthorizationHeader } from '../client';
import type { Schemas } from '../types';

export async function signInWithGoogle(
  body: Schemas['GoogleSignIn'],
): Promise<Schemas['SignInResult']> {
  return (await apiClient.post<Schemas['SignInResult']>('/auth/google', body)).data;
}

export async function signInWithApple(
  body: Schemas['AppleSignIn'],
): Promise<Schemas['SignInResult']> {
  return (await apiClient.post<Schemas['SignInResult']>('/auth/apple', body)).data;
}

export async function revokeSession(token: string): Promise<void> {
  await apiClient.post('/auth/sign-out', undefined, { headers: buildAuthorizationHeader(token) });
}
