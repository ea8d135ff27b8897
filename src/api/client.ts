import axios, { isAxiosError, isCancel } from 'axios';

import { i18n } from '@app/i18n';
import { synchronizeClock } from '@app/store/clockStore';
import { endSession, useSessionStore } from '@app/store/sessionStore';

import { convertAxiosError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `key=1&key=2`, not as axios's default `key[]=1`.
  paramsSerializer: { indexes: null },
});

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function getSessionAuthorization(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? buildAuthorizationHeader(session.token).Authorization : undefined;
}

const sendTimes = new WeakMap<object, number>();

apiClient.interceptors.request.use(config => {
  sendTimes.set(config, Date.now());
  config.headers.set('Accept-Language', i18n.language);
  if (!config.headers.has('Authorization')) {
    config.headers.set('Authorization', getSessionAuthorization());
  }
  return config;
});

apiClient.interceptors.response.use(response => {
  const sentAt = sendTimes.get(response.config);
  const dateHeader: unknown = response.headers.date;
  if (sentAt !== undefined && typeof dateHeader === 'string') {
    synchronizeClock(dateHeader, sentAt);
  }
  return response;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }
  const apiError = convertAxiosError(error);
  const sessionAuthorization = getSessionAuthorization();
  // A late 401 for a previous token must not end the session that replaced it.
  const usedCurrentToken =
    sessionAuthorization !== undefined &&
    error.config?.headers.get('Authorization') === sessionAuthorization;
  if (apiError.status === 401 && usedCurrentToken) {
    endSession('expired');
  }
  throw apiError;
});
