import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { spacing, useTheme } from '@app/theme';
import { Button, Notice } from '@components/ui';

import type { TimelineEntry } from '../chatTimeline';
import { useLoadOlderMessages } from '../hooks/useChatHistory';
import { AUTOSCROLL_THRESHOLD, useUnseenMessages } from '../hooks/useUnseenMessages';
import { MessageRow } from './MessageRow';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
};

interface MessageListProps {
  orderId: string;
  entries: TimelineEntry[];
  olderCursor: string | null;
  onShowOptions: (entryKey: string) => void;
  listRef: RefObject<FlashListRef<TimelineEntry> | null>;
}

function getEntryKey(entry: TimelineEntry): string {
  return entry.entryKey;
}

export function MessageList({
  orderId,
  entries,
  olderCursor,
  onShowOptions,
  listRef,
}: MessageListProps) {
  const { t } = useTranslation(['common', 'chat']);
  const { colors } = useTheme();
  const olderPage = useLoadOlderMessages(orderId);
  const { unseenCount, handleScroll } = useUnseenMessages(entries);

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
    <>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        ListHeaderComponent={olderCursor ? header : null}
        onScroll={handleScroll}
        onStartReached={loadOlderPage}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        testID="message-list"
      />
      {unseenCount > 0 && (
        <Button
          label={t('chat:unseenMessages', { count: unseenCount })}
          icon={ArrowDown}
          size="small"
          onPress={() => listRef.current?.scrollToEnd()}
          style={styles.unseenButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { margin: spacing.lg },
  unseenButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
