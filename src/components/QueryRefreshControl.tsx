import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '@api/useIsOffline';
import { useTheme } from '@app/theme';

interface QueryRefreshControlProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  refetch: () => Promise<unknown>;
}

/** Spins for a pull only, not for background refetches. Android passes the scroll view in props. */
export function QueryRefreshControl({ refetch, ...props }: QueryRefreshControlProps) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      // Offline, `refetch` stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={() => void refreshQuery()}
      tintColor={colors.textAccent}
      colors={[colors.textAccent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
