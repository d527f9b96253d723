import { captureScreen } from './capture';
import { createDeviceNetwork } from './deviceNetwork';
import { dragFinger } from './gestures';
import { startNetworkProxy } from './networkProxy';

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  permissions: ['clipboard-read', 'clipboard-write'],
};
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** What the preview's token store and the session keep of a signed-in user. */
function createStorageState(origin, { token, user }) {
  const localStorage = [
    { name: 'sessionToken', value: token },
    { name: 'bassinote.userId', value: user.id },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function preparePage(apiUrl) {
  window.previewApiUrl = apiUrl;
  window.previewShares = [];
  window.addEventListener('preview:share', (event) => window.previewShares.push(event.detail));
}

/**
 * One phone: a browser context with its own storage and its own connection to the server.
 * `contextOptions` are those of Playwright's `browser.newContext`.
 */
export async function createDevice({ browser, serverPort, account, timeZone, ...contextOptions }) {
  const previewOrigin = new URL(process.env.PREVIEW_URL).origin;
  const proxy = await startNetworkProxy(serverPort);
  const context = await browser.newContext({
    ...PHONE,
    baseURL: previewOrigin,
    timezoneId: timeZone,
    storageState: account ? createStorageState(previewOrigin, account) : undefined,
    ...contextOptions,
  });
  await context.addInitScript(preparePage, proxy.url);

  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  return {
    page,
    context,
    cdpSession,
    ...createDeviceNetwork(page, proxy),
    capture: (name, options) => captureScreen(page, name, options),
    drag: (source, options) => dragFinger(cdpSession, source, options),
    getShares: () => page.evaluate(() => window.previewShares),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Taps `button`, and answers the file picker with a path or `{name, mimeType, buffer}`. */
    async pickFile(button, file) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(file);
    },

    async close() {
      await context.close();
      proxy.stop();
    },
  };
}
