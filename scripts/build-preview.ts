/** Builds the browser preview as static files, which load several times faster than Metro's. */
import { cpSync, rmSync } from 'node:fs';

import { runCommand } from './lib/commands.ts';
import { EXPO_ENVIRONMENT } from './lib/environment.ts';

const OUTPUT_DIRECTORY = 'dist/preview';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync('dev/public', OUTPUT_DIRECTORY, { recursive: true });
runCommand(
  'expo',
  [
    'export:embed',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    '--entry-file=dev/preview.tsx',
    `--bundle-output=${OUTPUT_DIRECTORY}/dev/preview.bundle`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ],
  EXPO_ENVIRONMENT,
);
