import { useEffect } from 'react';

import { usePlatform } from '@platform/PlatformContext';

import { openRoute } from './pendingRoute';
import type { RouteTarget } from './routes';

const KITCHEN_LINK_PATTERN = /^itacate:\/\/kitchens\/([0-9a-f-]{36})\/?(?:[?#].*)?$/i;

export function parseDeepLink(url: string): RouteTarget | null {
  const kitchenId = KITCHEN_LINK_PATTERN.exec(url)?.[1];
  return kitchenId ? { name: 'KitchenDetail', params: { kitchenId } } : null;
}

function openDeepLink(url: string | null): void {
  const target = url ? parseDeepLink(url) : null;
  if (target) {
    openRoute(target);
  }
}

// The navigator remounts with each session, so its `linking` option would lose a link that
// arrives before sign-in and reopen the initial one after every sign-in.
export function useDeepLinks(): void {
  const { links } = usePlatform();
  useEffect(() => {
    void links.getInitialUrl().then(openDeepLink);
    return links.onUrl(openDeepLink);
  }, [links]);
}
