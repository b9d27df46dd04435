const { testEnvironment } = require('jest-expo/jest-preset');
const { WebSocket } = require('ws');

/** Returns a `fetch` and a `WebSocket` that fail while `online` is false. */
function createNetwork() {
  const network = { online: true, socketEvents: [] };
  network.fetch = async (url, init) => {
    if (!network.online) throw new TypeError(`Network request failed: ${url}`);
    return fetch(url, init);
  };
  network.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      // React Native's WebSocket closes on an error. This one throws unless it has a listener.
      this.on('error', () => {});
      this.on('message', (data) => network.socketEvents.push(JSON.parse(data)));
      if (!network.online) this.terminate();
    }
  };
  return network;
}

/**
 * Starts the real server outside Jest's sandbox. `globalThis.fixtures` exposes it to the tests,
 * with the network and SQLite implementations that the Expo preset replaces with empty mocks.
 */
module.exports = class ServerEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    const unregisterLoader = require('tsx/cjs/api').register();
    const prepareTemplate = require('../support/template.ts').default;
    const { openYard, PASSWORD, yardOrder } = require('../support/yard.ts');
    const { gatedIn } = require('../support/gate-in.ts');
    const { plainPhoto } = require('../support/photos.ts');
    unregisterLoader();

    this.dropTemplate = await prepareTemplate();
    this.yard = await openYard();
    const network = createNetwork();
    this.global.fixtures = {
      yard: this.yard,
      network,
      password: PASSWORD,
      photo: await plainPhoto(),
      placeOrder: (customer) => customer.ok('POST', '/orders', yardOrder()),
      createGateIn: (fields) => gatedIn(this.yard, fields),
      SqliteDatabase: (await require('sql.js')()).Database,
    };
    this.global.WebSocket = network.WebSocket;
    // react-query's garbage collection timers last for days, and would keep Jest from exiting.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }

  async teardown() {
    await this.yard?.close();
    await this.dropTemplate?.();
    await super.teardown();
  }
};
