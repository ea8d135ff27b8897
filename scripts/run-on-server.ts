/** Runs its arguments in the server's virtual environment, with the settings of `.env`. */
import { runServerCommand } from './lib/commands.ts';
import { loadEnvironmentFile } from './lib/environment.ts';

loadEnvironmentFile();
runServerCommand(process.argv.slice(2));
