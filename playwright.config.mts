import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  isApiExternal,
  isPreviewExternal,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/servers.ts';
import { CHROMIUM_ARGUMENTS, findChromium } from './scripts/lib/chromium.ts';
import { getServiceUrls } from './scripts/lib/environment.ts';

const POETRY_RUN = 'poetry -C server run';
const STARTUP_TIMEOUT_MS = 300_000;

const databaseUrl = new URL(getServiceUrls().databaseUrl);
databaseUrl.pathname = '/itacate_e2e';

const serverEnvironment = {
  DATABASE_URL: databaseUrl.href,
  LOG_LEVEL: 'WARNING',
  MEDIA_DIRECTORY: path.resolve('server/.data/e2e-media'),
  PUBLIC_URL: API_URL,
  REDIS_KEY_PREFIX: 'itacate_e2e',
};

const apiServers = [
  {
    name: 'api',
    command: `${POETRY_RUN} python -m dev.prepare_database --reset --seed && ${POETRY_RUN} uvicorn dev.main:app --port ${API_PORT} --log-level warning`,
    url: `${API_URL}/health/ready`,
    env: serverEnvironment,
    timeout: STARTUP_TIMEOUT_MS,
  },
  {
    name: 'worker',
    command: `${POETRY_RUN} celery -A dev.worker worker --beat --pool solo --schedule .data/e2e-beat-schedule`,
    wait: { stdout: /\[queues\]/ },
    env: { ...serverEnvironment, PYTHONUNBUFFERED: '1' },
    timeout: STARTUP_TIMEOUT_MS,
  },
];

const previewServer = {
  name: 'preview',
  command: `node scripts/build-preview.ts && node scripts/serve-preview.ts ${PREVIEW_PORT}`,
  url: `${PREVIEW_URL}/app.html`,
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  // Playwright empties this directory first, and runs against external servers may overlap.
  outputDir: isApiExternal
    ? `test-results/${(process.env.E2E_RUN_ID ??= randomUUID())}`
    : 'test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: isApiExternal ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Mexico_City',
    viewport: { width: 390, height: 844 },
  },
  webServer: [...(isApiExternal ? [] : apiServers), ...(isPreviewExternal ? [] : [previewServer])],
});
