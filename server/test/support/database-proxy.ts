import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy for PostgreSQL. Stopping and starting it is what a client sees of a restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const proxy = createServer((client) => {
    if (!isAccepting) return void client.destroy();
    const upstream = connect(target);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    databaseUrl: url.href,
    stop() {
      isAccepting = false;
      for (const socket of sockets) socket.destroy();
    },
    start() {
      isAccepting = true;
    },
    close: () => proxy.close(),
  };
}
