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

  /** A phone ends an app's timers with its process. Here they would keep jest from exiting. */
  handleTestEvent({ name }) {
    if (name !== 'run_finish') return;
    this.timers.forEach(clearTimeout);
    this.global.setTimeout = () => {};
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
