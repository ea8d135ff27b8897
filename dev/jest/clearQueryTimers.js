const { timeoutManager } = require('@tanstack/react-query');

const timerIds = new Set();

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timerId = setTimeout(callback, delay);
    timerIds.add(timerId);
    return timerId;
  },
  clearTimeout: timerId => clearTimeout(timerId),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timerId => clearInterval(timerId),
});

// A query's garbage collection timer runs for days. `unref()` is not enough: a pending timer keeps
// the test file's modules in memory, and a worker with a large heap exceeds Jest's exit timeout.
afterAll(() => timerIds.forEach(timerId => clearTimeout(timerId)));
