import { buildDirectionsUrl, buildWhatsAppUrl, resolveMediaUrl } from './urls';

test('directions lead to the coordinates', () => {
  const url = new URL(buildDirectionsUrl({ lat: 19.3953, lng: -99.155 }));

  expect(url.searchParams.get('destination')).toBe('19.3953,-99.155');
});

test('a WhatsApp URL holds only the digits of the phone number', () => {
  expect(buildWhatsAppUrl('+525512345678')).toBe('https://wa.me/525512345678');
});

test('a WhatsApp message keeps URL delimiters as text', () => {
  const text = 'Mole & arroz #2 ¿100%? 😋';

  expect(new URL(buildWhatsAppUrl('+525512345678', text)).searchParams.get('text')).toBe(text);
});

test.each([
  ['/media/a.jpg', 'https://api.example.com/media/a.jpg'],
  ['file:///cache/a.jpg', 'file:///cache/a.jpg'],
])('resolves the media URI %s to %s', (uri, expected) => {
  expect(resolveMediaUrl(uri, 'https://api.example.com')).toBe(expected);
});
