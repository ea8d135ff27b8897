import { i18n } from '@app/i18n';

import { choiceGroupsField, getGroupError, removeOption } from './choiceGroups';

const soup = { name: 'Sopa', options: ['Fideo', 'Consomé', 'Lentejas'], defaultIndex: 1 };

beforeAll(() => i18n.changeLanguage('en'));

test('trims the texts and drops blank options without moving the default', () => {
  const group = { name: ' Sopa ', options: [' ', 'Fideo ', 'Consomé'], defaultIndex: 2 };

  expect(choiceGroupsField.parse([group])).toEqual([
    { name: 'Sopa', options: ['Fideo', 'Consomé'], defaultOption: 'Consomé' },
  ]);
});

test.each([
  [{ name: ' ' }, 'Give this group a name.'],
  [{ options: ['Fideo', ''] }, 'Write at least two options.'],
  [{ options: ['Consomé', ' CONSOME'] }, 'Some options are repeated.'],
  [{ options: ['Fideo', '', 'Consomé'] }, 'Tick an option that is not empty.'],
  [{ options: ['Fideo', 'a'.repeat(41)] }, '40'],
])('rejects a group with %j', (overrides, expectedMessage) => {
  expect(getGroupError({ ...soup, ...overrides }, [])).toContain(expectedMessage);
});

test('rejects the name of a preceding group', () => {
  expect(getGroupError({ ...soup, name: 'sopa' }, [soup])).toBe(
    'You already have a group with this name.',
  );
});

test.each([
  [0, 'Consomé'],
  [1, 'Fideo'],
  [2, 'Consomé'],
])('after removing option %i the default is %s', (optionIndex, expectedOption) => {
  const { options, defaultIndex } = removeOption(soup, optionIndex);

  expect(options[defaultIndex]).toBe(expectedOption);
});
