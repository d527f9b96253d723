import { execFileSync } from 'node:child_process';
import http from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { listenOnFreePort } from './ports';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.build', 'preview');

/** Exports a production build of the preview and serves it. */
export async function startPreviewServer() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile', 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const serveFile = serveStatic(EXPORT_DIRECTORY);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => {
      // A path that names no file is a link into the app.
      request.url = '/index.html';
      serveFile(request, response, () => response.writeHead(405).end());
    }),
  );
  const port = await listenOnFreePort(server);

  // WebAuthn refuses an IP address as the relying party, so the URL names localhost.
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
