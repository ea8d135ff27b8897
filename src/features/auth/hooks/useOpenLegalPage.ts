import { getLanguage } from '@app/i18n';
import { useOpenUrl } from '@components/useOpenUrl';
import { usePlatform } from '@platform/PlatformContext';

export const LEGAL_PAGES = ['terms', 'privacy', 'account-deletion'] as const;

export function useOpenLegalPage(): (page: (typeof LEGAL_PAGES)[number]) => void {
  const { config } = usePlatform();
  const openUrl = useOpenUrl();

  return page => openUrl(`${config.apiUrl}/legal/${page}?language=${getLanguage()}`);
}
