/** Writes the OpenAPI document and the app's API types. With --check, fails if either changed. */
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { exitWithError, runCommand, runServerCommand } from './lib/commands.ts';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';

function readIfExists(path: string): string | null {
  return existsSync(path) ? readFileSync(path, 'utf8') : null;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const previousFiles = [OPENAPI_PATH, TYPES_PATH].map(path => ({
  path,
  content: readIfExists(path),
}));

runServerCommand(['python', '-m', 'dev.export_openapi']);
// Without this option, a request field that has a server default would be typed as required.
runCommand('openapi-typescript', [OPENAPI_PATH, '-o', TYPES_PATH, '--default-non-nullable=false']);

const stalePaths = previousFiles
  .filter(({ path, content }) => readIfExists(path) !== content)
  .map(({ path }) => path);

if (options.check && stalePaths.length > 0) {
  exitWithError(`Stale generated files were rewritten; commit them: ${stalePaths.join(', ')}`);
}
