import { usePlatform } from '@platform/PlatformContext';

import { useErrorToast } from './useErrorToast';

/** Opens a URL in another app, and shows an error when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = usePlatform();
  const showError = useErrorToast();

  return url => {
    links.openUrl(url).catch(showError);
  };
}
