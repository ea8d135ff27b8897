import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { EXPO_ENVIRONMENT } from '../lib/environment.ts';

function readOutput(command, args) {
  return execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: 'pipe',
  });
}

test('no native library is installed in two versions', () => {
  const report = JSON.parse(readOutput('expo-modules-autolinking', ['verify', '--json']));

  assert.deepEqual(report.duplicates, []);
});

test('library versions match the Expo SDK', () => {
  const report = JSON.parse(readOutput('expo', ['install', '--check', '--json']));

  assert.deepEqual(report.dependencies, []);
});

for (const platform of ['android', 'ios']) {
  test(`code generation accepts the specification of every ${platform} library`, context => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'itacate-codegen-'));
    context.after(() => rmSync(outputDirectory, { recursive: true }));

    readOutput('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory],
    ]);

    assert.notDeepEqual(globSync('**/*ImageResizerSpec*', { cwd: outputDirectory }), []);
  });
}

test('the image resizer depends on no pod or framework that has been removed', () => {
  const podspec = readFileSync(
    'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
    'utf8',
  );

  assert.doesNotMatch(podspec, /React-Codegen|RCT-Folly|AssetsLibrary|c\+\+17/);
});
