import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { startTestServer } from '../../scripts/lib/devServer';
import { REPOSITORY_ROOT } from '../../scripts/lib/paths';

const PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/browser');

function exportBrowserEntry(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the browser entry and the server's dev entry for the whole run. `REUSE_EXPORT=1` skips the bundling. */
export default async function startServers() {
  if (!process.env.REUSE_EXPORT) exportBrowserEntry();
  const server = await startTestServer();
  const appServer = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(appServer, 'listening');

  process.env.E2E_APP_URL = `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`;
  process.env.E2E_API_URL = server.apiUrl;
  process.env.E2E_DATABASE_URL = server.databaseUrl;

  return async () => {
    appServer.close();
    await server.stopServer();
  };
}
