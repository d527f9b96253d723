// Runs the API with demo data, Expo for a phone on this network, and the browser preview.
import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { lanNetwork } from 'lan-network';

import { BACKEND_DIRECTORY, MOBILE_DIRECTORY, PREVIEW_DIRECTORY, PYTHON_PATH } from './paths.mjs';

// Expo needs no account and no internet here. Headless mode skips its download of the DevTools app.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const findPortFrom = (firstPort) => getPort({ port: portNumbers(firstPort, firstPort + 50) });

const apiPort = await findPortFrom(8000);
const phonePort = await findPortFrom(8081);
const previewPort = await findPortFrom(8082);
const { address: lanAddress } = await lanNetwork({ noDhcp: true });

const previewUrl = `http://localhost:${previewPort}`;
const lanApiUrl = `http://${lanAddress}:${apiPort}`;

console.log(`
Bassinote is starting. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Phone (Expo Go)  exp://${lanAddress}:${phonePort}
  API              ${lanApiUrl}

  Demo accounts    rosa@example.com (owner), dana@example.com (helper), priya@example.com (parent)
  E-mail codes     printed here, and shown in the preview
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `"${PYTHON_PATH}" -m dev --host 0.0.0.0 --port ${apiPort} --demo`,
      cwd: BACKEND_DIRECTORY,
      env: { PREVIEW_URL: previewUrl, PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'preview',
      command: `expo start --localhost --port ${previewPort}`,
      cwd: PREVIEW_DIRECTORY,
      // The server's /dev routes answer on loopback only.
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
    },
    {
      name: 'phone',
      command: `expo start --go --port ${phonePort}`,
      cwd: MOBILE_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: lanApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
      // Expo prints its QR code and takes key commands only on the terminal itself.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: 'auto' },
);

await result.catch(() => {
  process.exitCode = 1;
});
