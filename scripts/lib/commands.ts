import { spawnSync } from 'node:child_process';

type Environment = Record<string, string>;

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` to completion, and exits this process if it fails. */
export function runCommand(command: string, args: string[], environment: Environment = {}): void {
  const { error, status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  if (error) {
    exitWithError(`Could not start ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs `args` in the server's directory and virtual environment. */
export function runServerCommand(args: string[]): void {
  runCommand('poetry', ['-C', 'server', 'run', ...args]);
}
