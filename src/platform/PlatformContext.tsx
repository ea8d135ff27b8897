import { createContext, use, type ReactNode } from 'react';

import type { PlatformServices } from './types';

const PlatformContext = createContext<PlatformServices | null>(null);

interface PlatformProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function PlatformProvider({ services, children }: PlatformProviderProps) {
  return <PlatformContext value={services}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformServices {
  const services = use(PlatformContext);
  if (services === null) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return services;
}
