import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@api/ApiError';
import { buildPagedQueryOptions } from '@api/pagination';
import { setLanguagePreference } from '@app/i18n';

import { PagedList } from './PagedList';
import { Text } from './ui';

const TIMEOUT_ERROR = new ApiError(null, { code: 'timeout', message: 'Timed out.' });

function buildPage(id, nextCursor = null) {
  return { items: [{ id }], nextCursor };
}

function DishList({ fetchPage }) {
  const query = useInfiniteQuery(buildPagedQueryOptions(['dishes'], fetchPage));
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>No dishes</Text>}
    />
  );
}

async function renderList(fetchPage) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  await render(
    <QueryClientProvider client={queryClient}>
      <DishList fetchPage={fetchPage} />
    </QueryClientProvider>,
  );
  return queryClient;
}

async function pressRetry() {
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await setLanguagePreference('en');
});

test('shows the skeleton while loading', async () => {
  await renderList(() => new Promise(() => undefined));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for no items', async () => {
  await renderList(jest.fn().mockResolvedValue({ items: [], nextCursor: null }));

  expect(await screen.findByText('No dishes')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);

  await renderList(jest.fn());

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  await renderList(
    jest.fn().mockRejectedValueOnce(TIMEOUT_ERROR).mockResolvedValue(buildPage('Mole')),
  );

  await pressRetry();

  expect(await screen.findByText('Mole')).toBeOnTheScreen();
});

test('retries a failed next page with its cursor', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage('Mole', 'next'))
    .mockRejectedValueOnce(TIMEOUT_ERROR)
    .mockResolvedValue(buildPage('Tinga'));
  await renderList(fetchPage);

  await pressRetry();

  expect(await screen.findByText('Tinga')).toBeOnTheScreen();
  expect(fetchPage.mock.calls.map(([{ cursor }]) => cursor)).toEqual([undefined, 'next', 'next']);
});

test('keeps the rows and says so when a refetch fails', async () => {
  const queryClient = await renderList(
    jest.fn().mockResolvedValueOnce(buildPage('Mole')).mockRejectedValue(TIMEOUT_ERROR),
  );
  await screen.findByText('Mole');

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/couldn't refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Mole')).toBeOnTheScreen();
});
