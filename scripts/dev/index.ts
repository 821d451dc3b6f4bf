import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { buildDevServer, waitUntilHealthy } from '../lib/devServer';
import { findExecutable, REPOSITORY_ROOT } from '../lib/paths';
import { readAvailablePorts } from './ports';

/** Returns the address at which a phone reaches the server. */
function findServerAddress(): string {
  const listenHost = process.env.LISTEN_HOST;
  if (listenHost && listenHost !== '0.0.0.0') return listenHost;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

/** The child ends with this process, and this process with the child. */
function startChild(command: string, args: string[], env: Record<string, string>) {
  const child = spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...env, ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  return child;
}

function startBundler(apiPort: string, args: string[]): void {
  startChild(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    EXPO_PUBLIC_API_PORT: apiPort,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  });
}

async function startDevelopmentServers(): Promise<void> {
  if (!findExecutable('go')) throw new Error('Go was not found: install Go 1.26 and add its bin directory to PATH.');
  const { PORT: apiPort, BROWSER_PORT: browserPort, PHONE_PORT: phonePort } = await readAvailablePorts(process.env);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  console.log('Compiling the server…');
  const serverAddress = findServerAddress();
  const server = startChild(buildDevServer(), [], { PORT: apiPort, PUBLIC_URL: `http://${serverAddress}:${apiPort}` });
  if (!(await waitUntilHealthy(server, `http://${process.env.LISTEN_HOST || '127.0.0.1'}:${apiPort}`))) return;

  startBundler(apiPort, ['dev/browser', '--web', '--port', browserPort]);
  startBundler(apiPort, ['dev/phone', '--dev-client', '--port', phonePort]);
  console.log(`
Yamabiko is starting.
  Browser  http://localhost:${browserPort} (each tab is a phone of its own)
  Phone    enter http://${serverAddress}:${phonePort} in a development build (docs/phones.md)
  Server   http://${serverAddress}:${apiPort}
`);
}

startDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
