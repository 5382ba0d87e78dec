import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { webAppPolicy } from '../../backend/platform/http/securityHeaders.js';
import { writeServiceWorker } from '../../frontend/scripts/writeServiceWorker.js';

const WEB_EXPORT = path.join(import.meta.dirname, '../../frontend/dist');

const scriptHashes = () => JSON.parse(readFileSync(`${WEB_EXPORT}/script-hashes.json`)).join(' ');
const renamed = (text) => text.replace(/-([0-9a-f]{32}\.js)/g, '-next-$1');

/** Serves a later release: the web export with "next" in every script's name, and none of the old names. */
export async function serveNextRelease(settings, folder) {
  for (const file of globSync('**/*.{html,js,png,svg,woff2}', { cwd: WEB_EXPORT })) {
    const copy = path.join(folder, renamed(file));
    mkdirSync(path.dirname(copy), { recursive: true });
    writeFileSync(copy, renamed(readFileSync(path.join(WEB_EXPORT, file), 'latin1')), 'latin1');
  }
  await writeServiceWorker(folder);
  return express.Router().use('/app', webAppPolicy(settings, scriptHashes), express.static(folder));
}
