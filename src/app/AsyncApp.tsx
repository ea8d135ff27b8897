import { Suspense, use } from 'react';

import type { PlatformServices } from '@platform/types';

import { App } from './App';
import { SplashScreen } from './SplashScreen';

interface AsyncAppProps {
  servicesPromise: Promise<PlatformServices>;
}

function ResolvedApp({ servicesPromise }: AsyncAppProps) {
  return <App services={use(servicesPromise)} />;
}

/** An entry must register its root synchronously, but the storage key loads asynchronously. */
export function AsyncApp({ servicesPromise }: AsyncAppProps) {
  return (
    <Suspense fallback={<SplashScreen />}>
      <ResolvedApp servicesPromise={servicesPromise} />
    </Suspense>
  );
}
