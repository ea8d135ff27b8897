import { useEffect, useState } from 'react';

import type { DishFilters } from '../filters';

const SEARCH_DEBOUNCE_MS = 300;

export type DishFiltersState = ReturnType<typeof useDishFilters>;

export function useDishFilters() {
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [filters, setFilters] = useState<DishFilters>({});
  const query = searchText?.trim() || undefined;

  useEffect(() => {
    const timer = setTimeout(
      () => setFilters(current => (current.query === query ? current : { ...current, query })),
      query ? SEARCH_DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [query]);

  return {
    filters,
    searchText,
    setSearchText,
    updateFilters: (changes: DishFilters) => setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => {
      setSearchText(null);
      setFilters({});
    },
  };
}
