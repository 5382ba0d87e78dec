import { writeFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../support/testServer.js';

export { expect };

/** Screens under the top one stay in the page, so text is looked for among what is visible. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Taps a control that opens the file picker, and picks a file with these bytes. */
export async function chooseFile(control, fileName, bytes) {
  const path = base.info().outputPath(fileName);
  await writeFile(path, bytes);
  const [picker] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await picker.setFiles(path);
}

async function signInWithoutScreens(page, server, { email, password }) {
  const answer = await page.request.post('/auth/signin', {
    data: { email, password },
    headers: { 'X-Client': 'web', Origin: server.url },
  });
  await page.goto('/health');
  await page.evaluate(
    (user) => localStorage.setItem('lastUser', JSON.stringify(user)),
    (await answer.json()).user,
  );
}

// Frames are left out: the editor's refuses whatever a paste points to, as it is meant to.
function listenForViolations() {
  if (window !== window.top) return;
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
    window.reportViolation(`${effectiveDirective} refused ${blockedURI} in ${sourceFile}`),
  );
}

export const test = base.extend({
  purpose: ['production', { option: true }],

  /** Each test has an empty server of its own. */
  async server({ purpose }, use) {
    const server = await startTestServer({ purpose });
    await use(server);
    await server.stop();
  },

  /** `open('forum', member, contextOptions)` opens a screen in a browser of its own. An uncaught error, or a breach of the content security policy, fails the test. */
  async open({ browser, server }, use) {
    const contexts = [];
    const errors = [];
    await use(async (path, member, contextOptions) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      await context.exposeFunction('reportViolation', (violation) => errors.push(violation));
      await context.addInitScript(listenForViolations);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error));
      if (member) await signInWithoutScreens(page, server, member);
      await page.goto(`/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
