import { getServerTime, synchronizeClock, useClockStore } from './clockStore';

const DEVICE_TIME = Date.parse('2027-01-10T20:00:00.700Z');

beforeEach(() => {
  jest.useFakeTimers({ now: DEVICE_TIME });
  useClockStore.setState({ offsetMs: 0 });
});

test.each(['Sun, 10 Jan 2027 17:00:00 GMT', 'Mon, 11 Jan 2027 20:00:00 GMT'])(
  'follows a server that answers %s',
  dateHeader => {
    synchronizeClock(dateHeader, DEVICE_TIME);

    expect(getServerTime()).toBe(Date.parse(dateHeader));
  },
);

test.each([
  ['a header in whole seconds', 'Sun, 10 Jan 2027 20:00:00 GMT', 100],
  ['a response that was handled after a suspension', 'Sun, 10 Jan 2027 19:50:01 GMT', 600_000],
  ['an invalid header', 'yesterday', 100],
])('keeps a correct clock after %s', (_description, dateHeader, roundTripMs) => {
  synchronizeClock(dateHeader, DEVICE_TIME - roundTripMs);

  expect(getServerTime()).toBe(DEVICE_TIME);
});
