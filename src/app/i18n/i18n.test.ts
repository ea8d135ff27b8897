import { getLocales } from 'expo-localization';

import { getLanguage, i18n, setLanguagePreference } from './i18n';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

function setDeviceLanguages(codes) {
  jest.mocked(getLocales).mockReturnValue(codes.map(languageCode => ({ languageCode })));
}

test.each([
  [['en'], 'en'],
  [['es', 'en'], 'es'],
  [['fr', 'en'], 'en'],
  [['fr'], 'es'],
])('device languages %j select %s', async (codes, expected) => {
  setDeviceLanguages(codes);

  await setLanguagePreference('system');

  expect(getLanguage()).toBe(expected);
});

test('a chosen language overrides the device', async () => {
  setDeviceLanguages(['en']);

  await setLanguagePreference('es');

  expect(i18n.t('actions.save')).toBe('Guardar');
});

test('interpolated text is not escaped', () => {
  expect(i18n.t('labelWithCount', { label: "Mole & <arroz>'s", count: 2 })).toBe(
    "Mole & <arroz>'s, 2",
  );
});
