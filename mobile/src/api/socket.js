import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** Creates the socket of one session, not yet connected. Socket.IO's own backoff has jitter. */
export function createSocket({ baseUrl, token }) {
  const [, origin, pathPrefix] = baseUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/?$/);
  return io(origin, {
    // Socket.IO would read a path in the address as a namespace.
    path: `${pathPrefix}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
