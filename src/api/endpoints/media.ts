import type { UploadFile } from '@platform/types';

import { apiClient } from '../client';
import type { Schemas } from '../types';

/** A 1 MB photo needs longer than the client's default timeout on a weak mobile signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Resolves to the URL of the stored photo. */
export async function uploadPhoto(file: UploadFile, options: UploadOptions): Promise<string> {
  const body = new FormData();
  // React Native's FormData takes a file as `{uri, name, type}`, which the DOM types omit.
  body.append('file', file as Blob);
  const { data } = await apiClient.post<Schemas['UploadedPhoto']>('/media', body, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal: options.signal,
    onUploadProgress: event => options.onProgress(event.progress ?? 0),
  });
  return data.url;
}
