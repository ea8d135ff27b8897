import { useMemo } from 'react';

import { fetchAppliedCravings, fetchNearbyCravings } from '@api/endpoints/cravings';
import { flattenPages } from '@api/pagination';

import { useCravingList } from './useCravingList';

export function useNearbyCravings() {
  const query = useCravingList('nearby', fetchNearbyCravings);
  const { data } = query;
  const openCravings = useMemo(
    () => flattenPages(data).filter(craving => craving.status === 'open'),
    [data],
  );
  return { query, openCravings };
}

export function useAppliedCravings() {
  return useCravingList('applied', fetchAppliedCravings);
}
