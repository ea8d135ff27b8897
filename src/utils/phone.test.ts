import { formatPhone, parsePhone } from './phone';

test.each([
  '5512345678',
  ' (55) 1234-5678 ',
  '+52 55 1234 5678',
  '52 55 1234 5678',
  '+52 1 55 1234 5678',
  '044 55 1234 5678',
  '045 55 1234 5678',
  '01 55 1234 5678',
  '\u202a+52\u00a055\u20111234\u20115678\u202c',
])('normalises %j', input => {
  expect(parsePhone(input)).toBe('+525512345678');
});

test.each(['', '551234567', '55123456789', '+1 415 555 0100', '+52 1234 5678', '55 1234 567a'])(
  'rejects %j',
  input => {
    expect(parsePhone(input)).toBeNull();
  },
);

test.each([
  ['+525512345678', '55 1234 5678'],
  ['+522221234567', '222 123 4567'],
])('groups %s by its area code', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
