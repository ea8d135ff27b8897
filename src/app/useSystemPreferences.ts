import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import type { AppearanceService } from '@platform/types';

import { setLanguagePreference } from './i18n';
import { usePreferencesStore } from './store/preferencesStore';

/** Keeps the system's dialogs in the app's theme, and the app in the system's language. */
export function useSystemPreferences(appearance: AppearanceService): void {
  const theme = usePreferencesStore(state => state.theme);
  const locales = useLocales();

  useEffect(() => appearance.setColorScheme(theme), [appearance, theme]);

  // Android changes the language of a running app without restarting it.
  useEffect(() => {
    void setLanguagePreference(usePreferencesStore.getState().language);
  }, [locales]);
}
