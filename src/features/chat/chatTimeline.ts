import { isSameDay } from 'date-fns/isSameDay';

import type { Schemas } from '@api/types';

import type { QueuedMessage } from './store/chatQueueStore';

export type MessageStatus = 'received' | 'queued' | 'sent' | 'refused';

/** Every field is a primitive, so a memoised row skips rendering when the timeline is rebuilt. */
export type TimelineEntry = {
  /** The same before and after the acknowledgement. */
  entryKey: string;
  clientId: string;
  messageId: string | null;
  body: string;
  timestamp: string;
  status: MessageStatus;
  refusalMessage: string | null;
  startsDay: boolean;
};

type UngroupedEntry = Omit<TimelineEntry, 'startsDay'>;

/** Stored messages in the server's order, then the queued ones that the server does not have. */
export function buildTimeline(
  messages: Schemas['ChatMessage'][],
  queuedMessages: QueuedMessage[],
  userId: string,
): TimelineEntry[] {
  const storedEntries = messages.map<UngroupedEntry>(message => ({
    entryKey: `${message.senderId}:${message.clientId}`,
    clientId: message.clientId,
    messageId: message.id,
    body: message.body,
    timestamp: message.sentAt,
    status: message.senderId === userId ? 'sent' : 'received',
    refusalMessage: null,
  }));
  const storedKeys = new Set(storedEntries.map(({ entryKey }) => entryKey));
  const queuedEntries = queuedMessages
    .map<UngroupedEntry>(message => ({
      entryKey: `${userId}:${message.clientId}`,
      clientId: message.clientId,
      messageId: null,
      body: message.body,
      timestamp: message.queuedAt,
      status: message.refusalMessage === null ? 'queued' : 'refused',
      refusalMessage: message.refusalMessage,
    }))
    .filter(({ entryKey }) => !storedKeys.has(entryKey));

  return [...storedEntries, ...queuedEntries].map((entry, index, entries) => {
    const previousEntry = entries[index - 1];
    const startsDay = !previousEntry || !isSameDay(previousEntry.timestamp, entry.timestamp);
    return { ...entry, startsDay };
  });
}
