import type { Page } from '@playwright/test';

import type { Account } from './Account.ts';
import { API_URL, PREVIEW_URL } from './servers.ts';

export interface AppOptions {
  /** Defaults to `cook` for an account that has a kitchen. */
  role?: 'customer' | 'cook';
  /** The stand-ins' query parameters: see dev/browser/createBrowserServices.ts. */
  parameters?: Record<string, string | number>;
}

async function storeSession(page: Page, account: Account, role = 'cook') {
  const stores = {
    session: { session: { token: account.token, user: await account.request('GET', '/me') } },
    location: { area: { ...account.location, source: 'device', name: null } },
    role: { selectedRole: role },
  };
  await page.addInitScript(initialStores => {
    for (const [name, state] of Object.entries(initialStores)) {
      // After a reload the app must find what it stored itself.
      sessionStorage[name] ??= JSON.stringify({ state, version: 0 });
    }
  }, stores);
}

/** Opens the app in `page`: past sign-in and the gates, or freshly installed without `account`. */
export async function loadApp(page: Page, account: Account | null, options: AppOptions = {}) {
  if (account) {
    await storeSession(page, account, options.role);
  }
  // Metro would otherwise reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  const query = new URLSearchParams({
    apiUrl: API_URL,
    ...(account && { subject: account.subject, ...account.location }),
    ...options.parameters,
  });
  await page.goto(`${PREVIEW_URL}/app.html?${query}`);
}
