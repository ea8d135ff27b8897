import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/PlatformContext';

import { useToast } from './ui';

/** Opens a URL in another app, and shows an error when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useToast();

  return url => {
    links.openUrl(url).catch(() => showToast({ message: t('errors.unexpected'), tone: 'error' }));
  };
}
