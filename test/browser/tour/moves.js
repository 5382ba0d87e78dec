/** Waits until nothing on the screen is loading. */
export async function settled(page) {
  await page.waitForFunction(() => {
    const visible = (selector) =>
      [...document.querySelectorAll(selector)].filter((part) => part.checkVisibility());
    return (
      visible('[role="heading"]').length > 0 &&
      visible('[role="progressbar"]:not([aria-valuenow])').length === 0 &&
      document.fonts.status === 'loaded'
    );
  });
}

/** Moves inside the running app, as the browser's Forward button does. */
export async function moveTo(page, address) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, `/app/${address}`);
  await settled(page);
}
