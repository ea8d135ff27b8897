import { useTranslation } from 'react-i18next';

import { getLanguage } from '@app/i18n';
import { useToast } from '@components/ui';
import { usePlatform } from '@platform/PlatformContext';

export const LEGAL_PAGES = ['terms', 'privacy', 'account-deletion'] as const;

export function useOpenLegalPage(): (page: (typeof LEGAL_PAGES)[number]) => void {
  const { t } = useTranslation('auth');
  const { config, links } = usePlatform();
  const showToast = useToast();

  return page => {
    links
      .openUrl(`${config.apiUrl}/legal/${page}?language=${getLanguage()}`)
      .catch(() => showToast({ message: t('legal.openError'), tone: 'error' }));
  };
}
