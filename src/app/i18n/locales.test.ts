import { en } from './locales/en';
import { es } from './locales/es';

function mapKeysToPlaceholders(translations, prefix = '') {
  return Object.entries(translations).reduce((result, [key, value]) => {
    if (typeof value !== 'string') {
      return { ...result, ...mapKeysToPlaceholders(value, `${prefix}${key}.`) };
    }
    // A singular form may spell out its count in one language only.
    const placeholders = (value.match(/{{.+?}}/g) ?? []).filter(name => name !== '{{count}}');
    return { ...result, [prefix + key]: new Set(placeholders) };
  }, {});
}

test('English has the same keys and placeholders as Spanish', () => {
  expect(mapKeysToPlaceholders(en)).toEqual(mapKeysToPlaceholders(es));
});

test("English uses straight apostrophes, like the server's messages", () => {
  expect(JSON.stringify(en).match(/\w*[‘’]\w*/g)).toBeNull();
});
