// Hermes has no Intl.PluralRules, which i18next needs before it initialises.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

export type Language = 'es' | 'en';
export type LanguagePreference = Language | 'system';

const FALLBACK_LANGUAGE: Language = 'es';

function isLanguage(code: string | null): code is Language {
  return code === 'es' || code === 'en';
}

function getDeviceLanguage(): Language {
  const codes = getLocales().map(locale => locale.languageCode);
  return codes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { es, en },
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : FALLBACK_LANGUAGE;
}

export async function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  await i18n.changeLanguage(preference === 'system' ? getDeviceLanguage() : preference);
}
