import type { AxiosError } from 'axios';

import { i18n } from '@app/i18n';

export type ErrorBody = {
  code: string;
  message: string;
  detail?: string;
  fieldErrors?: Record<string, string>;
  [extraField: string]: unknown;
};

/** A failed call. `message` is always in the user's language and safe to display. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  /** `status` is null when no HTTP response arrived. */
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** True when the same request can succeed later, false when the server rejected it. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

export function convertAxiosError(error: AxiosError): ApiError {
  const { response } = error;
  if (!response) {
    const isTimeout = error.code === 'ETIMEDOUT' || error.code === 'ECONNABORTED';
    const code = isTimeout ? 'timeout' : 'network';
    return new ApiError(null, { code, message: i18n.t(`shell:errors.${code}`) });
  }
  if (isErrorBody(response.data)) {
    return new ApiError(response.status, response.data);
  }
  // The body size limit and reverse proxies respond without the JSON error body.
  const body =
    response.status === 413
      ? { code: 'payload_too_large', message: i18n.t('shell:errors.tooLarge') }
      : { code: 'server_error', message: i18n.t('shell:errors.server') };
  return new ApiError(response.status, body);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
