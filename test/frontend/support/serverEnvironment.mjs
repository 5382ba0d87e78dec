import { createRequire } from 'node:module';
import { startTestServer } from '../../support/testServer.js';
import { upload } from '../../support/uploads.js';

const require = createRequire(import.meta.url);
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives each test file a real server, which runs outside the sandbox that imitates the phone. */
export default class ServerEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.server = await startTestServer();
    this.global.testServer = { ...this.server, upload };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
