import { createFormatters } from './formatters';

const NOW = new Date(2027, 0, 10, 14, 30);
const spanish = createFormatters('es');
const english = createFormatters('en');

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Hoy'],
  [new Date(2027, 0, 9, 23, 59), 'Ayer'],
  [new Date(2027, 0, 11, 0, 1), 'Mañana'],
  [new Date(2027, 0, 2), '2 ene'],
  [new Date(2026, 11, 24), '24 dic 2026'],
])('names the day of %s as %s', (date, expected) => {
  expect(spanish.day(date, NOW)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 14, 35), 'just now'],
  [new Date(2027, 0, 10, 14, 25), '5 min ago'],
  [new Date(2027, 0, 10, 11, 0), '3 h ago'],
  [new Date(2027, 0, 9, 9, 0), '1 day ago'],
  [new Date(2027, 0, 1), 'Jan 1'],
])('describes the age of %s as %s', (date, expected) => {
  expect(english.relative(date, NOW)).toBe(expected);
});

test('joins the day and a 12-hour time', () => {
  expect(english.dateTime(NOW.toISOString(), NOW)).toMatch(/^Today, 2:30\sPM$/);
});
