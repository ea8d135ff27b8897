/** Serves the output of build-preview.ts on the port given as the argument. */
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const PREVIEW_DIRECTORY = 'dist/preview';
const CONTENT_TYPES: Record<string, string> = {
  '.bundle': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

createServer(async (request, response) => {
  // URL parsing resolves ".." segments, so `filePath` cannot leave PREVIEW_DIRECTORY.
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const filePath = path.join(PREVIEW_DIRECTORY, pathname);
  const content = await readFile(filePath).catch(() => null);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
}).listen(Number(process.argv[2]), '127.0.0.1');
