import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { REPOSITORY_ROOT } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/postgres';
const HEALTH_POLL_INTERVAL_MS = 100;

/** Compiles the server's dev entry and returns the path of the executable. */
export function buildDevServer(): string {
  const executablePath = path.join(REPOSITORY_ROOT, 'build/dev-server');
  execFileSync('go', ['-C', 'server', 'build', '-o', executablePath, './dev'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  return executablePath;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Resolves to false when `server` exits before it answers. */
export async function waitUntilHealthy(server: ChildProcess, apiUrl: string): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
    if (response?.ok) return true;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

/** Names a new database on the PostgreSQL server of `DATABASE_URL`. The dev entry creates it. */
export function reserveTestDatabase(): { databaseUrl: string; dropDatabase(): void } {
  const baseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  const buildDatabaseUrl = (name: string) => new URL(`/${name}${baseUrl.search}`, baseUrl).href;
  const databaseName = `yamabiko_test_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: buildDatabaseUrl(databaseName),
    dropDatabase() {
      execFileSync('psql', [buildDatabaseUrl('postgres'), '-qc', `DROP DATABASE ${databaseName} WITH (FORCE)`]);
    },
  };
}

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  /** Stops the process and drops its database. */
  stopServer(): Promise<void>;
}

/** Runs the dev entry on a free port, with a new database. */
export async function startTestServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const { databaseUrl, dropDatabase } = reserveTestDatabase();
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;

  const server = spawn(buildDevServer(), {
    env: {
      ...process.env,
      LISTEN_HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: apiUrl,
      DATABASE_URL: databaseUrl,
      ...settings,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'exit');
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));
  if (!(await waitUntilHealthy(server, apiUrl))) throw new Error(`dev server exited at start: ${errorOutput}`);

  return {
    apiUrl,
    databaseUrl,
    async stopServer() {
      server.kill();
      await exit;
      dropDatabase();
    },
  };
}
