import { createRequire } from 'node:module';
import { startTestServer } from '../../support/testServer.js';
import { upload } from '../../support/uploads.js';

const require = createRequire(import.meta.url);
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives each test file a real server, which runs outside the sandbox that imitates the phone. */
export default class ServerEnvironment extends PhoneEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...call) => {
      this.timers.push(setTimeout(...call));
      return this.timers.at(-1);
    };
    this.server = await startTestServer();
    this.global.testServer = { ...this.server, upload };
  }

  async teardown() {
    await this.server?.stop();
    // The app's day-long cache timers would keep jest from exiting.
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
