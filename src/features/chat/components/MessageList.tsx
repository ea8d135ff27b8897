import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { spacing, useTheme } from '@app/theme';
import { Notice } from '@components/ui';

import type { TimelineEntry } from '../chatTimeline';
import { useLoadOlderMessages } from '../hooks/useChatHistory';
import { MessageRow } from './MessageRow';

// The threshold is a fraction of the list's height: a reader further up is not interrupted.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  orderId: string;
  entries: TimelineEntry[];
  olderCursor: string | null;
  onShowOptions: (entryKey: string) => void;
  ref: Ref<FlashListRef<TimelineEntry>>;
}

function getEntryKey(entry: TimelineEntry): string {
  return entry.entryKey;
}

export function MessageList({
  orderId,
  entries,
  olderCursor,
  onShowOptions,
  ref,
}: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const olderPage = useLoadOlderMessages(orderId);

  function loadOlderPage(): void {
    if (olderCursor && !olderPage.isPending) {
      olderPage.mutate(olderCursor);
    }
  }

  const renderEntry = useCallback(
    ({ item }: ListRenderItemInfo<TimelineEntry>) => (
      <MessageRow {...item} onShowOptions={onShowOptions} />
    ),
    [onShowOptions],
  );

  const header = olderPage.isError ? (
    <Notice
      tone="error"
      message={getErrorMessage(olderPage.error)}
      action={{ label: t('actions.retry'), onPress: loadOlderPage }}
      style={styles.header}
    />
  ) : (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      color={colors.textAccent}
      style={styles.header}
    />
  );

  return (
    <FlashList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      ListHeaderComponent={olderCursor ? header : null}
      onStartReached={loadOlderPage}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      testID="message-list"
    />
  );
}

const styles = StyleSheet.create({ header: { margin: spacing.lg } });
