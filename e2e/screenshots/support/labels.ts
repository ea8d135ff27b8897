import { en } from '../../../src/app/i18n/locales/en/index.ts';
import { es } from '../../../src/app/i18n/locales/es/index.ts';

const LOCALES = { en, es };

/** Matches an accessible name that starts with `text`. A `{{placeholder}}` matches anything. */
export function buildNamePattern(text: string) {
  const source = text
    .split(/{{.*?}}/)
    .map(RegExp.escape)
    .join('.*');
  return new RegExp(`^${source}($|[,.:])`);
}

/** `key` is `namespace:path`. A plural needs its suffix, such as `_other`. */
export function getTranslation(language: string, key: string): string {
  const text = key.split(/[:.]/).reduce((node, name) => node?.[name], LOCALES[language]);
  if (typeof text !== 'string') {
    throw new Error(`Locale "${language}" has no string at key "${key}"`);
  }
  return text;
}
