import { fetchOwnCravings, type CravingListState } from '@api/endpoints/cravings';

import { useCravingList } from './useCravingList';

/** Newest first. A matched craving is in neither state, because it appears as its order. */
export function useOwnCravings(state: CravingListState) {
  return useCravingList(state, request => fetchOwnCravings(state, request));
}
