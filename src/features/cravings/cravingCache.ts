import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Craving, CravingListState } from '@api/endpoints/cravings';
import { flattenPages } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';
import type { Page } from '@api/types';

import { applyExpiry, removeGrantedPin } from './cravingRules';

export type CravingListName = CravingListState | 'nearby' | 'applied';

const LISTS_KEY = [...queryRoots.cravings, 'list'];
const DETAILS_KEY = [...queryRoots.cravings, 'detail'];

export const cravingKeys = {
  list: (name: CravingListName) => [...LISTS_KEY, name],
  granted: [...queryRoots.cravings, 'granted'],
  ownDetail: (cravingId: string) => [...DETAILS_KEY, 'own', cravingId],
  cookDetail: (cravingId: string) => [...DETAILS_KEY, 'cook', cravingId],
};

/**
 * A grant can end while a persisted or inactive query is not refetched, so such a query never
 * stores a granted pin. Only `useCookCraving` and `useGrantedPins` hold one.
 */
export function convertToPersistable(craving: Craving): Craving {
  return removeGrantedPin(applyExpiry(craving));
}

export function findListedCraving(
  queryClient: QueryClient,
  cravingId: string,
): Craving | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => flattenPages(query.state.data as InfiniteData<Page<Craving>> | undefined))
    .find(craving => craving.id === cravingId);
}

export function findGrantedCraving(
  queryClient: QueryClient,
  cravingId: string,
): Craving | undefined {
  return queryClient
    .getQueryData<Craving[]>(cravingKeys.granted)
    ?.find(({ id }) => id === cravingId);
}

/** Applies `update` to every cached copy of every craving, then refetches them. */
export async function updateCachedCravings(
  queryClient: QueryClient,
  update: (craving: Craving) => Craving,
): Promise<void> {
  // A response that is already in flight would overwrite the update.
  await queryClient.cancelQueries({ queryKey: queryRoots.cravings });
  queryClient.setQueriesData<Craving>({ queryKey: DETAILS_KEY }, data => data && update(data));
  queryClient.setQueryData<Craving[]>(cravingKeys.granted, data => data?.map(update));
  queryClient.setQueriesData<InfiniteData<Page<Craving>>>(
    { queryKey: LISTS_KEY },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({ ...page, items: page.items.map(update) })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: queryRoots.cravings });
}
