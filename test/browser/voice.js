import { button, expect } from './fixtures.js';

/** Records at least three seconds from Chromium's fake microphone, and waits for the upload. */
export async function recordClip(page) {
  await button(page, 'Record a voice clip').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[3-9]|[1-5]\d)/);
  const confirmed = page.waitForResponse(/\/confirm$/);
  await button(page, 'Stop recording').click();
  await confirmed;
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeHidden();
}

/** Plays the one clip in a page or locator, until it has been heard for a second. */
export async function playClip(scope) {
  await button(scope, 'Play the voice clip').click();
  await expect(scope.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
}
