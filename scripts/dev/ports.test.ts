import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { readAvailablePorts } from './ports';

test('a port in use is refused with the setting that changes it', async () => {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  try {
    await expect(readAvailablePorts({ PORT: String(port) })).rejects.toThrow(
      `port ${port} is not available: free it or set PORT`,
    );
  } finally {
    server.close();
  }
});

test.each(['', 'http', '0', '65536'])('PORT="%s" is refused', async (value) => {
  await expect(readAvailablePorts({ PORT: value })).rejects.toThrow('PORT must be an integer from 1 to 65535');
});
