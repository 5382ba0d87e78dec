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

export const launchOptions = {
  executablePath,
  args: ['--disable-gpu', '--disable-quic', ...FAKE_MICROPHONE],
};
