import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the config after its plugins, with the native files that prebuild would write. */
async function introspectConfig(environment) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    cwd: __dirname,
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
  return JSON.parse(stdout);
}

describe('the native projects', () => {
  let manifest;
  let ios;

  beforeAll(async () => {
    const config = await introspectConfig({
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      PASSKEY_DOMAIN: 'api.example.com',
    });
    manifest = config._internal.modResults.android.manifest.manifest;
    ios = config._internal.modResults.ios;
  });

  test('Android declares only the network and vibration permissions', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android does not back the diary up', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("iOS asks for no permission but the development launcher's local network", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('the passkey domain is the only iOS entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:api.example.com'],
    });
  });
});

test("a build without the server's address is refused", async () => {
  await expect(introspectConfig({})).rejects.toThrow('Set EXPO_PUBLIC_API_URL');
});
