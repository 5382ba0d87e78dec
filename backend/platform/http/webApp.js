import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import { webAppPolicy } from './securityHeaders.js';

const WEB_EXPORT = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
const SCRIPT_HASHES = `${WEB_EXPORT}/script-hashes.json`;
const CONTENT_HASH = /[0-9a-f]{32}/;
// A worker obeys the policy that came with its own script.
const UNDER_APP_POLICY = ['/index.html', '/service-worker.js'];

// Read with each page, so that a new build needs no restart.
const scriptHashes = () =>
  existsSync(SCRIPT_HASHES) ? JSON.parse(readFileSync(SCRIPT_HASHES)).join(' ') : '';

function setHeaders(response, file) {
  response.setHeader(
    'Cache-Control',
    CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the web export under /app. Each screen's address gets the same page. */
export function serveWebExport(settings) {
  const policy = webAppPolicy(settings, scriptHashes);
  const files = serveCompressed(WEB_EXPORT, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders },
  });
  return express
    .Router()
    .get('/', (request, response) => response.redirect('/app/'))
    .use('/app', (request, response, next) => {
      if (!/\.\w+$/.test(request.path)) request.url = '/index.html';
      if (UNDER_APP_POLICY.includes(request.path)) policy(request, response, next);
      else next();
    })
    .use('/app', files);
}
