import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  )
  .find(existsSync);

const executablePath = process.env.CHROMIUM_PATH || onPath;
if (!executablePath)
  throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');

const FAKE_MICROPHONE = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

// Every test window would spend over a second of processor time on an address bar that nobody sees.
const BROWSER_INTERFACE = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

// Processes that wait for a later page, which a test's short-lived window rarely opens.
const STANDING_BY = ['SpareRendererForSitePerProcess'];

// Chromium reads only the last --disable-features, so ours repeats what Playwright turns off.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${[...OFF_IN_PLAYWRIGHT, ...BROWSER_INTERFACE, ...STANDING_BY]}`,
    ...FAKE_MICROPHONE,
  ],
};
