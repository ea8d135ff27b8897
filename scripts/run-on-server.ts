/** Runs its arguments in the server's virtual environment, with `.env` over the dev defaults. */
import { runServerCommand } from './lib/commands.ts';
import { loadEnvironmentFile } from './lib/environment.ts';

loadEnvironmentFile();
runServerCommand(['python', '-m', 'dev.run', ...process.argv.slice(2)]);
