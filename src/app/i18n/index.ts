export { LOCALES, useFormatters, type Formatters } from './formatters';
export {
  getLanguage,
  i18n,
  setLanguagePreference,
  type Language,
  type LanguagePreference,
} from './i18n';
