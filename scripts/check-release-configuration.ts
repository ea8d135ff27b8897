/** Gradle and Xcode run this in every release build. */
import { exitWithError } from './lib/commands.ts';
import { findReleaseConfigurationErrors } from './lib/releaseConfiguration.ts';

const platform = process.argv[2];
if (platform !== 'android' && platform !== 'ios') {
  exitWithError(`Expected the platform "android" or "ios", received "${platform}".`);
}

const errors = findReleaseConfigurationErrors(platform, process.cwd(), process.env);
if (errors.length > 0) {
  // Xcode lists the lines that start with "error:" as build issues.
  exitWithError(errors.map(message => `error: ${message}`).join('\n'));
}
