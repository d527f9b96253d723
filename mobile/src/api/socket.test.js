import { createSocket } from './socket';

test.each([
  ['https://example.com', '/socket.io'],
  ['https://example.com/', '/socket.io'],
  ['https://example.com:8443/diary', '/diary/socket.io'],
])('the socket of %s uses the path %s and the default namespace', (baseUrl, expectedPath) => {
  const socket = createSocket({ baseUrl, token: 'token' });

  expect([socket.io.opts.path, socket.nsp]).toEqual([expectedPath, '/']);
});
