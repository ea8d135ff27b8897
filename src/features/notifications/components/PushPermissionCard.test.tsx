import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { PushPermissionCard } from './PushPermissionCard';

test('hides only the dismissed reason', async () => {
  await renderComponent(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
    >
      <PushPermissionCard reason="order" />
      <PushPermissionCard reason="kitchen" />
    </QueryClientProvider>,
  );
  const [orderDismissButton] = await screen.findAllByRole('button', { name: 'Not now' });

  await fireEvent.press(orderDismissButton);

  expect(screen.queryByText('Know right away')).not.toBeOnTheScreen();
  expect(screen.getByText("Don't miss an order")).toBeOnTheScreen();
});
