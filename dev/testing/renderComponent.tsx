import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { setLanguagePreference } from '@app/i18n';
import { ThemeProvider } from '@app/theme';
import { PlatformProvider } from '@platform/PlatformContext';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

/** Renders a component that needs platform services but no navigator or query cache, in English. */
export async function renderComponent(
  element: ReactElement,
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <PlatformProvider services={services}>
        <ThemeProvider preference="light">{children}</ThemeProvider>
      </PlatformProvider>
    );
  }

  await setLanguagePreference('en');
  await render(element, { wrapper: Providers });
  return services;
}
