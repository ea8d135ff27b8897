import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody } from '@api/ApiError';

import type { FakeDatabase } from './database';
import { allRoutes } from './handlers';
import {
  defineRoute,
  FakeHttpError,
  type FakeRoute,
  type Handler,
  type Method,
  type PathFor,
} from './routes';

export type RecordedRequest = {
  method: string;
  /** The schema's path template, or the URL when no route matches. */
  path: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
};

/** A failure with only a `status` has no response body. */
export type Failure = 'network' | 'timeout' | ({ status: number } & Partial<ErrorBody>);

function matchPath(template: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function countParameters(route: FakeRoute): number {
  return route.path.split('{').length - 1;
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  // Serializing keeps the app's cache from sharing objects with the database.
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(body) ?? '' };
}

function buildHttpError(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosError {
  return new AxiosError(
    `Status ${status}`,
    undefined,
    config,
    null,
    buildResponse(config, status, body),
  );
}

function buildFailure(config: InternalAxiosRequestConfig, failure: Failure): AxiosError {
  if (typeof failure === 'string') {
    const code = failure === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
    return new AxiosError(failure, code, config);
  }
  const { status, ...body } = failure;
  return buildHttpError(config, status, body.message ? { code: 'refused', ...body } : undefined);
}

/** An axios adapter that stores and returns records. The server's tests cover the business rules. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  /** The server's clock minus the device's. */
  clockOffsetMs = 0;
  private readonly routes = [...allRoutes];
  private readonly failures = new Map<string, Failure>();
  private readonly delays = new Map<string, Promise<void>>();

  constructor(
    readonly database: FakeDatabase,
    private readonly isReachable: () => boolean = () => true,
  ) {}

  override<M extends Method, P extends PathFor<M>>(
    method: M,
    path: P,
    handle: Handler<M, P>,
  ): void {
    this.routes.unshift(defineRoute(method, path, handle));
  }

  /** Fails every request to the route until the returned function is called. */
  fail<M extends Method>(method: M, path: PathFor<M>, failure: Failure): () => void {
    this.failures.set(`${method} ${path}`, failure);
    return () => void this.failures.delete(`${method} ${path}`);
  }

  /** Delays every response of the route until the returned function is called. */
  delay<M extends Method>(method: M, path: PathFor<M>): () => void {
    let release = (): void => undefined;
    this.delays.set(`${method} ${path}`, new Promise(resolve => (release = resolve)));
    return release;
  }

  getRequests<M extends Method>(method: M, path: PathFor<M>): RecordedRequest[] {
    return this.requests.filter(request => request.method === method && request.path === path);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable()) {
      throw buildFailure(config, 'network');
    }
    const { method = 'get', url = '' } = config;
    const route = this.findRoute(method, url);
    const path = route?.path ?? url;
    const request: RecordedRequest = {
      method,
      path,
      params: (route && matchPath(route.path, url)) ?? {},
      query: (config.params ?? {}) as Record<string, unknown>,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    await this.delays.get(`${method} ${path}`);
    const failure = this.failures.get(`${method} ${path}`);
    if (failure) {
      throw buildFailure(config, failure);
    }
    try {
      if (!route) {
        const message = `The in-memory API has no route for ${method} ${url}`;
        throw new FakeHttpError(501, { code: 'not_implemented', message });
      }
      const body = route.handle({ ...request, database: this.database } as never);
      const headers = { date: new Date(Date.now() + this.clockOffsetMs).toUTCString() };
      return { ...buildResponse(config, body === undefined ? 204 : 200, body), headers };
    } catch (error) {
      throw error instanceof FakeHttpError
        ? buildHttpError(config, error.status, error.body)
        : error;
    }
  };

  // `/cravings/nearby` must take precedence over `/cravings/{craving_id}`.
  private findRoute(method: string, url: string): FakeRoute | undefined {
    return this.routes
      .filter(route => route.method === method && matchPath(route.path, url))
      .sort((first, second) => countParameters(first) - countParameters(second))[0];
  }
}
