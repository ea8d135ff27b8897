import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { StorageService } from '@platform/types';

import { CACHE_MAX_AGE_MS } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'queryCache';
/** Increment when a response changes in a way that breaks the screens that read a stored one. */
const CACHE_VERSION = 1;
export const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Events were missed while the app was closed, so restored data is refetched on first use.
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_CACHE_LENGTH) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function removePersistedCache(storage: StorageService): void {
  storage.removeItem(STORAGE_KEY);
}

export function createPersistOptions(
  storage: StorageService,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    // A cache that another account wrote is discarded instead of restored.
    buster: `${CACHE_VERSION}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default drops a query whose last refetch failed, although it still holds data.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}
