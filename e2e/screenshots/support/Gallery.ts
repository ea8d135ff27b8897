import { globSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = process.env.SCREENSHOTS_DIRECTORY || 'screenshots';
const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;

const SHEET_STYLE = `
  body { width: max-content; margin: 0; padding: 12px; background: #6b7078; color: white; font: 600 15px sans-serif; }
  h1 { margin: 0 0 8px; font-size: 18px; }
  main { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, min-content); gap: 12px; align-items: end; }
  figure { margin: 0; }
  figcaption { padding-bottom: 4px; }
  img { display: block; }`;

/** The screenshots and contact sheets of one feature in one variant. */
export class Gallery {
  title: string;
  directory: string;
  screenshots: { label: string; base64: string }[] = [];

  constructor(variantName: string, featureName: string) {
    this.title = `${featureName} · ${variantName}`;
    this.directory = path.join(OUTPUT_DIRECTORY, variantName, featureName);
    for (const stalePath of [this.directory, ...globSync(`${this.directory}-sheet-*.png`)]) {
      rmSync(stalePath, { recursive: true, force: true });
    }
    mkdirSync(this.directory, { recursive: true });
  }

  async addScreenshot(page: Page, name: string) {
    // `page.screenshot` waits for the fonts, and the splash screen shows only while they load.
    const session = await page.context().newCDPSession(page);
    const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
    await session.detach();
    const label = `${String(this.screenshots.length + 1).padStart(2, '0')} ${name}`;
    const fileName = `${label.toLowerCase().match(/\w+/g).join('-')}.png`;
    writeFileSync(path.join(this.directory, fileName), data, 'base64');
    this.screenshots.push({ label, base64: data });
  }

  async writeContactSheets(browser: Browser) {
    const page = await browser.newPage();
    const sheetCount = Math.ceil(this.screenshots.length / SCREENSHOTS_PER_SHEET);
    for (let sheetNumber = 1; sheetNumber <= sheetCount; sheetNumber += 1) {
      const figures = this.screenshots
        .slice((sheetNumber - 1) * SCREENSHOTS_PER_SHEET, sheetNumber * SCREENSHOTS_PER_SHEET)
        .map(
          ({ label, base64 }) =>
            `<figure><figcaption>${label}</figcaption><img src="data:image/png;base64,${base64}"></figure>`,
        );
      await page.setContent(
        `<!doctype html><style>${SHEET_STYLE}</style><h1>${this.title} · ${sheetNumber}/${sheetCount}</h1><main>${figures.join('')}</main>`,
      );
      await page.locator('body').screenshot({ path: `${this.directory}-sheet-${sheetNumber}.png` });
    }
    await page.close();
  }
}
