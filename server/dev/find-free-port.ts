import { once } from 'node:events';
import { createServer } from 'node:net';

/** PUBLIC_URL includes the port, so the port has to be known before the server is configured. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');
  return address.port;
}
