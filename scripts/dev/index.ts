import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { buildDevServer, waitUntilHealthy } from '../lib/devServer';
import { findExecutable, REPOSITORY_ROOT } from '../lib/paths';

const apiPort = process.env.PORT ?? '8080';
const browserPort = process.env.BROWSER_PORT ?? '8081';
const phonePort = process.env.PHONE_PORT ?? '8082';

function findLanAddress(): string {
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

function startBundler(...args: string[]): void {
  startChild(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    EXPO_PUBLIC_API_PORT: apiPort,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  });
}

async function main(): Promise<void> {
  if (!findExecutable('go')) {
    console.error('Go was not found: install Go 1.26 and add its bin directory to PATH.');
    process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const lanAddress = findLanAddress();
  const server = startChild(buildDevServer(), [], { PORT: apiPort, PUBLIC_URL: `http://${lanAddress}:${apiPort}` });
  if (!(await waitUntilHealthy(server, `http://127.0.0.1:${apiPort}`))) return;

  startBundler('dev/browser', '--web', '--port', browserPort);
  startBundler('dev/phone', '--dev-client', '--port', phonePort);
  console.log(`
Yamabiko is starting.
  Browser  http://localhost:${browserPort} (each tab is a phone of its own)
  Phone    enter http://${lanAddress}:${phonePort} in a development build (docs/phones.md)
  Server   http://${lanAddress}:${apiPort}
`);
}

void main();
