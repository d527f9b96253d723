import net from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnFreePort } from './ports';

/**
 * A TCP proxy between one device and the server. The browser's offline mode would leave an open
 * WebSocket stalled and stop the preview itself from reloading; this closes only API connections.
 */
export async function startNetworkProxy(serverPort) {
  const kindsByConnection = new Map();
  let blockedKinds = [];

  const proxy = net.createServer({ noDelay: true }, (connection) => {
    connection.on('error', () => connection.destroy());
    connection.once('data', (firstChunk) => {
      const kind = firstChunk.includes('GET /socket.io/') ? 'socket' : 'http';
      if (blockedKinds.includes(kind)) {
        connection.resetAndDestroy();
        return;
      }
      kindsByConnection.set(connection, kind);
      const upstream = net.connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
      upstream.write(firstChunk);
      pipeline(connection, upstream, connection, () => kindsByConnection.delete(connection));
    });
  });
  const port = await listenOnFreePort(proxy);

  /** @param {('http' | 'socket')[]} kinds */
  function setBlockedKinds(kinds) {
    blockedKinds = kinds;
    for (const [connection, kind] of kindsByConnection) {
      if (kinds.includes(kind)) connection.destroy();
    }
  }

  function stop() {
    setBlockedKinds(['http', 'socket']);
    proxy.close();
  }

  return { url: `http://127.0.0.1:${port}`, setBlockedKinds, stop };
}
