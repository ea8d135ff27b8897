import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import type { Craving } from '@api/endpoints/cravings';
import { buildPagedQueryOptions, flattenPages, type PageRequest } from '@api/pagination';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import type { Page } from '@api/types';

import { convertToPersistable, cravingKeys, type CravingListName } from '../cravingCache';
import { useCravingExpiry } from './useCravingExpiry';

export function useCravingList(
  name: CravingListName,
  fetchPage: (request: PageRequest) => Promise<Page<Craving>>,
) {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...buildPagedQueryOptions(cravingKeys.list(name), async request => {
      const page = await fetchPage(request);
      return { ...page, items: page.items.map(convertToPersistable) };
    }),
    refetchInterval: name !== 'history' && isFocused && LIVE_REFETCH_INTERVAL_MS,
  });
  useCravingExpiry(flattenPages(query.data));
  return query;
}
