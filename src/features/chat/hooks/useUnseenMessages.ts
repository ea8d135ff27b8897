import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineEntry } from '../chatTimeline';

/** A fraction of the list's height. Further from the end, a new message does not scroll the list. */
export const AUTOSCROLL_THRESHOLD = 0.2;

/** Counts the messages that arrive while the user reads older ones. */
export function useUnseenMessages(entries: TimelineEntry[]) {
  // The server's time of the newest message when the list left its end; null at the end.
  const [seenUntilMs, setSeenUntilMs] = useState<number | null>(null);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height) {
      setSeenUntilMs(null);
    } else if (seenUntilMs === null) {
      const newestEntry = entries.filter(({ messageId }) => messageId !== null).at(-1);
      setSeenUntilMs(newestEntry ? Date.parse(newestEntry.timestamp) : 0);
    }
  }

  const unseenCount =
    seenUntilMs === null
      ? 0
      : entries.filter(
          ({ status, timestamp }) => status === 'received' && Date.parse(timestamp) > seenUntilMs,
        ).length;
  return { unseenCount, handleScroll };
}
