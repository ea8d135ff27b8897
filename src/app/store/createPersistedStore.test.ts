import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createPersistedStore, hydrateStores } from './createPersistedStore';

const useCounterStore = createPersistedStore('counter', 'device', { count: 0 }, [
  ({ text }) => ({ total: Number(text) }),
  ({ total }) => ({ count: total }),
]);

test.each([
  [0, { text: '7' }],
  [1, { total: 7 }],
  [2, { count: 7 }],
])('opens the state that version %i stored', (version, state) => {
  const storage = new FakeStorage();
  storage.setItem('counter', JSON.stringify({ state, version }));

  hydrateStores(storage);

  expect(useCounterStore.getState()).toEqual({ count: 7 });
});

test('stores the state with its version', () => {
  const storage = new FakeStorage();
  hydrateStores(storage);

  useCounterStore.setState({ count: 3 });

  expect(JSON.parse(storage.getItem('counter'))).toEqual({ state: { count: 3 }, version: 2 });
});
