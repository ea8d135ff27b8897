import { setLanguagePreference, type LanguagePreference } from '@app/i18n';
import type { ThemePreference } from '@app/theme';

import { createPersistedStore } from './createPersistedStore';

type Preferences = { theme: ThemePreference; language: LanguagePreference };

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', 'device', {
  theme: 'system',
  language: 'system',
});

export function selectTheme(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}

export async function selectLanguage(language: LanguagePreference): Promise<void> {
  usePreferencesStore.setState({ language });
  await setLanguagePreference(language);
}
