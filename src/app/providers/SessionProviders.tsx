import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { createQueryClient } from '@api/queryClient';
import { createPersistOptions } from '@api/queryPersistence';
import type { SocketFactory } from '@api/socketEvents';
import { useIsOffline } from '@api/useIsOffline';
import { SocketContext } from '@api/useSocket';
import { usePlatform } from '@platform/PlatformContext';

import { useSessionCleanup, useSessionStore, type Session } from '../store/sessionStore';

interface SessionProvidersProps {
  createSocket: SocketFactory;
  children: ReactNode;
}

/** Gives each session its own query cache and socket, and remounts `children` with it. */
export function SessionProviders(props: SessionProvidersProps) {
  const session = useSessionStore(state => state.session);
  return session ? (
    <SignedInProviders key={session.token} session={session} {...props} />
  ) : (
    <SignedOutProviders>{props.children}</SignedOutProviders>
  );
}

function SignedOutProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SignedInProviders({
  session,
  createSocket,
  children,
}: SessionProvidersProps & { session: Session }) {
  const { config, storage } = usePlatform();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, session.user.id));
  const [socket] = useState(() => createSocket(config.apiUrl, session.token));
  const isOffline = useIsOffline();

  // A connection that outlives an outage looks open but is dead, so each return opens a new one.
  useEffect(() => {
    if (isOffline) {
      return;
    }
    socket.connect();
    return socket.close;
  }, [socket, isOffline]);

  useSessionCleanup(() => {
    queryClient.clear();
    void persistOptions.persister.removeClient();
  });

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SocketContext value={socket}>{children}</SocketContext>
    </PersistQueryClientProvider>
  );
}
