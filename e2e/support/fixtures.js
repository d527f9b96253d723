import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { createBackend } from './backend';
import { createDevice } from './device';
import { startDevServer } from './devServer';
import { findAfternoonTimeZone } from './timeZone';

export { expect };

export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startDevServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  timeZone: [({}, use) => use(findAfternoonTimeZone()), { option: true }],

  backend: async ({ server, timeZone }, use, testInfo) => {
    const outputStart = server.getOutput().length;
    await use(createBackend(server.url, timeZone));
    await attachOnFailure(testInfo, 'server', server.getOutput().slice(outputStart));
  },

  demo: async ({ backend }, use) => use(await backend.createDemo()),

  /**
   * `openDevice(account?, options?)` opens the app on a new phone, signed in if `account` is given.
   * `path` opens a link, and `beforeLoad(device)` runs before the app starts.
   */
  openDevice: async ({ browser, server, timeZone }, use, testInfo) => {
    const devices = [];
    const pageErrors = [];
    const consoleErrors = [];

    await use(async (account, { path = '/', beforeLoad, ...options } = {}) => {
      const serverPort = server.port;
      const device = await createDevice({ browser, serverPort, account, timeZone, ...options });
      devices.push(device);
      device.page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      device.page.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      await beforeLoad?.(device);
      await device.page.goto(path);
      return device;
    });

    await Promise.all(devices.map((device) => device.close()));
    await attachOnFailure(testInfo, 'console', consoleErrors.join('\n'));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

async function attachOnFailure(testInfo, name, text) {
  if (testInfo.status === testInfo.expectedStatus || !text) return;
  const path = testInfo.outputPath(`${name}.log`);
  await writeFile(path, text);
  await testInfo.attach(name, { path });
}
