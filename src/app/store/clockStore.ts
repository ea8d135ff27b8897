import { createPersistedStore } from './createPersistedStore';

/** The `Date` header has whole seconds, and uvicorn renews it once a second. */
const MAX_HEADER_LAG_MS = 2000;

/** `offsetMs` is the server's clock minus the device's. It is stored for offline cold starts. */
export const useClockStore = createPersistedStore('clock', 'device', { offsetMs: 0 });

/** The server's epoch time in milliseconds. Deadlines use it: the device's clock can be wrong. */
export function getServerTime(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** Corrects the offset if a response's `Date` header contradicts it. `sentAt` is device time. */
export function synchronizeClock(dateHeader: string, sentAt: number): void {
  const headerTime = Date.parse(dateHeader);
  const minOffsetMs = headerTime - Date.now();
  const maxOffsetMs = headerTime + MAX_HEADER_LAG_MS - sentAt;
  const { offsetMs } = useClockStore.getState();
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    // The lower bound, so that no deadline passes early.
    useClockStore.setState({ offsetMs: minOffsetMs });
  }
}
