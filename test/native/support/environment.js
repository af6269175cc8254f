const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { register } = require('tsx/cjs/api');
const { WebSocket } = require('ws');

/** Runs the real backend outside Jest's sandbox, and gives the tests a `backend` global through which to reach it. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const unregister = register();
    const { startTestServer } = require('../../support/server');
    const accounts = require('../../support/accounts');
    const { openLongNamedOffice } = require('../../support/longNames');
    unregister();

    this.server = await startTestServer({ RATE_LIMIT_SCALE: '20' });
    this.global.backend = { ...accounts, openLongNamedOffice, server: this.server, network: { fetch, WebSocket } };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
