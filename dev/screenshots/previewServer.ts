import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const BUILD_DIRECTORY = 'dev/dist';

export async function buildPreview(): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', '--no-minify', '--platform', 'web'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the browser build on loopback until the process ends, and returns its address. */
export async function servePreview(): Promise<string> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    createReadStream(path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
