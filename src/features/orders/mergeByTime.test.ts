import { mergeByTime } from './mergeByTime';

function buildSource(timestamps: number[], hasNextPage = false) {
  return { rows: timestamps.map(timestamp => ({ timestamp })), hasNextPage };
}

test('interleaves complete sources, newest first', () => {
  const { rows, nextSource } = mergeByTime([buildSource([9, 4]), buildSource([7, 1])]);

  expect(rows.map(row => row.timestamp)).toEqual([9, 7, 4, 1]);
  expect(nextSource).toBeUndefined();
});

test('withholds rows that an unloaded page could precede', () => {
  const { rows } = mergeByTime([buildSource([9, 6], true), buildSource([7, 1])]);

  expect(rows.map(row => row.timestamp)).toEqual([9, 7, 6]);
});

test('pages the source whose loaded rows end first', () => {
  const sources = [buildSource([9, 2], true), buildSource([8, 5], true)];

  expect(mergeByTime(sources).nextSource).toBe(sources[1]);
});
