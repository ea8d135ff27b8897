import { loadEnvironmentFile } from '../../scripts/lib/environment.ts';

loadEnvironmentFile();

export const API_PORT = 8100;
export const PREVIEW_PORT = 8181;

/** Each variable points the tests at a running server instead of starting one. */
export const isApiExternal = Boolean(process.env.E2E_API_URL);
export const isPreviewExternal = Boolean(process.env.E2E_PREVIEW_URL);

export const API_URL = process.env.E2E_API_URL || `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL || `http://127.0.0.1:${PREVIEW_PORT}`;
