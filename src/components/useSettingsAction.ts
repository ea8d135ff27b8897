import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/PlatformContext';

import type { ButtonAction } from './ui';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function useSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { links } = usePlatform();

  return { label: t('actions.openSettings'), onPress: () => void links.openSettings() };
}
