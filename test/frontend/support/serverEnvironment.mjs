import { createRequire } from 'node:module';
import { addColleagues, joinChat } from '../../support/chat.js';
import { startCuttableLink } from '../../support/cuttableLink.js';
import * as sampleFiles from '../../support/sampleFiles.js';
import { startTestServer } from '../../support/testServer.js';
import { download, upload } from '../../support/uploads.js';
import { hostWorkshop } from '../../support/workshops.js';
import { addDemoSubjects } from './demoSubjects.mjs';

const require = createRequire(import.meta.url);
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives the tests a real server, which runs outside the sandbox that imitates the phone. */
export default class ServerEnvironment extends PhoneEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...call) => {
      this.timers.push(setTimeout(...call));
      return this.timers.at(-1);
    };
    this.global.outsideThePhone = {
      sampleFiles,
      startServer: (purpose) => this.startServer(purpose),
    };
  }

  async stopServer() {
    this.signal?.stop();
    await this.server?.stop();
  }

  async startServer(purpose) {
    await this.stopServer();
    const server = (this.server = await startTestServer({ purpose }));
    this.signal = await startCuttableLink(server);
    return {
      signal: this.signal,
      server: {
        ...server,
        upload,
        download,
        hostWorkshop,
        addColleagues: () => addColleagues(server),
        addDemoSubjects: () => addDemoSubjects(server),
        joinChat: (...who) => joinChat(server, ...who),
      },
    };
  }

  /** A phone ends an app's timers with its process. Here they would keep jest from exiting. */
  handleTestEvent({ name }) {
    if (name !== 'run_finish') return;
    this.timers.forEach(clearTimeout);
    this.global.setTimeout = () => {};
  }

  async teardown() {
    await this.stopServer();
    await super.teardown();
  }
}
