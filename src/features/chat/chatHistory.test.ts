import { buildMessage } from '../../../dev/api/builders/chat';
import {
  addMessage,
  EMPTY_HISTORY,
  hasGap,
  mergeNewestPage,
  prependOlderPage,
  type ChatHistory,
} from './chatHistory';

function buildNumberedMessage(sequence: number) {
  return buildMessage({ id: `message-${sequence}`, sequence });
}

function buildPage(sequences: number[], nextCursor: string | null = null) {
  return { items: sequences.map(buildNumberedMessage), nextCursor };
}

function buildHistory(sequences: number[], nextCursor: string | null = null) {
  return mergeNewestPage(EMPTY_HISTORY, buildPage(sequences, nextCursor), EMPTY_HISTORY);
}

function getSequences(history: ChatHistory) {
  return history.messages.map(({ sequence }) => sequence);
}

test('stores a repeated message once', () => {
  const history = addMessage(buildHistory([2, 1]), buildNumberedMessage(2));

  expect(getSequences(history)).toEqual([1, 2]);
});

test('reports a gap until the skipped message arrives', () => {
  const historyWithGap = addMessage(buildHistory([1]), buildNumberedMessage(3));
  const completeHistory = addMessage(historyWithGap, buildNumberedMessage(2));

  expect([hasGap(historyWithGap), hasGap(completeHistory)]).toEqual([true, false]);
  expect(getSequences(completeHistory)).toEqual([1, 2, 3]);
});

test('keeps older messages and their cursor when they adjoin the newest page', () => {
  const cached = buildHistory([4, 3], 'before-3');

  const history = mergeNewestPage(cached, buildPage([6, 5], 'before-5'), cached);

  expect(getSequences(history)).toEqual([3, 4, 5, 6]);
  expect(history.olderCursor).toBe('before-3');
});

test('drops older messages when more than one page was missed', () => {
  const cached = buildHistory([2, 1]);

  const history = mergeNewestPage(cached, buildPage([6, 5], 'before-5'), cached);

  expect(getSequences(history)).toEqual([5, 6]);
  expect(history.olderCursor).toBe('before-5');
});

test('keeps a message that arrived during the request', () => {
  const cached = buildHistory([1]);

  const history = mergeNewestPage(
    addMessage(cached, buildNumberedMessage(3)),
    buildPage([2, 1]),
    cached,
  );

  expect(getSequences(history)).toEqual([1, 2, 3]);
  expect(hasGap(history)).toBe(false);
});

test('removes messages that the server erased', () => {
  const cached = buildHistory([4, 3, 2, 1]);

  const history = mergeNewestPage(cached, buildPage([3, 1]), cached);

  expect(getSequences(history)).toEqual([1, 3]);
  expect(hasGap(history)).toBe(false);
});

test('prepends an older page', () => {
  const history = prependOlderPage(buildHistory([4, 3], 'before-3'), buildPage([2, 1]), 'before-3');

  expect(getSequences(history)).toEqual([1, 2, 3, 4]);
  expect(history.olderCursor).toBeNull();
});

test('ignores an older page of a replaced history', () => {
  const history = prependOlderPage(buildHistory([9, 8], 'before-8'), buildPage([2, 1]), 'before-3');

  expect(getSequences(history)).toEqual([8, 9]);
});
