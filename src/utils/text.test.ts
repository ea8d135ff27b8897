import { countCharacters, getInitials } from './text';

test('counts an emoji as one character', () => {
  expect(countCharacters('sí 😋')).toBe(4);
});

test.each([
  ['  ángela   del Río', 'ÁR'],
  ['🌮 Tacos', '🌮T'],
  ['La Cocina de Lupita', 'CL'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
