import { Linking, Share } from 'react-native';

import type { LinkService } from '../types';

export const linkService: LinkService = {
  // No `canOpenURL` check: it needs manifest queries, and `openURL` rejects by itself.
  openUrl: async url => {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  shareText: async message => {
    await Share.share({ message });
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
