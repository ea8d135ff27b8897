import type { FlashListRef } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useCurrentUser } from '@api/useCurrentUser';
import { spacing } from '@app/theme';
import { ChatIllustration } from '@components/illustrations';
import { QueryFallback } from '@components/QueryState';
import { EmptyState, Notice, StickyBar } from '@components/ui';

import { EMPTY_HISTORY } from '../chatHistory';
import { buildTimeline, type TimelineEntry } from '../chatTimeline';
import { useChatHistory } from '../hooks/useChatHistory';
import { useChatRoom } from '../hooks/useChatRoom';
import { useMessageAnnouncements } from '../hooks/useMessageAnnouncements';
import { useReadMarker } from '../hooks/useReadMarker';
import { enqueueMessage, useChatQueueStore } from '../store/chatQueueStore';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageOptions } from './MessageOptions';
import { QuickReplies } from './QuickReplies';

export function Conversation({ order }: { order: Order }) {
  const { t } = useTranslation('chat');
  const userId = useCurrentUser().id;
  const historyQuery = useChatHistory(order.id);
  const { messages, olderCursor } = historyQuery.data ?? EMPTY_HISTORY;
  const queue = useChatQueueStore(state => state.messages);
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [sendCount, setSendCount] = useState(0);

  const entries = useMemo(
    () =>
      buildTimeline(
        messages,
        queue.filter(({ orderId }) => orderId === order.id),
        userId,
      ),
    [messages, queue, order.id, userId],
  );
  const selectedEntry = entries.find(({ entryKey }) => entryKey === selectedKey);
  const lastEntry = entries.at(-1);
  const lastSentBody = lastEntry?.status === 'received' ? undefined : lastEntry?.body;

  useChatRoom(order.id, order.canChat);
  useMessageAnnouncements(order);
  useReadMarker(
    order.id,
    messages.filter(({ senderId }) => senderId !== userId).at(-1)?.sequence ?? 0,
  );

  // An effect, because the list can scroll to the sent message only after it has rendered it.
  useEffect(() => {
    if (sendCount > 0) {
      listRef.current?.scrollToEnd();
    }
  }, [sendCount]);

  function sendMessage(body: string): void {
    enqueueMessage(order.id, body);
    setSendCount(count => count + 1);
  }

  return (
    <>
      <View style={styles.fill}>
        {entries.length > 0 ? (
          <MessageList
            listRef={listRef}
            orderId={order.id}
            entries={entries}
            olderCursor={olderCursor}
            onShowOptions={setSelectedKey}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            {historyQuery.data ? (
              <EmptyState
                illustration={<ChatIllustration size={150} />}
                title={t('empty.title')}
                message={order.canChat ? t(`empty.${order.role}`) : undefined}
              />
            ) : (
              <QueryFallback query={historyQuery} skeleton={<ChatSkeleton />} />
            )}
          </ScrollView>
        )}
      </View>
      <StickyBar style={styles.bar}>
        {order.canChat ? (
          <>
            <QuickReplies order={order} lastSentBody={lastSentBody} onSend={sendMessage} />
            <Composer orderId={order.id} onSend={sendMessage} />
          </>
        ) : (
          <Notice
            tone="neutral"
            icon={Lock}
            message={t(order.status === 'requested' ? 'locked.notAccepted' : 'locked.closed')}
          />
        )}
      </StickyBar>
      {selectedEntry && (
        <MessageOptions order={order} entry={selectedEntry} onClose={() => setSelectedKey(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1 },
  bar: { paddingHorizontal: spacing.lg },
});
