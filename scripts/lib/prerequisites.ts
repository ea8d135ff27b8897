import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

const CONNECTION_TIMEOUT_MS = 3000;

interface Prerequisites {
  databaseUrl: string;
  redisUrl: string;
  requiredFreePorts: number[];
}

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function findServiceError(
  service: { name: string; setting: string; defaultPort: number },
  serviceUrl: string,
): Promise<string | null> {
  const url = URL.parse(serviceUrl);
  if (!url) {
    return `${service.setting} is not a valid URL.`;
  }
  // A URL without a host names a Unix socket, which the driver itself reports on.
  if (!url.hostname) {
    return null;
  }
  const port = Number(url.port) || service.defaultPort;
  const host = url.hostname.replace(/^\[|\]$/g, '');
  return (await isListening(host, port))
    ? null
    : `${service.name} is not reachable at ${url.hostname}:${port}. Start it or set ${service.setting} in .env.`;
}

export async function findPortError(port: number): Promise<string | null> {
  return (await isListening('localhost', port))
    ? `Port ${port} is in use. Stop the process that listens on it.`
    : null;
}

function findPoetryError(): string | null {
  const { error, status } = spawnSync('poetry', ['-C', 'server', 'run', 'uvicorn', '--version']);
  if (error) {
    return 'Poetry is not on PATH. Install Poetry 2.';
  }
  return status === 0 ? null : "The server's packages are missing. Run: poetry -C server install";
}

/** Returns one line for each prerequisite of the development servers that is not met. */
export async function findPrerequisiteErrors({
  databaseUrl,
  redisUrl,
  requiredFreePorts,
}: Prerequisites): Promise<string[]> {
  const errors = await Promise.all([
    findPoetryError(),
    findServiceError(
      { name: 'PostgreSQL', setting: 'DATABASE_URL', defaultPort: 5432 },
      databaseUrl,
    ),
    findServiceError({ name: 'Redis', setting: 'REDIS_URL', defaultPort: 6379 }, redisUrl),
    ...requiredFreePorts.map(findPortError),
  ]);
  return errors.filter(error => error !== null);
}
