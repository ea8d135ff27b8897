import { formatCountdown, formatDuration } from './time';

test.each([
  [-1, '0 min'],
  [1000, '1 min'],
  [3_599_000, '1 h'],
  [4_800_000, '1 h 20 min'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-5000, '0:00'],
  [59_001, '1:00'],
  [3_909_000, '1:05:09'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
