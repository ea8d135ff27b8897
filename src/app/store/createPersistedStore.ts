import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

type Scope = 'device' | 'account';
/** Converts the stored state of one version to that of the next. */
type Migration = (storedState: unknown) => unknown;
type Registration = { scope: Scope; hydrate: () => void; reset: () => void };

const registrations: Registration[] = [];
let connectedStorage: StateStorage<void> | null = null;

// Stores are created at import time, before `App` receives the platform's storage.
const deferredStorage: StateStorage<void> = {
  getItem: key => connectedStorage?.getItem(key) ?? null,
  setItem: (key, value) => connectedStorage?.setItem(key, value),
  removeItem: key => connectedStorage?.removeItem(key),
};

/**
 * Creates a zustand store that survives a restart. An `account` store resets with the session.
 * Its version is the length of `migrations`, so a change of format appends one.
 */
export function createPersistedStore<State extends object>(
  name: string,
  scope: Scope,
  initialState: State,
  migrations: Migration[] = [],
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => deferredStorage),
      version: migrations.length,
      migrate: (storedState, storedVersion) =>
        migrations
          .slice(storedVersion)
          .reduce((state, migrate) => migrate(state), storedState) as State,
      merge: storedState => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
    }),
  );
  registrations.push({
    scope,
    hydrate: () => void useStore.persist.rehydrate(),
    reset: () => void useStore.setState(initialState, true),
  });
  return useStore;
}

/** Loads every persisted store. `storage` is synchronous, so they are ready on return. */
export function hydrateStores(storage: StateStorage<void>): void {
  connectedStorage = storage;
  registrations.forEach(({ hydrate }) => hydrate());
}

export function resetAccountStores(): void {
  registrations.filter(({ scope }) => scope === 'account').forEach(({ reset }) => reset());
}
