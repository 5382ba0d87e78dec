import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';

const WEB_EXPORT = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
const CONTENT_HASH = /[0-9a-f]{32}/;

function setHeaders(response, file) {
  response.setHeader(
    'Cache-Control',
    CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the web export under /app. Each screen's address gets the same page. */
export function serveWebExport() {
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
      files(request, response, next);
    });
}
