import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.mts';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { insetTop: 20 } };
const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { insetTop: 47, insetBottom: 34 },
};
const SPANISH = { locale: 'es-MX', language: 'es' };
const ENGLISH = { locale: 'en-US', language: 'en' };

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.scenes.ts',
  workers: 2,
  timeout: 900_000,
  use: { ...baseConfig.use, screenshot: 'off' },
  // The first four cover every pair of theme, language and width.
  projects: [
    { name: 'light-es-390', use: { colorScheme: 'light', ...SPANISH, ...LARGE_PHONE } },
    { name: 'dark-en-390', use: { colorScheme: 'dark', ...ENGLISH, ...LARGE_PHONE } },
    { name: 'dark-es-320', use: { colorScheme: 'dark', ...SPANISH, ...SMALL_PHONE } },
    { name: 'light-en-320', use: { colorScheme: 'light', ...ENGLISH, ...SMALL_PHONE } },
    { name: 'large-text', use: { colorScheme: 'light', ...SPANISH, ...LARGE_PHONE, fontScale: 2 } },
  ],
});
