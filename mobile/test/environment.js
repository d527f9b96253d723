const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's network globals, which jest-expo replaces with stubs, for setup.js to restore. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = { fetch, FormData, Headers, Request, Response };
  }
};
