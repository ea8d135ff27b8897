/** Starts the API, worker, scheduler and Metro. With --lan, phones on the network can reach them. */
import { mkdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { exitWithError, runServerCommand } from './lib/commands.ts';
import { EXPO_ENVIRONMENT, getServiceUrls, loadEnvironmentFile } from './lib/environment.ts';
import { findPrerequisiteErrors } from './lib/prerequisites.ts';

const POLL_INTERVAL_MS = 500;
const POETRY_RUN = 'poetry -C server run';

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
});

loadEnvironmentFile();
const apiPort = Number(process.env.API_PORT || 8000);
const metroPort = Number(process.env.METRO_PORT || 8081);
const apiUrl = `http://localhost:${apiPort}`;
const metroUrl = `http://localhost:${metroPort}`;
process.env.PUBLIC_URL ||= apiUrl;

const errors = await findPrerequisiteErrors({
  ...getServiceUrls(),
  requiredFreePorts: [apiPort, metroPort],
});
if (errors.length > 0) {
  exitWithError(errors.join('\n'));
}

const resetArguments = options.reset ? ['--reset'] : [];
runServerCommand(['python', '-m', 'dev.prepare_database', '--seed', ...resetArguments]);
mkdirSync('server/.data', { recursive: true });

// The development API signs anyone in, so it stays on the loopback interface by default.
const apiHost = options.lan ? '0.0.0.0' : '127.0.0.1';

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${POETRY_RUN} uvicorn dev.main:app --host ${apiHost} --port ${apiPort} --no-access-log --reload --reload-dir itacate --reload-dir dev`,
    },
    {
      name: 'worker',
      command: `${POETRY_RUN} celery --quiet -A dev.worker worker --pool solo`,
    },
    {
      name: 'beat',
      command: `${POETRY_RUN} celery --quiet -A dev.worker beat --schedule .data/beat-schedule`,
    },
    {
      name: 'metro',
      command: `expo start --port ${metroPort} ${options.lan ? '' : '--localhost'}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: ['auto'] },
);

// concurrently has already printed the exit code of the command that failed.
void result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all([
  waitUntilResponding(`${apiUrl}/health`),
  waitUntilResponding(`${metroUrl}/status`),
]);
const previewQuery = process.env.API_PORT ? `?apiUrl=${apiUrl}` : '';
console.log(`
  Preview  ${metroUrl}/preview.html${previewQuery}
  API      ${apiUrl}

  The first load of the preview builds the app. Ctrl-C stops everything.
`);
