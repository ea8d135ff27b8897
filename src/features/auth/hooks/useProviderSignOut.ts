import { useSessionCleanup } from '@app/store/sessionStore';
import { usePlatform } from '@platform/PlatformContext';

/** Clears the provider's cached account when the session ends, so that another can be chosen. */
export function useProviderSignOut(): void {
  const { signIn, crashReporter } = usePlatform();
  useSessionCleanup(() => {
    signIn.signOut().catch((error: unknown) => crashReporter.recordError(error));
  });
}
