import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { asRefusal, Refusal } from '../refusal.js';
import { requestLog } from './requestLog.js';
import { securityHeaders } from './securityHeaders.js';

export function createHttpApp({ settings, log, extraOrigins }, router, webApp) {
  const app = express();
  app.disable('x-powered-by').set('trust proxy', settings.trustProxy);
  app.use(requestLog(log), securityHeaders(settings));
  if (extraOrigins.length > 0)
    app.use(cors({ origin: extraOrigins, credentials: true, maxAge: 3600 }));
  app.use(router, compression(), webApp, () => {
    throw new Refusal('not_found');
  });

  // Express knows an error handler by its four parameters.
  app.use((error, request, response, _next) => {
    if (response.headersSent || response.destroyed) return response.destroy();
    const refusal = asRefusal(error, log.child({ route: request.route?.path }));
    if (refusal.retryAfterSeconds) response.setHeader('Retry-After', refusal.retryAfterSeconds);
    response.status(refusal.status).json(refusal);
  });
  return app;
}
