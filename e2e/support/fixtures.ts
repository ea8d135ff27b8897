import { randomUUID } from 'node:crypto';

import { test as base, expect, type Page } from '@playwright/test';

import { Account } from './Account.ts';
import { loadApp, type AppOptions } from './loadApp.ts';
import { allocateLocation, moveNorth } from './locations.ts';

interface AccountOptions {
  displayName?: string;
  phoneE164?: string;
  /** How far north of `location` the account lives. */
  distanceMeters?: number;
}

interface Fixtures {
  /** A point with no other test's kitchen or craving nearby. */
  location: { lat: number; lng: number };
  createCustomer: (options?: AccountOptions) => Promise<Account>;
  createCook: (options?: AccountOptions & { kitchen?: object }) => Promise<Account>;
  /** Each call is a separate phone. Without `account`, the sign-in buttons create a new user. */
  openApp: (account?: Account | null, options?: AppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  location: ({}, use, { workerIndex }) => use(allocateLocation(workerIndex)),

  createCustomer: ({ location }, use) =>
    use(async ({ distanceMeters = 0, ...profile } = {}) => {
      const account = await Account.signIn(moveNorth(location, distanceMeters));
      await account.request('PATCH', '/me', {
        displayName: 'Ana Torres',
        phoneE164: '+525512345678',
        ...profile,
      });
      return account;
    }),

  createCook: ({ createCustomer }, use) =>
    use(async ({ kitchen, ...options } = {}) => {
      const account = await createCustomer({
        displayName: 'Lupita Vargas',
        phoneE164: '+525587654321',
        distanceMeters: 800,
        ...options,
      });
      await account.createKitchen(kitchen);
      return account;
    }),

  openApp: async ({ browser, location }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (account = null, options = {}) => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      const newUserParameters = account ? {} : { subject: `e2e-${randomUUID()}`, ...location };
      await loadApp(page, account, {
        ...options,
        parameters: { ...newUserParameters, ...options.parameters },
      });
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
