import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorStatus } from '@api/ApiError';

import { OfflineIllustration } from './illustrations';
import { COMPACT_ILLUSTRATION_SIZE, EmptyState, ErrorState, ListSkeleton } from './ui';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

/** A 403 or 404 means that the record is gone, so its cached copy must not stay on screen. */
function isRecordUnavailable(error: unknown): boolean {
  return hasErrorStatus(error, 404) || hasErrorStatus(error, 403);
}

function UnavailableState({ error }: { error: unknown }) {
  const { t } = useTranslation('shell');
  const navigation = useContext(NavigationContext);
  const action = navigation?.canGoBack()
    ? ({ label: t('leaveUnavailable'), variant: 'secondary', onPress: navigation.goBack } as const)
    : undefined;

  return (
    <EmptyState
      icon={SearchX}
      title={t('unavailableTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  isCompact?: boolean;
}

/** The state of a query that has no data to show: unavailable, offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
}: QueryFallbackProps) {
  const { t } = useTranslation('shell');

  if (isRecordUnavailable(query.error)) {
    return <UnavailableState error={query.error} />;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration={
          <OfflineIllustration size={isCompact ? COMPACT_ILLUSTRATION_SIZE : undefined} />
        }
        isCompact={isCompact}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        isCompact={isCompact}
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return skeleton;
}

interface QueryStateProps<Data> extends Pick<QueryFallbackProps, 'skeleton'> {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
  /** Wraps the fallback, for a screen whose content renders its own `Screen` and header. */
  renderFallback?: (fallback: ReactNode) => ReactNode;
}

export function QueryState<Data>({
  query,
  skeleton,
  children,
  renderFallback = fallback => fallback,
}: QueryStateProps<Data>) {
  return query.data === undefined || isRecordUnavailable(query.error)
    ? renderFallback(<QueryFallback query={query} skeleton={skeleton} />)
    : children(query.data);
}
