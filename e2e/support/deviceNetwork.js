/** Controls what one device's requests and socket meet on their way to the server. */
export function createDeviceNetwork(page, proxy) {
  /** Handles matching requests with `handleRoute` until the returned function is called. */
  async function interceptRequests(method, path, handleRoute) {
    const isMatchingUrl = ({ origin, pathname }) =>
      origin === proxy.url && (path instanceof RegExp ? path.test(pathname) : path === pathname);
    let isActive = true;
    await page.route(isMatchingUrl, (route) =>
      isActive && route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
    return () => {
      isActive = false;
    };
  }

  const dispatchWindowEvent = (name) =>
    page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), name);

  return {
    async goOffline() {
      proxy.setBlockedKinds(['http', 'socket']);
      await dispatchWindowEvent('offline');
    },

    async goOnline() {
      proxy.setBlockedKinds([]);
      await dispatchWindowEvent('online');
    },

    /** Closes and refuses the socket until `goOnline`, while HTTP keeps working. */
    blockSocket: () => proxy.setBlockedKinds(['socket']),

    /** Resolves to a function that lets the held requests, and later ones, through. */
    async holdRequests(method, path) {
      let releaseRequests;
      const released = new Promise((resolve) => (releaseRequests = resolve));
      await interceptRequests(method, path, async (route) => {
        await released;
        await route.fallback();
      });
      return releaseRequests;
    },

    /** Replies with an API error. Resolves to a function that ends the failure. */
    failRequests(method, path, { status = 503, code = 'unavailable', ...fields } = {}) {
      return interceptRequests(method, path, (route) =>
        route.fulfill({ status, json: { code, message: 'Injected failure.', ...fields } }),
      );
    },

    /** The server handles the next matching request, and its reply never arrives. */
    async dropNextReply(method, path) {
      const stopIntercepting = await interceptRequests(method, path, async (route) => {
        stopIntercepting();
        await route.fetch();
        await route.abort('connectionreset');
      });
    },
  };
}
