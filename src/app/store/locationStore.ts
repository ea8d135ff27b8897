import { createPersistedStore } from './createPersistedStore';

/** The centre of the Map. It is a starting point, never a confirmed delivery pin. */
export type Area = {
  lat: number;
  lng: number;
  source: 'device' | 'postalCode' | 'pin';
  name: string | null;
};

export const useLocationStore = createPersistedStore<{ area: Area | null }>('location', 'account', {
  area: null,
});

export function setArea(area: Area): void {
  useLocationStore.setState({ area });
}

/** For screens behind the location gate. */
export function useArea(): Area {
  const area = useLocationStore(state => state.area);
  if (!area) {
    throw new Error('useArea was called before the location gate: area is null');
  }
  return area;
}
