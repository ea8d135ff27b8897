import { setLanguagePreference } from '@app/i18n';

import {
  integerField,
  moneyField,
  optionalMoneyField,
  optionalText,
  phoneField,
  requiredText,
} from './fields';

const FIELDS = {
  requiredText: requiredText(3),
  optionalText: optionalText(3),
  money: moneyField({ min: 1, max: 5000 }),
  optionalMoney: optionalMoneyField({ max: 5000 }),
  integer: integerField({ min: 1, max: 99 }),
  phone: phoneField(),
};

function getMessage(field, input) {
  return FIELDS[field].safeParse(input).error?.issues[0].message;
}

beforeEach(() => setLanguagePreference('en'));

test.each([
  ['requiredText', ' 😋😋😋 ', '😋😋😋'],
  ['optionalText', '  ', null],
  ['money', '$1,200.50', 1200.5],
  ['optionalMoney', ' ', null],
  ['optionalMoney', '0', 0],
  ['integer', ' 12 ', 12],
  ['phone', '55 1234 5678', '+525512345678'],
])('%s parses "%s" as %j', (field, input, expected) => {
  expect(FIELDS[field].parse(input)).toBe(expected);
});

test.each([
  ['requiredText', '   ', 'This field is required.'],
  ['optionalText', 'mole', 'Use at most 3 characters.'],
  ['money', '', 'This field is required.'],
  ['money', '0', 'The minimum is $1.'],
  ['money', '5000.01', 'The maximum is $5,000.'],
  ['money', '1.200', 'That amount is unclear. Write it as 1200 or 1200.50.'],
  ['optionalMoney', 'abc', 'Enter an amount, such as 80 or 80.50.'],
  ['integer', '1.5', 'Enter a whole number.'],
  ['integer', '100', 'The maximum is 99.'],
  ['phone', '551234567', 'Enter the 10 digits of your Mexican number.'],
])('%s rejects "%s" with "%s"', (field, input, expected) => {
  expect(getMessage(field, input)).toBe(expected);
});

test('an amount that overflows to Infinity reports the maximum', () => {
  expect(getMessage('money', '9'.repeat(400))).toBe('The maximum is $5,000.');
});

test('messages follow a language change', async () => {
  await setLanguagePreference('es');

  expect(getMessage('requiredText', '')).toBe('Falta este dato.');
});
