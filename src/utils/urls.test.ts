import { Platform } from 'react-native';

import { buildDirectionsUrl, buildWhatsAppUrl, resolveMediaUrl } from './urls';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=19.3953,-99.155'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=19.3953,-99.155'],
] as const)('directions on %s open %s', (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(buildDirectionsUrl({ lat: 19.3953, lng: -99.155 })).toBe(expectedUrl);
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
