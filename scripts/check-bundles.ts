/** Compiles both release bundles to Hermes bytecode and checks their contents and size. */
import { globSync, readFileSync, statSync } from 'node:fs';

import { findBundleErrors } from './lib/bundleRules.ts';
import { exitWithError, runCommand } from './lib/commands.ts';
import { EXPO_ENVIRONMENT } from './lib/environment.ts';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['android', 'ios'];

function checkBundle(platform: string): string[] {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) {
    return [`The ${platform} export produced no Hermes bytecode.`];
  }
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  return findBundleErrors({ byteCount, sources }).map(error => `The ${platform} bundle ${error}.`);
}

const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
runCommand(
  'expo',
  ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  EXPO_ENVIRONMENT,
);

const errors = PLATFORMS.flatMap(checkBundle);
if (errors.length > 0) {
  exitWithError(errors.join('\n'));
}
