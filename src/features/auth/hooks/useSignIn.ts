import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@api/ApiError';
import { signInWithApple, signInWithGoogle } from '@api/endpoints/auth';
import { selectRole } from '@app/store/roleStore';
import { startSession } from '@app/store/sessionStore';
import { usePlatform } from '@platform/PlatformContext';
import type { SignInService } from '@platform/types';

export type Provider = 'Apple' | 'Google';

/** Resolves to null when the user cancels. */
async function requestSession(signIn: SignInService, provider: Provider) {
  if (provider === 'Apple') {
    const credential = await signIn.signInWithApple();
    return credential && signInWithApple(credential);
  }
  const credential = await signIn.signInWithGoogle();
  return credential && signInWithGoogle({ idToken: credential.idToken });
}

export function useSignIn() {
  const { signIn, crashReporter } = usePlatform();

  return useMutation({
    mutationFn: (provider: Provider) => requestSession(signIn, provider),
    onSuccess: session => {
      if (session) {
        selectRole(session.user.isCook ? 'cook' : 'customer');
        startSession(session);
      }
    },
    onError: error => {
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
    },
  });
}
