import type { Page, Request, Route } from '@playwright/test';

import { API_URL } from '../../support/servers.ts';

const QUIET_PERIOD_MS = 300;

/** Observes a page's requests, and holds or answers those to the API. */
export class Network {
  page: Page;
  pendingRequests = new Set<Request>();

  constructor(page: Page) {
    this.page = page;
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  /** Resolves once no request, other than a held one, is pending and the page has rendered. */
  async waitForIdle() {
    let wasBusy;
    do {
      wasBusy = this.pendingRequests.size > 0;
      await this.page.waitForTimeout(QUIET_PERIOD_MS);
      await this.page.evaluate(
        () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 })),
      );
    } while (wasBusy || this.pendingRequests.size > 0);
  }

  /** Leaves matching requests unanswered. The returned function answers them with `response`. */
  async holdRequests(isHeld: (request: Request) => boolean) {
    const { promise, resolve } = Promise.withResolvers<Parameters<Route['fulfill']>[0]>();
    await this.page.route('**/*', async route => {
      if (!isHeld(route.request())) {
        return route.fallback();
      }
      this.pendingRequests.delete(route.request());
      await route.fulfill(await promise);
    });
    return resolve;
  }

  async stubResponse(path: string, response: Parameters<Route['fulfill']>[0]) {
    await this.page.route(`${API_URL}${path}`, route => route.fulfill(response));
  }

  async removeRoutes() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate(value => window.itacate.network.setOnline(value), isOnline);
  }
}
