// Runs the API with demo data, Expo for a phone on this network, and the browser preview.
import { createRequire } from 'node:module';

import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import qrCode from 'qrcode';

import { BACKEND_DIRECTORY, MOBILE_DIRECTORY, PREVIEW_DIRECTORY, PYTHON_PATH } from './paths.mjs';

// The package exports only a CommonJS entry point.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

// Expo needs no account and no internet here. Headless mode skips its download of the DevTools app.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const findPortFrom = (firstPort) => getPort({ port: portNumbers(firstPort, firstPort + 50) });

const apiPort = await findPortFrom(8000);
const phonePort = await findPortFrom(8081);
const previewPort = await findPortFrom(8082);
const { address: lanAddress } = await lanNetwork({ noDhcp: true });

const previewUrl = `http://localhost:${previewPort}`;
const phoneUrl = `exp://${lanAddress}:${phonePort}`;
const lanApiUrl = `http://${lanAddress}:${apiPort}`;

console.log(await qrCode.toString(phoneUrl, { type: 'terminal', small: true }));
console.log(`Bassinote is starting. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Phone (Expo Go)  ${phoneUrl}, or scan the code above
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
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: 'auto' },
);

await result.catch(() => {
  process.exitCode = 1;
});
