import { expect, type Page } from '@playwright/test';

import type { Account } from '../../support/Account.ts';
import type { Gallery } from './Gallery.ts';
import { buildNamePattern, getTranslation } from './labels.ts';
import { Network } from './Network.ts';
import { applyFontScale, finishTransitions, scrollToNextPage } from './pageScripts.ts';

const TAB_ROUTES = ['Map', 'Orders', 'Cravings', 'Dishes', 'Profile'];
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
const MAX_PAGE_COUNT = 25;

/** Drives one loaded app. A `key` parameter is a translation key, such as `common:actions.save`. */
export class Phone {
  page: Page;
  gallery: Gallery;
  language: string;
  fontScale: number;
  network: Network;

  constructor(page: Page, gallery: Gallery, { language, fontScale }) {
    this.page = page;
    this.gallery = gallery;
    this.language = language;
    this.fontScale = fontScale;
    this.network = new Network(page);
  }

  async signOut(reason = 'signedOut') {
    await this.page.evaluate(value => window.itacateControls.endSession(value), reason);
    await this.expectRoute('SignIn');
    // Arranging a scene's data notifies the previous session, and its banner would stay up.
    await this.page.evaluate(() => window.itacateControls.remountApp());
    await this.expectRoute('SignIn');
  }

  /** Starts a session with an empty cache, in the cook's view if `account` has a kitchen. */
  async signIn(account: Account, { hasArea = true } = {}) {
    await this.signOut();
    await this.page.evaluate(state => window.itacateControls.launchSession(state), {
      session: { token: account.token, user: await account.request('GET', '/me') },
      area: hasArea ? { ...account.location, source: 'device', name: null } : null,
      role: account.kitchen ? 'cook' : 'customer',
    });
  }

  async navigate(routeName: string, params?: object) {
    const target = TAB_ROUTES.includes(routeName)
      ? { name: 'Tabs', params: { screen: routeName } }
      : { name: routeName, params };
    await this.page.evaluate(value => window.itacateControls.openRoute(value), target);
    await this.expectRoute(routeName);
  }

  async openRoute(account: Account, routeName: string, params?: object) {
    await this.signIn(account);
    await this.navigate(routeName, params);
  }

  async expectRoute(routeName: string) {
    await this.page.waitForFunction(
      name => window.itacateControls.getRouteName() === name,
      routeName,
    );
  }

  findControl(text: string) {
    const name = buildNamePattern(text);
    // A sheet or dialog follows the screen in the document.
    return CONTROL_ROLES.map(role => this.page.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  async tap(...keys: string[]) {
    for (const key of keys) {
      await this.findControl(getTranslation(this.language, key)).click();
    }
  }

  async fill(key: string, value: string) {
    const name = buildNamePattern(getTranslation(this.language, key));
    await this.page.getByRole('textbox', { name }).last().fill(value);
  }

  /** Waits for the text and scrolls it into view. */
  async revealText(key: string) {
    const text = this.page
      .getByText(buildNamePattern(getTranslation(this.language, key)))
      .filter({ visible: true })
      .last();
    await expect(text).toBeVisible();
    await text.evaluate(element => element.scrollIntoView({ block: 'center' }));
  }

  /** Assigns `properties` to one of the stand-ins of dev/fakes, such as `camera`. */
  async configureService(serviceName: string, properties: object) {
    await this.page.evaluate(
      ([name, values]) => void Object.assign(window.itacate[name], values),
      [serviceName, properties],
    );
  }

  async capture(name: string) {
    await this.network.waitForIdle();
    if (this.fontScale !== 1) {
      await this.page.evaluate(applyFontScale, this.fontScale);
      await this.network.waitForIdle();
    }
    await this.page.evaluate(finishTransitions);
    await this.gallery.addScreenshot(this.page, name);
  }

  /** Captures a scrolling screen page by page, and leaves it scrolled to the end. */
  async captureAllPages(name: string, maxPageCount = MAX_PAGE_COUNT) {
    await this.capture(name);
    for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber += 1) {
      if (!(await this.page.evaluate(scrollToNextPage))) {
        return;
      }
      await this.capture(`${name} (page ${pageNumber})`);
    }
  }
}
