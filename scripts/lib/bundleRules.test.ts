import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findBundleErrors } from './bundleRules.ts';

test('accepts a dev directory inside a library', () => {
  const sources = ['/index.ts', '/node_modules/library/dev/index.js'];

  assert.deepEqual(findBundleErrors({ byteCount: 7_500_000, sources }), []);
});

for (const source of ['/dev/phone.tsx', '/node_modules/react-native-web/dist/index.js']) {
  test(`rejects ${source}`, () => {
    const errors = findBundleErrors({ byteCount: 1, sources: ['/index.ts', source] });

    assert.deepEqual(errors, [`contains ${source}`]);
  });
}

test('rejects a bundle above the size limit', () => {
  const errors = findBundleErrors({ byteCount: 7_500_001, sources: ['/index.ts'] });

  assert.deepEqual(errors, ['is 7500001 bytes; the limit is 7500000']);
});

test('rejects sources that are not relative to the repository root', () => {
  const errors = findBundleErrors({ byteCount: 1, sources: ['/home/app/index.ts'] });

  assert.deepEqual(errors, ['does not list index.ts among its sources']);
});
