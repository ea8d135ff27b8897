import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { findPortError, findServiceError } from './prerequisites.ts';

const REDIS = { name: 'Redis', setting: 'REDIS_URL', defaultPort: 6379 };

async function startServer(context) {
  const server = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  return { server, port: server.address().port };
}

test('accepts a service that is listening', async context => {
  const { port } = await startServer(context);

  assert.equal(await findServiceError(REDIS, `redis://127.0.0.1:${port}/0`), null);
});

test('names a stopped service and its setting without the password', async context => {
  const { server, port } = await startServer(context);
  await once(server.close(), 'close');

  assert.equal(
    await findServiceError(REDIS, `redis://:secret@127.0.0.1:${port}/0`),
    `Redis is not reachable at 127.0.0.1:${port}. Start it or set REDIS_URL in .env.`,
  );
});

test('names the setting that holds an invalid URL', async () => {
  assert.equal(await findServiceError(REDIS, 'not a url'), 'REDIS_URL is not a valid URL.');
});

test('names a port that is in use', async context => {
  const { port } = await startServer(context);

  assert.match(await findPortError(port), new RegExp(`^Port ${port} is in use`));
});
