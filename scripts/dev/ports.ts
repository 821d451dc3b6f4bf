import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = { PORT: '8080', BROWSER_PORT: '8081', PHONE_PORT: '8082' };
const MAX_PORT = 65535;

type PortSetting = keyof typeof DEFAULT_PORTS;

/**
 * Reads the three port settings, and rejects with a one-line message when one is unusable. Without this check, another
 * process on `PORT` could answer the health check, and Expo would ask for a free port on a closed standard input.
 */
export async function readAvailablePorts(
  environment: Record<string, string | undefined>,
): Promise<Record<PortSetting, string>> {
  const ports = { ...DEFAULT_PORTS };
  const settingsByPort = new Map<number, PortSetting>();
  for (const setting of Object.keys(ports) as PortSetting[]) {
    ports[setting] = environment[setting] ?? ports[setting];
    const port = Number(ports[setting]);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new Error(`${setting} must be an integer from 1 to ${MAX_PORT}, but is "${ports[setting]}"`);
    }
    if (settingsByPort.has(port)) throw new Error(`${settingsByPort.get(port)} and ${setting} are both ${port}`);
    settingsByPort.set(port, setting);
    await checkPortAvailable(port, setting);
  }
  return ports;
}

async function checkPortAvailable(port: number, setting: PortSetting): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`port ${port} is not available: free it or set ${setting} (${error.code})`);
  });
  await once(server.close(), 'close');
}
