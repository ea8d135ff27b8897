import { act, renderHook } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';

import { FakeAppearance } from '../../dev/fakes/FakeAppearance';
import { getLanguage } from './i18n';
import { selectTheme } from './store/preferencesStore';
import { useSystemPreferences } from './useSystemPreferences';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []), useLocales: jest.fn() }));

const appearance = new FakeAppearance();

function setSystemLanguage(languageCode) {
  const locales = [{ languageCode }];
  getLocales.mockReturnValue(locales);
  useLocales.mockReturnValue(locales);
}

test("applies the selected theme to the system's dialogs", async () => {
  await renderHook(() => useSystemPreferences(appearance));

  await act(() => selectTheme('dark'));

  expect(appearance.colorScheme).toBe('dark');
});

test('follows a change of the system language', async () => {
  setSystemLanguage('es');
  const { rerender } = await renderHook(() => useSystemPreferences(appearance));

  setSystemLanguage('en');
  await rerender();

  expect(getLanguage()).toBe('en');
});
