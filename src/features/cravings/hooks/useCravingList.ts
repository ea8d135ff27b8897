import { useInfiniteQuery } from '@tanstack/react-query';

import type { Craving } from '@api/endpoints/cravings';
import { buildPagedQueryOptions, flattenPages, type PageRequest } from '@api/pagination';
import type { Page } from '@api/types';

import { convertToPersistable, cravingKeys, type CravingListName } from '../cravingCache';
import { useCravingExpiry } from './useCravingExpiry';

export function useCravingList(
  name: CravingListName,
  fetchPage: (request: PageRequest) => Promise<Page<Craving>>,
) {
  const query = useInfiniteQuery(
    buildPagedQueryOptions(cravingKeys.list(name), async request => {
      const page = await fetchPage(request);
      return { ...page, items: page.items.map(convertToPersistable) };
    }),
  );
  useCravingExpiry(flattenPages(query.data));
  return query;
}
