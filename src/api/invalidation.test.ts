import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateRoots } from './invalidation';
import { queryRoots } from './queryRoots';

test('replaces a first fetch that started before the change', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 0, 'outdated')))
    .mockResolvedValue('current');
  const observer = new QueryObserver(queryClient, { queryKey: queryRoots.orders, queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await invalidateRoots(queryClient, ['orders']);
  unsubscribe();

  expect(queryClient.getQueryData(queryRoots.orders)).toBe('current');
});
