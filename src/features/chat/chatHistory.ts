import type { Page, Schemas } from '@api/types';

type Message = Schemas['ChatMessage'];

export type ChatHistory = {
  /** In the server's order, oldest first. */
  messages: Message[];
  olderCursor: string | null;
  /** No message is missing between the oldest loaded one and this sequence. */
  syncedSequence: number;
};

export const EMPTY_HISTORY: ChatHistory = {
  messages: [],
  olderCursor: null,
  syncedSequence: 0,
};

function extendSyncedRange(history: ChatHistory): ChatHistory {
  let { syncedSequence } = history;
  for (const { sequence } of history.messages) {
    if (sequence === syncedSequence + 1) {
      syncedSequence = sequence;
    }
  }
  return { ...history, syncedSequence };
}

export function hasGap({ messages, syncedSequence }: ChatHistory): boolean {
  return (messages.at(-1)?.sequence ?? 0) > syncedSequence;
}

export function addMessage(history: ChatHistory, message: Message): ChatHistory {
  if (history.messages.some(({ id }) => id === message.id)) {
    return history;
  }
  const messages = [...history.messages, message].sort(
    (first, second) => first.sequence - second.sequence,
  );
  return extendSyncedRange({ ...history, messages });
}

/**
 * `page` replaces its own range of `history`, which also removes messages that the server erased.
 * Older messages stay only when they adjoin `page`; otherwise `olderCursor` loads them again.
 * `previousHistory` is the history from before the request: only a message that arrived since then
 * can be newer than `page`.
 */
export function mergeNewestPage(
  history: ChatHistory,
  page: Page<Message>,
  previousHistory: ChatHistory,
): ChatHistory {
  const newestSequence = page.items.at(0)?.sequence ?? 0;
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const previousNewestSequence = previousHistory.messages.at(-1)?.sequence ?? 0;
  const syncedSequence = Math.max(newestSequence, previousNewestSequence);
  const keepsOlderMessages =
    page.nextCursor !== null && oldestSequence <= history.syncedSequence + 1;
  const olderMessages = keepsOlderMessages
    ? history.messages.filter(({ sequence }) => sequence < oldestSequence)
    : [];
  const newerMessages = history.messages.filter(({ sequence }) => sequence > syncedSequence);
  return extendSyncedRange({
    messages: [...olderMessages, ...[...page.items].reverse(), ...newerMessages],
    olderCursor: olderMessages.length > 0 ? history.olderCursor : page.nextCursor,
    syncedSequence,
  });
}

/** Ignores `page` when the history was replaced after `cursor` was read from it. */
export function prependOlderPage(
  history: ChatHistory,
  page: Page<Message>,
  cursor: string,
): ChatHistory {
  if (history.olderCursor !== cursor) {
    return history;
  }
  const oldestSequence = history.messages.at(0)?.sequence ?? Infinity;
  const olderMessages = page.items.filter(({ sequence }) => sequence < oldestSequence);
  return {
    ...history,
    messages: [...olderMessages.reverse(), ...history.messages],
    olderCursor: page.nextCursor,
  };
}
