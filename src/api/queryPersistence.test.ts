import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { QueryClient } from '@tanstack/react-query';

import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createPersistOptions, MAX_CACHE_LENGTH } from './queryPersistence';

let source;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  source = new QueryClient();
});

afterEach(() => jest.useRealTimers());

async function saveAndRestore(restoringUserId = 'ana') {
  const storage = new FakeStorage();
  const restored = new QueryClient();
  await persistQueryClientSave({ queryClient: source, ...createPersistOptions(storage, 'ana') });
  await persistQueryClientRestore({
    queryClient: restored,
    ...createPersistOptions(storage, restoringUserId),
  });
  return restored;
}

test('restores data and marks it for a refetch', async () => {
  source.setQueryData(['orders'], ['mole']);

  const restored = await saveAndRestore();

  expect(restored.getQueryState(['orders'])).toMatchObject({ data: ['mole'], isInvalidated: true });
});

test('restores nothing for another account', async () => {
  source.setQueryData(['orders'], ['mole']);

  const restored = await saveAndRestore('beto');

  expect(restored.getQueryData(['orders'])).toBeUndefined();
});

test('keeps the data of a query whose refetch failed', async () => {
  source.setQueryData(['orders'], ['mole']);
  await expect(
    source.query({ queryKey: ['orders'], queryFn: () => Promise.reject(new Error('timeout')) }),
  ).rejects.toThrow('timeout');

  const restored = await saveAndRestore();

  expect(restored.getQueryState(['orders'])).toMatchObject({ data: ['mole'], status: 'success' });
});

test('keeps the first two pages of a list', async () => {
  source.setQueryData(['orders'], { pages: ['a', 'b', 'c'], pageParams: [null, '1', '2'] });

  const restored = await saveAndRestore();

  expect(restored.getQueryData(['orders'])).toEqual({ pages: ['a', 'b'], pageParams: [null, '1'] });
});

test('drops the oldest query above the size limit', async () => {
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  source.setQueryData(['older'], largeText, { updatedAt: 1 });
  source.setQueryData(['newer'], largeText, { updatedAt: 2 });

  const restored = await saveAndRestore();

  expect(
    restored
      .getQueryCache()
      .getAll()
      .map(query => query.queryKey),
  ).toEqual([['newer']]);
});
