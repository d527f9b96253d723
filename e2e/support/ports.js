import { once } from 'node:events';
import net from 'node:net';

/** Starts `server` on a free loopback port and resolves to that port. */
export async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

export async function findFreePort() {
  const server = net.createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}
