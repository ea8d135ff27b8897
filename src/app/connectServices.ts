import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { apiClient } from '@api/client';
import type { PlatformServices } from '@platform/types';

import { setLanguagePreference } from './i18n';
import { hydrateStores } from './store/createPersistedStore';
import { usePreferencesStore } from './store/preferencesStore';

/** Connects the module-level singletons to `services`. A second call replaces the first. */
export function connectServices({ config, network, storage }: PlatformServices): void {
  apiClient.defaults.baseURL = config.apiUrl;
  hydrateStores(storage);
  void setLanguagePreference(usePreferencesStore.getState().language);

  onlineManager.setEventListener(setOnline => {
    setOnline(network.isOnline());
    return network.subscribe(setOnline);
  });
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
