/**
 * Has the service worker keep the newest release on this device, and resolves to whether one will.
 * There is none over plain http, in some private windows, or for a page that is not the web export.
 */
export async function keepAppOnDevice() {
  const manifest = document.querySelector('link[rel="manifest"]');
  if (!manifest) return false;
  try {
    const worker = new URL('service-worker.js', manifest.href);
    return Boolean(await navigator.serviceWorker.register(worker));
  } catch {
    return false;
  }
}
