import { calculateTotal, formatMoney, parseMoney } from './money';

test.each([
  [0, '$0'],
  [80, '$80'],
  [80.5, '$80.50'],
  [1200.05, '$1,200.05'],
  [-15, '-$15'],
])('formats %d as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['$1,200.50', 1200.5],
  [' 80 ', 80],
  ['80,50', 80.5],
  ['80.', 80],
  ['.5', 0.5],
  ['1,200', 1200],
  ['1 200', 1200],
  ['1.200,50', 1200.5],
  ['$ 80 MXN', 80],
  ['MX$80', 80],
  ['80 Pesos', 80],
])('parses "%s" as %d', (input, amount) => {
  expect(parseMoney(input)).toEqual({ ok: true, amount });
});

test.each([
  ['1.200', 'ambiguous'],
  ['80.5555', 'tooManyDecimals'],
  ['', 'invalid'],
  ['$', 'invalid'],
  ['-80', 'invalid'],
  ['1e3', 'invalid'],
  ['80 50', 'invalid'],
  ['0,500', 'invalid'],
  ['1,2,3', 'invalid'],
  ['ochenta', 'invalid'],
])('rejects "%s" as %s', (input, error) => {
  expect(parseMoney(input)).toEqual({ ok: false, error });
});

test('calculates a total without floating-point error', () => {
  expect(calculateTotal(19.9, 3, 10)).toBe(69.7);
});
