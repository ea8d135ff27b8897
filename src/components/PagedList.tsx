import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { flattenPages } from '@api/pagination';
import { spacing, useTheme } from '@app/theme';

import { QueryRefreshControl } from './QueryRefreshControl';
import { QueryFallback } from './QueryState';
import { RefetchErrorNotice } from './RefetchErrorNotice';
import { Notice, useBottomPadding, useIsWindowShort } from './ui';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

type ListProps<Row> = Omit<
  FlashListProps<Row>,
  'data' | 'ListEmptyComponent' | 'ListHeaderComponent' | 'ListFooterComponent'
> & {
  empty: ReactNode;
  header?: ReactNode;
  /** Fits the error and offline states into a bottom sheet. */
  isCompact?: boolean;
  /** Replaces `query.refetch` on Retry and pull to refresh, for a list that shows several queries. */
  refetch?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Row>>;
};

type PagedListProps<Row> = ListProps<Row> &
  (
    | { query: PagedQuery<Row>; rows?: undefined }
    /** `rows` replaces the query's items, for a list that is grouped or merged. */
    | { query: PagedQuery<unknown>; rows: Row[] }
  );

export function PagedList<Row extends { id: string }>({
  query,
  rows,
  empty,
  header,
  isCompact,
  refetch = query.refetch,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Row>) {
  const paddingBottom = useBottomPadding();
  const isWindowShort = useIsWindowShort();
  const { data } = query;
  const listRows = useMemo(() => rows ?? (flattenPages(data) as Row[]), [rows, data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={listRows}
      keyExtractor={getRowId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {header}
          <RefetchErrorNotice query={{ ...query, refetch }} style={styles.notice} />
        </>
      }
      ListEmptyComponent={
        <>
          {data ? (
            empty
          ) : (
            <QueryFallback query={{ ...query, refetch }} isCompact={isCompact ?? isWindowShort} />
          )}
        </>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      // The default keeps the first visible row fixed, which hides rows that arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<QueryRefreshControl refetch={refetch} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        // Centres the empty and error states, except in a sheet that extends below the screen.
        listRows.length === 0 && !isCompact && styles.grow,
        { paddingBottom },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

function getRowId(row: { id: string }): string {
  return row.id;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('loading')}
        color={colors.textAccent}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: () => void query.fetchNextPage() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  grow: { flexGrow: 1 },
  separator: { height: spacing.md },
  notice: { marginBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
